import { createSafetySteps } from "../journeys/harness/safetySteps.ts"
import { decideReport, MODERATOR_NOTE, reportItem } from "../server/moderation.ts"
import { expect, test } from "./harness/fixtures.ts"

const NOTES = { en: MODERATOR_NOTE, ar: "طلب فلوس قبل الشغل مخالف لقواعد سِكّة." }

test("settings", async ({ server, openApp, t, capture }) => {
  const page = await openApp(await server.signInAs("freelancer"), "/account")
  const steps = createSafetySteps(page, t)
  await expect(steps.getText("section_settings")).toBeVisible()
  await capture(page, "tab")

  for (const [key, sceneName] of [
    ["details_edit", "details"],
    ["contacts", "contacts"],
    ["blocked_title", "blocked-empty"],
  ]) {
    await steps.pressButton(key)
    await capture(page, sceneName)
    await page.getByRole("button", { name: t("back"), exact: true }).click()
  }
  for (const key of ["delete_account", "terms", "privacy", "sign_out_all"]) {
    await steps.pressButton(key)
    await capture(page, key.replaceAll("_", "-"))
    await steps.sheet.getByRole("button", { name: t("close"), exact: true }).click()
    await expect(steps.sheet).toBeHidden()
  }
  await page.getByText(/1\.\d+\.\d+/).scrollIntoViewIfNeeded()
  await capture(page, "tab-end")
  await page.getByRole("button", { name: t("account:sign_out"), exact: true }).click()
  await capture(page, "sign-out")
})

test("standing", async ({ server, openApp, t, language, capture }) => {
  const user = await server.signInAs("hirer")
  const moderator = await server.signInAs("moderator")
  const sanctionUser = async (action) =>
    decideReport(moderator, await reportItem(moderator, "profile", user), action, {
      note: NOTES[language],
    })
  for (const { user_id } of (await user.call("browseFreelancers")).items.slice(0, 3))
    await user.call("blockUser", { body: { user_id } })

  const page = await openApp(user, "/account/blocked")
  const steps = createSafetySteps(page, t)
  await expect(steps.getText("blocked_hint")).toBeVisible()
  await capture(page, "blocked")

  await sanctionUser("warn")
  await expect(steps.getText("warning_acknowledge")).toBeVisible()
  await capture(page, "warning")

  await sanctionUser("suspend")
  await expect(steps.getText("suspended_title")).toBeVisible()
  await capture(page, "suspended")

  await user.call("requestDeletion")
  const laterPage = await openApp(await server.signIn(user.identifier))
  await expect(laterPage.getByText(t("account:pending_title"))).toBeVisible()
  await capture(laterPage, "deletion-pending")
})
