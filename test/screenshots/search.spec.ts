import { signUpFreelancer } from "../server/freelancers.ts"
import { expect, test } from "./harness/fixtures.ts"

test("jobs tab", async ({ openApp, server, t, language, capture }) => {
  const page = await openApp(await server.signInAs("seeker"), "/jobs")
  const field = page.getByRole("textbox", { name: t("search:search_placeholder") })
  const pressButton = (key) => page.getByRole("button", { name: t(key), exact: true }).click()
  const followButton = page.getByRole("button", { name: t("notifications:follow") })

  await expect(page.getByTestId("job-card").first()).toBeVisible()
  await capture(page, "newest")

  await field.fill(
    language === "ar" ? "محاسب في المنصورة لسه متخرج" : "junior accountant in Mansoura",
  )
  await expect(followButton).toBeVisible()
  await capture(page, "results")

  await field.fill(language === "ar" ? "مهندس بترول في سوهاج" : "petroleum engineer in Sohag")
  await expect(page.getByRole("heading", { name: t("search:no_match_title") })).toBeVisible()
  await capture(page, "no-match")

  await pressButton("search:no_match_action")
  await page.context().setOffline(true)
  await expect(page.getByText(t("search:offline_results"))).toBeVisible()
  await capture(page, "offline")

  await page.context().setOffline(false)
  await pressButton("search:fits_rate")
  await expect(page.getByRole("heading", { name: t("search:no_rate_title") })).toBeVisible()
  await capture(page, "no-rate")

  await pressButton("search:skill")
  await expect(page.getByRole("textbox", { name: t("skill_search") })).toBeVisible()
  await capture(page, "skill-sheet")
})

test("jobs that fit a rate", async ({ openApp, server, t, language, capture }) => {
  const page = await openApp(
    await signUpFreelancer(server, { account: { lang: language } }),
    "/jobs",
  )
  await page.getByRole("button", { name: t("search:fits_rate"), exact: true }).click()
  await expect(page.getByRole("heading", { name: t("search:searching") })).toBeHidden()
  await expect(page.getByTestId("job-card").first()).toContainText(t("jobs:fits_rate"))
  await capture(page, "fits-rate")
})

test.describe(() => {
  test.use({ serverOptions: { hasSamples: false } })

  test("no jobs at all", async ({ openApp, server, t, capture }) => {
    const page = await openApp(await server.signUp(), "/jobs")
    await expect(page.getByRole("heading", { name: t("search:no_jobs_title") })).toBeVisible()
    await capture(page, "no-jobs")
  })
})
