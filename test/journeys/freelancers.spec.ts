import { sum } from "es-toolkit"
import { signUpFreelancer } from "../server/freelancers.ts"
import { postJob } from "../server/hiring.ts"
import { createTranslator } from "./harness/createTranslator.ts"
import { expect, test } from "./harness/fixtures.ts"
import { createImageFiles, pickFiles } from "./harness/profileSteps.ts"

const getCards = (page) => page.getByTestId("freelancer-card").filter({ visible: true })
const getSearchField = (page) => page.getByRole("textbox", { name: "Search by work or name" })

test.describe("on an empty server", () => {
  test.use({ serverOptions: { hasSamples: false } })

  test("a job whose budget covers the freelancer's rate shows Fits your rate", async ({
    server,
    openApp,
  }) => {
    const freelancer = await signUpFreelancer(server, { rate_egp: 500, rate_unit: "job" })
    const job = await postJob(await server.signUp(), { budget_min: 400, budget_max: 800 })

    const page = await openApp(freelancer, `/jobs/${job.id}`)

    await expect(page.getByText("Fits your rate").filter({ visible: true })).toBeVisible()
  })

  test("someone who blocks a person no longer appears in that person's search", async ({
    server,
    openApp,
  }) => {
    const blocker = await signUpFreelancer(server, { account: { name: "Amal Saad" } })
    const blocked = await signUpFreelancer(server, { account: { name: "Bassem Nour" } })
    const blockedPage = await openApp(blocked, "/browse")
    await expect(getCards(blockedPage).filter({ hasText: "Amal Saad" })).toBeVisible()

    const blockerPage = await openApp(blocker, `/freelancers/${blocked.id}`)
    await blockerPage.getByRole("button", { name: "More options" }).click()
    await blockerPage.getByRole("button", { name: "Block" }).click()
    await blockerPage
      .getByRole("dialog", { name: "Block Bassem Nour?" })
      .getByRole("button", { name: "Block" })
      .click()
    await expect(blockerPage.getByText("Blocked Bassem Nour")).toBeVisible()

    await getSearchField(blockedPage).fill("logo")
    await expect(getCards(blockedPage)).toHaveText([/Bassem Nour/])
  })

  test("a profile built in Arabic with real images is found by a search in English", async ({
    server,
    openApp,
  }) => {
    const translate = createTranslator("ar")
    const t = (key, options = {}) => translate(`freelancers:${key}`, options)
    const page = await openApp(await server.signUp({ name: "سلمى حسين", lang: "ar" }), "/profile")
    const pressButton = (name) => page.getByRole("button", { name, exact: true }).click()

    await page.getByRole("textbox", { name: t("headline") }).fill("مصممة لوجو")
    await pressButton("تصميم لوجو")
    await pressButton(t("next"))
    await page.getByRole("textbox", { name: t("rate") }).fill("١٬٢٠٠")
    await pressButton(t("next"))
    await pickFiles(page, t("add_images"), await createImageFiles())
    await pressButton(t("sample_number", { number: 3 }))
    await page.getByRole("textbox", { name: t("caption") }).fill("واجهة قهوة")
    await pressButton(t("make_cover"))
    await pressButton(t("save"))
    await expect(page.getByRole("dialog")).toBeHidden()
    await pressButton(t("next"))
    await pressButton(t("publish_profile"))
    await expect(page.getByText(t("status_published")).filter({ visible: true })).toBeVisible()

    const hirerPage = await openApp(await server.signUp({ role_flags: ["hirer"] }), "/browse")
    await getSearchField(hirerPage).fill("logo designer")
    await expect(hirerPage.getByRole("button", { name: "Remove Logo design" })).toBeVisible()
    await expect(getCards(hirerPage)).toHaveText([/سلمى حسين.*EGP 1,200/])
    await hirerPage.getByRole("button", { name: "See profile" }).click()
    await hirerPage.getByRole("button", { name: "Cover" }).click()
    const largeImage = hirerPage.getByRole("img", { name: "واجهة قهوة" }).locator("img[src*=large]")
    await expect(largeImage).toHaveJSProperty("naturalWidth", 400)
  })
})

test("the first screen of Browse loads only thumbnails, under 400 kB in all", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signInAs("hirer"), "/account")
  const imageResponses = []
  page.on(
    "response",
    (response) => response.url().includes("/images/") && imageResponses.push(response),
  )

  await page.getByRole("tab", { name: "Browse" }).click()
  await expect.poll(() => imageResponses.length).toBeGreaterThanOrEqual(6)
  await page.waitForFunction(() => [...document.images].every((image) => image.complete))

  expect(imageResponses.filter((response) => !response.url().includes("thumbnail"))).toEqual([])
  const byteCount = sum(
    imageResponses.map((response) => Number(response.headers()["content-length"])),
  )
  expect(byteCount).toBeLessThan(400_000)
})

test("a prefetched profile opens without a request, and going back keeps the search", async ({
  server,
  openApp,
}) => {
  const page = await openApp(await server.signInAs("hirer"), "/browse")
  const karim = await server.signIn("karim.nabil@sekka.example")
  const prefetch = page.waitForResponse(`**/freelancers/${karim.id}`)
  await getSearchField(page).fill("logo in Alexandria")
  await expect(page.getByRole("heading", { name: "2 freelancers" })).toBeVisible()
  const profileButton = page.getByRole("button", { name: "See profile: Karim Nabil" })
  await profileButton.scrollIntoViewIfNeeded()
  const buttonPosition = await profileButton.boundingBox()
  await prefetch
  await page.route(`**/freelancers/${karim.id}`, () => {})

  await profileButton.click()
  await expect(page.getByRole("heading", { name: "Karim Nabil" })).toBeVisible()
  await page.getByRole("button", { name: "Back" }).click()

  await expect(page.getByRole("button", { name: "Remove Alexandria" })).toBeVisible()
  await expect.poll(() => profileButton.boundingBox()).toEqual(buttonPosition)
})
