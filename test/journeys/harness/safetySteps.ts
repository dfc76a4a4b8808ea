/** Locators and actions on `page`, by the keys of the account translations. */
export const createSafetySteps = (page, t) => {
  const translate = (key, values = undefined) => t(`account:${key}`, values)
  // A closing sheet is still in the page while the next one opens.
  const sheet = page.getByRole("dialog").last()
  const pressButton = (key) =>
    page
      .getByRole("button", { name: translate(key) })
      .first()
      .click()
  const pressInSheet = (key) =>
    sheet.getByRole("button").getByText(translate(key), { exact: true }).click()

  return {
    sheet,
    pressButton,
    pressInSheet,
    getText: (key, values = undefined) =>
      page.getByText(translate(key, values), { exact: true }).filter({ visible: true }),
    chooseReason: (reason) =>
      page.getByRole("radio", { name: translate(`reason_${reason}`) }).click(),

    async openReportSheet() {
      await page.getByRole("button", { name: t("more_options") }).click()
      await pressInSheet("report")
    },

    async fillDecision(action, note) {
      await pressInSheet(`action_${action}`)
      await sheet.getByRole("textbox").fill(note)
    },

    submitDecision: (action) =>
      page.getByRole("button", { name: translate(`action_${action}`), exact: true }).click(),
  }
}
