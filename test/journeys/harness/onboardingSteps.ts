import { expect } from "@playwright/test"

/** The actions of onboarding on `page`, for its journeys and its screenshots. */
export const createOnboardingSteps = (page, t, server) => {
  const pressButton = (key) => page.getByRole("button", { name: t(key), exact: true }).click()
  const getField = (key) => page.getByRole("textbox", { name: t(`onboarding:${key}`), exact: true })

  return {
    pressButton,
    getField,

    async fillBirthDate(day, month, year) {
      await getField("birth_day").fill(day)
      await getField("birth_month").fill(month)
      await getField("birth_year").fill(year)
    },

    async requestCode(identifier) {
      const method = identifier.includes("@") ? "email" : "mobile"
      await page.getByRole("radio", { name: t(`onboarding:sign_in_by_${method}`) }).click()
      await getField(`sign_in_${method}`).fill(identifier)
      await pressButton("onboarding:sign_in_action")
      await expect(getField("code_label")).toBeVisible()
    },

    enterLatestCode: () => getField("code_label").fill(server.inbox.list()[0].code),

    async chooseGovernorate(searchText) {
      await page.getByPlaceholder(t("governorate_search")).fill(searchText)
      await page.getByRole("radio").first().click()
    },
  }
}
