import { expect } from "@playwright/test"

export const scrollToTop = (locator) => locator.evaluate((element) => element.scrollIntoView())

export const closeSheet = async (page, t) => {
  const sheet = page.getByRole("dialog")
  await sheet
    .getByRole("button", { name: t("close"), exact: true })
    .last()
    .click()
  await expect(sheet).toHaveCount(0)
}
