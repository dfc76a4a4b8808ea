import { mkdir } from "node:fs/promises"
import { join } from "node:path"
import sharp from "sharp"
import { moveToTomorrowMorning } from "../../dev/server/actions/moveToTomorrowMorning.ts"
import { publishSampleJobs } from "../../dev/server/actions/publishSampleJobs.ts"
import { createCoachSteps } from "../journeys/harness/coachSteps.ts"
import { publishProfile, sendText, startChat } from "../server/conversations.ts"
import { getLatestDigest } from "../server/digests.ts"
import { expect, LAYOUT_SETTLE_MS, test } from "./harness/fixtures.ts"
import { SCREENSHOTS_DIRECTORY } from "./harness/output.ts"

const GAP = 36
const STATUS_BAR_HEIGHT = 36
const CORNER_RADIUS = 44
const BACKGROUND = "#E9E9EE"

const TEXTS = {
  en: {
    jobSearch: "accountant job in Mansoura or from home, I just graduated",
    freelancerSearch: "logo designer",
    freelancerName: "Mona Adel",
    questions: [
      "Hi Mona, I'm opening a café in Smouha.",
      "Can you do the logo and the menu by Thursday?",
    ],
    answer: "Yes, both for 2,500. Call me on 01000000002",
    scope: "Logo with 3 concepts and a 2-page menu",
  },
  ar: {
    jobSearch: "عايز شغل محاسب في المنصورة أو من البيت، لسه متخرج",
    freelancerSearch: "مصمم لوجو",
    freelancerName: "منى عادل",
    questions: ["أهلًا يا منى، بفتح كافيه في سموحة. ينفع اللوجو والمنيو يخلصوا الخميس؟"],
    answer: "أيوه، الاتنين بـ2,500. كلّمني على 01000000002",
    scope: "لوجو بـ3 أفكار ومنيو صفحتين",
  },
}

const addStatusBarInset = (screenshot) =>
  sharp(screenshot).extend({ top: STATUS_BAR_HEIGHT, background: "white" }).toBuffer()

const writeOverview = async (screenshots, outputPath) => {
  const { width, height } = await sharp(screenshots[0]).metadata()
  const mask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="${CORNER_RADIUS}"/></svg>`,
  )
  const layers = await Promise.all(
    screenshots.map(async (screenshot, index) => ({
      input: await sharp(screenshot)
        .composite([{ input: mask, blend: "dest-in" }])
        .toBuffer(),
      left: GAP + index * (width + GAP),
      top: GAP,
    })),
  )
  const canvas = {
    width: GAP + layers.length * (width + GAP),
    height: height + 2 * GAP,
    channels: 3,
    background: BACKGROUND,
  }
  await sharp({ create: canvas })
    .composite(layers)
    .png({ palette: true, dither: 0 })
    .toFile(outputPath)
}

test.use({ deviceScaleFactor: 1.5 })

test("the README's picture, to copy into docs/images", async ({ server, openApp, t, language }) => {
  const texts = TEXTS[language]
  const screenshots = []
  const captureWhenVisible = async (locator) => {
    await expect(locator.first()).toBeVisible()
    await locator.page().evaluate(() => document.activeElement.blur())
    await locator.page().waitForTimeout(2 * LAYOUT_SETTLE_MS)
    screenshots.push(await addStatusBarInset(await locator.page().screenshot()))
  }

  const seeker = await server.signInAs("seeker")
  const seekerPage = await openApp(seeker)
  const coach = createCoachSteps(seekerPage, t)
  await coach.ask(texts.jobSearch)
  await captureWhenVisible(coach.cards)

  await seekerPage
    .getByRole("button", { name: t("jobs:open_plan") })
    .first()
    .click()
  await captureWhenVisible(seekerPage.getByRole("button", { name: t("trackers:step_options") }))

  await publishSampleJobs.run(server.context)
  await moveToTomorrowMorning.run(server.context, server.clock)
  await seekerPage.clock.setSystemTime(server.clock.now())
  await seekerPage.goto(`/digests/${(await getLatestDigest(seeker)).id}`)
  await captureWhenVisible(seekerPage.getByText(t("notifications:not_for_me")))

  const hirer = await server.signUp({ role_flags: ["hirer"] })
  const hirerPage = await openApp(hirer, "/browse")
  await hirerPage.getByRole("textbox").fill(texts.freelancerSearch)
  await captureWhenVisible(hirerPage.getByRole("button", { name: t("remove_item", { name: "" }) }))

  const freelancer = await server.signUp({ name: texts.freelancerName })
  await publishProfile(freelancer)
  const chat = await startChat(server, { hirer, freelancer })
  for (const question of texts.questions) await sendText(server, chat, hirer, question)
  await sendText(server, chat, freelancer, texts.answer)
  await freelancer.call("proposeDeal", {
    params: chat.params,
    body: { price_egp: 2500, scope: texts.scope },
  })
  await hirerPage.clock.setSystemTime(server.clock.now())
  await hirerPage.goto(`/chats/${chat.id}`)
  await captureWhenVisible(hirerPage.getByRole("button", { name: t("chat:change_deal") }))

  await mkdir(SCREENSHOTS_DIRECTORY, { recursive: true })
  await writeOverview(screenshots, join(SCREENSHOTS_DIRECTORY, `screens-${language}.png`))
})
