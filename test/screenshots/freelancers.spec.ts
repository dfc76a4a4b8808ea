import { createImageFiles, pickFiles } from "../journeys/harness/profileSteps.ts"
import { createTestImage } from "../server/freelancers.ts"
import { expect, test } from "./harness/fixtures.ts"
import { closeSheet, scrollToTop } from "./harness/pageActions.ts"

const pressButton = (page, name) => page.getByRole("button", { name, exact: true }).last().click()

test("browse", async ({ server, openApp, capture, t, language }) => {
  const page = await openApp(await server.signInAs("hirer"), "/browse")
  const searchField = page.getByRole("textbox", { name: t("freelancers:search_placeholder") })
  await expect(page.getByTestId("freelancer-card").first()).toBeVisible()
  await capture(page, "browse")

  await pressButton(page, t("governorate"))
  await capture(page, "browse-governorate")
  await closeSheet(page, t)

  await pressButton(page, t("freelancers:filters"))
  await capture(page, "browse-filters")
  await closeSheet(page, t)

  await searchField.fill(
    { en: "logo designer in Alexandria", ar: "مصمم لوجو في اسكندرية" }[language],
  )
  await expect(page.getByText(t("freelancers:result_count", { count: 2 }))).toBeVisible()
  await capture(page, "browse-results")

  await page.getByRole("button", { name: t("freelancers:sort_title") }).click()
  await capture(page, "browse-sort")
  await pressButton(page, t("close"))

  await pressButton(page, t("freelancers:filters"))
  await capture(page, "browse-remaining-filters")
  await pressButton(page, t("close"))

  await searchField.fill({ en: "logo in Beheira", ar: "لوجو في البحيرة" }[language])
  await expect(page.getByText(t("freelancers:nobody_in_city_hint"))).toBeVisible()
  await capture(page, "browse-empty-governorate")

  await searchField.fill({ en: "zzyzx", ar: "ززظظ" }[language])
  await expect(page.getByText(t("freelancers:no_results"))).toBeVisible()
  await capture(page, "browse-empty")
})

test("profile", async ({ server, openApp, capture, t }) => {
  const mona = await server.signInAs("freelancer")
  const page = await openApp(
    await server.signUp({ role_flags: ["hirer"] }),
    `/freelancers/${mona.id}`,
  )
  await expect(page.getByRole("heading", { name: "منى عادل" })).toBeVisible()
  await capture(page, "profile")

  await pressButton(page, t("freelancers:see_all", { total: 9 }))
  await page.getByRole("heading", { name: t("freelancers:skills") }).scrollIntoViewIfNeeded()
  await capture(page, "profile-scrolled")

  await pressButton(page, "أكواب كافيه بُن")
  await capture(page, "profile-gallery")
  await pressButton(page, t("close"))

  await pressButton(page, t("more_options"))
  await capture(page, "profile-menu")
  await pressButton(page, t("freelancers:block"))
  await capture(page, "profile-block")
})

test.describe(() => {
  test.use({ expectedProblem: /404/ })

  test("unavailable profile", async ({ server, openApp, capture, t }) => {
    const hirer = await server.signInAs("hirer")
    const page = await openApp(hirer, `/freelancers/${hirer.id}`)
    await expect(page.getByText(t("freelancers:unavailable_title"))).toBeVisible()
    await capture(page, "unavailable-profile")
  })
})

test("editor", async ({ server, openApp, capture, t }) => {
  const page = await openApp(await server.signInAs("freelancer"), "/profile")
  const getHeading = (key) =>
    page.getByRole("heading", { name: t(`freelancers:${key}`), exact: true })
  await expect(page.getByText(t("freelancers:strength"))).toBeVisible()
  await capture(page, "editor")

  await scrollToTop(getHeading("own_work"))
  await capture(page, "editor-portfolio")

  await pressButton(page, "لوجو نادي شراع")
  await capture(page, "editor-sample")
  await closeSheet(page, t)

  await page.getByRole("textbox", { name: t("freelancers:phone") }).fill("0101")
  await pressButton(page, t("freelancers:save_changes"))
  await scrollToTop(getHeading("contacts"))
  await capture(page, "editor-contacts")

  await scrollToTop(getHeading("services"))
  await capture(page, "editor-services")

  await pressButton(page, t("freelancers:discard"))
  await capture(page, "editor-discard")
  await closeSheet(page, t)

  await pressButton(page, "لوجو نادي شراع")
  await pressButton(page, t("delete"))
  await capture(page, "editor-delete-sample")
})

test.describe(() => {
  test.use({ expectedProblem: /ERR_FAILED/ })

  test("first profile", async ({ server, openApp, capture, t, language }) => {
    const page = await openApp(await server.signUp(), "/profile")
    await page
      .getByRole("textbox", { name: t("freelancers:headline") })
      .fill({ en: "Logo designer", ar: "مصممة لوجو" }[language])
    await pressButton(page, { en: "Logo design", ar: "تصميم لوجو" }[language])
    await capture(page, "setup-1-work")

    await pressButton(page, t("next"))
    await page.getByRole("textbox", { name: t("freelancers:rate") }).fill("800")
    await capture(page, "setup-2-rate")

    await pressButton(page, t("next"))
    const files = await createImageFiles()
    await page.route("**/me/portfolio", (route) => route.abort(), { times: 1 })
    await pickFiles(page, t("freelancers:add_images"), [files[0], ...files])
    await expect(
      page.getByRole("button", { name: t("freelancers:sample_number", { number: 3 }) }),
    ).toBeVisible()
    await capture(page, "setup-3-samples")

    await pressButton(page, t("next"))
    await capture(page, "setup-4-review")

    await pressButton(page, t("freelancers:see_profile"))
    await capture(page, "setup-preview")
  })
})

test("removing the photo", async ({ server, openApp, capture, t }) => {
  const user = await server.signInAs("freelancer")
  await user.call("uploadPhoto", { file: await createTestImage().jpeg().toBuffer() })
  const page = await openApp(user, "/profile")
  await pressButton(page, t("freelancers:photo_remove"))
  await expect(page.getByText(t("freelancers:photo_remove_title"))).toBeVisible()
  await capture(page, "remove-photo")
})
