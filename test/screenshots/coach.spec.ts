import { createCoachSteps } from "../journeys/harness/coachSteps.ts"
import { expect, test } from "./harness/fixtures.ts"
import { closeSheet } from "./harness/pageActions.ts"

const QUESTIONS = {
  en: {
    search: "accountant job in Mansoura or from home, I just graduated",
    fit: "do I fit the first one?",
    advice: "how do I write a CV?",
    scarce: "pharmacist in Siwa",
    about: "I studied law and I know Excel",
  },
  ar: {
    search: "عايز شغل محاسب في المنصورة أو من البيت، لسه متخرج",
    fit: "أنفع لأول واحدة؟",
    advice: "إيه الورق المطلوب للتعيين؟",
    scarce: "صيدلي في سيوة",
    about: "أنا خريج حقوق وبعرف إكسل",
  },
}

test("coach", async ({ server, openApp, t, language, capture }) => {
  const page = await openApp(await server.signInAs("seeker"))
  const coach = createCoachSteps(page, t)
  await expect(page.getByText(t("coach:prompt"))).toBeVisible()
  await capture(page, "home")

  await page.goto(new URL("/coach/history", page.url()).href)
  await expect(page.getByText(t("coach:history_empty_title"))).toBeVisible()
  await capture(page, "history-empty")
  await page.getByRole("button", { name: t("coach:history_empty_action") }).click()

  for (const [scene, question] of Object.entries(QUESTIONS[language])) {
    if (scene === "about") {
      await page.getByRole("button", { name: t("coach:new_thread") }).click()
      await capture(page, "home-with-threads")
    }
    await coach.ask(question)
    await expect(coach.composer).toHaveValue("")
    await capture(page, scene)
  }

  await page.getByRole("button", { name: t("coach:history") }).click()
  await expect(page.getByRole("heading", { name: t("coach:history") })).toBeVisible()
  await capture(page, "history")
  await page
    .getByRole("button", { name: t("coach:delete_thread", { title: "" }) })
    .first()
    .click()
  await capture(page, "delete-thread")
  await closeSheet(page, t)
  await page.getByRole("button", { name: t("back") }).click()

  await page.context().setOffline(true)
  await expect(page.getByText(t("coach:needs_connection"))).toBeVisible()
  await capture(page, "offline")
})

test("check-in and About me", async ({ server, openApp, t, language, capture }) => {
  const seeker = await server.signInAs("seeker")
  const { items: trackers } = await seeker.call("listTrackers")
  const { id } = trackers.find(({ stage }) => stage === "interview")
  const page = await openApp(seeker, `/coach?checkinTrackerId=${id}`)
  await expect(createCoachSteps(page, t).latestExchange).toBeVisible()
  await capture(page, "check-in")

  const newcomerPage = await openApp(await server.signUp())
  await createCoachSteps(newcomerPage, t).ask(QUESTIONS[language].about)
  const saveButton = newcomerPage.getByText(t("coach:about_me_save"))
  await expect(() => saveButton.scrollIntoViewIfNeeded()).toPass()
  await capture(newcomerPage, "about-me-proposal")
})
