import { jobs } from "@sekka/server/features/jobs/tables.ts"
import { eq } from "drizzle-orm"
import { expect, test } from "./harness/fixtures.ts"

const SCENES = {
  imported: eq(jobs.externalRef, "junior-accountant-delta-foods"),
  scam: eq(jobs.externalRef, "home-typing-training-fee"),
  "unclear-eligibility": eq(jobs.externalRef, "technical-writer-timezones"),
  posted: eq(jobs.title, "Logo for a café"),
}

for (const [scene, condition] of Object.entries(SCENES)) {
  test(scene, async ({ server, openApp, t, capture }) => {
    const [job] = await server.context.db.select().from(jobs).where(condition)
    const page = await openApp(
      await server.signInAs(scene === "posted" ? "freelancer" : "seeker"),
      `/jobs/${job.id}`,
    )
    await expect(page.getByRole("heading", { name: job.title })).toBeVisible()
    await capture(page, scene)

    await page.getByText(t("jobs:description")).evaluate((heading) => heading.scrollIntoView())
    await capture(page, `${scene}-description`)
  })
}

test("returning from the original ad", async ({ server, openApp, t, capture }) => {
  const [job] = await server.context.db.select().from(jobs).where(SCENES.imported)
  const page = await openApp(await server.signUp(), `/jobs/${job.id}`)
  const originalPage = page.context().waitForEvent("page")
  await page.getByRole("button", { name: t("trackers:open_original") }).click()
  await originalPage
  await page.bringToFront()
  await page.getByTestId("close-page-viewer").click()
  await expect(page.getByRole("button", { name: t("trackers:did_you_apply_yes") })).toBeInViewport()
  await capture(page, "did-you-apply")
})
