export const createCoachSteps = (page, t) => {
  const composer = page.getByRole("textbox")
  const latestExchange = page.getByTestId("latest-exchange")
  return {
    composer,
    latestExchange,
    cards: latestExchange.getByTestId("job-card"),
    async ask(text) {
      await composer.fill(text)
      await page.getByRole("button", { name: t("send"), exact: true }).click()
    },
  }
}
