import { addJob } from "../server/addJob.ts"
import { expect, restartOffline, test } from "./harness/fixtures.ts"

test.use({ serverOptions: { hasSamples: false } })

test.beforeEach(async ({ server }) => {
  await addJob(server, { title: "Cost Accountant", city: "dakahlia", townId: "mansoura" })
  await addJob(server, { title: "Translator", city: null, remote: true })
})

test("a search typed in Franco finds an English ad and opens it", async ({
  server,
  openApp,
  t,
}) => {
  const page = await openApp(await server.signUp(), "/jobs")
  const cards = page.getByTestId("job-card")
  await expect(cards).toHaveCount(2)

  await page
    .getByRole("textbox", { name: t("search:search_placeholder") })
    .fill("mo7aseb fel mansoura")
  await expect(cards).toHaveText([/Cost Accountant/])
  await cards.getByRole("link").click()

  await expect(page.getByText("Join our team.")).toBeVisible()
})

test("a search can be followed from the Jobs tab", async ({ server, openApp, t }) => {
  const page = await openApp(await server.signUp(), "/jobs")

  await page.getByRole("textbox", { name: t("search:search_placeholder") }).fill("translator")
  await page.getByRole("button", { name: t("notifications:follow") }).click()

  await expect(page.getByRole("button", { name: t("notifications:following") })).toBeVisible()
})

test("the newest jobs open offline after a restart", async ({ server, openApp, t }) => {
  const page = await openApp(await server.signUp(), "/jobs")
  await expect(page.getByTestId("job-card")).toHaveCount(2)

  await restartOffline(page)

  await expect(page.getByText(t("search:offline_results"))).toBeVisible()
  await expect(page.getByTestId("job-card")).toHaveCount(2)
})
