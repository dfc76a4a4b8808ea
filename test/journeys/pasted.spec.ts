import { expect, test } from "./harness/fixtures.ts"

const pasteText = async (page, t, text) => {
  await page.getByRole("textbox", { name: t("pasted:paste_label") }).fill(text)
  await page.getByRole("button", { name: t("pasted:paste_submit") }).click()
}

test.describe("in Arabic", () => {
  test.use({ language: "ar" })

  test("a pasted ad is corrected and becomes a plan", async ({ server, openApp, t }) => {
    const page = await openApp(await server.signUp({ lang: "ar" }), "/paste")
    await pasteText(
      page,
      t,
      "مطلوب محاسب لشركة النور في طلخا\nإجادة الإكسل\nالمرتب ٨ آلاف\nللتواصل 01000000081",
    )
    await expect(page.getByText("8,000 ج.م في الشهر")).toBeVisible()

    await page.getByRole("button", { name: t("pasted:correct_job", { title: "محاسب" }) }).click()
    await page.getByRole("textbox", { name: t("pasted:edit_role") }).fill("محاسب تكاليف")
    await page.getByRole("button", { name: t("save"), exact: true }).click()
    await page.getByRole("button", { name: t("jobs:make_plan") }).click()

    await expect(page.getByRole("heading", { name: t("trackers:plan_title") })).toBeVisible()
    await expect(
      page.getByText("محاسب تكاليف", { exact: true }).filter({ visible: true }),
    ).toBeVisible()
    await expect(page.getByRole("checkbox").nth(4)).toBeAttached()
  })
})

test("a pasted link to a scam shows the warning and its phrase", async ({ server, openApp, t }) => {
  const page = await openApp(await server.signUp(), "/paste")
  await pasteText(page, t, "https://remote.example/jobs/paid-likes-online-tasks")

  const warning = page.getByRole("alert").filter({ hasText: t("pasted:scam_title") })
  await expect(warning).toContainText("Get paid for liking videos")
})
