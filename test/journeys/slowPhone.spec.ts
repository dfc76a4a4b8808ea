import { expect, test } from "./harness/fixtures.ts"

const CPU_SLOWDOWN = 4
// Chromium's "Slow 3G" preset.
const SLOW_3G = {
  offline: false,
  latency: 2_000,
  downloadThroughput: 50_000,
  uploadThroughput: 50_000,
}

/** Visits Jobs and My jobs, then slows the phone. The server never answers after that, so no check depends on timing. */
const openSlowPhone = async (server, openApp) => {
  const page = await openApp(await server.signInAs("seeker"), "/jobs")
  const openTab = (name) => page.getByRole("tab", { name, exact: true }).click()
  await expect(page.getByTestId("job-card").first()).toBeVisible()
  await openTab("My jobs")
  await expect(page.getByRole("checkbox").first()).toBeVisible()

  const devTools = await page.context().newCDPSession(page)
  await devTools.send("Emulation.setCPUThrottlingRate", { rate: CPU_SLOWDOWN })
  await devTools.send("Network.emulateNetworkConditions", SLOW_3G)
  await page.route("**/api/**", () => {})
  return { page, openTab }
}

test("on a slow phone, a visited tab shows its content with no skeleton", async ({
  server,
  openApp,
  t,
}) => {
  const { page, openTab } = await openSlowPhone(server, openApp)
  await openTab("Jobs")
  await expect(page.getByTestId("job-card").first()).toBeVisible()
  await expect(page.getByRole("progressbar", { name: t("loading") })).toHaveCount(0)
})

test("on a slow phone, a save shows before the server answers", async ({ server, openApp }) => {
  const { page, openTab } = await openSlowPhone(server, openApp)
  await openTab("Jobs")
  const saveButton = await page
    .getByRole("button", { name: "Save", exact: true })
    .first()
    .elementHandle()
  await saveButton.click()
  await expect.poll(() => saveButton.getAttribute("aria-label")).toBe("Saved")
})

test("on a slow phone, a tick shows before the server answers", async ({ server, openApp }) => {
  const { page } = await openSlowPhone(server, openApp)
  const name = await page.getByRole("checkbox").first().getAttribute("aria-label")
  const untickedStep = page.getByRole("checkbox", { name, checked: false })
  await untickedStep.click()
  await expect(untickedStep).toHaveCount(0)
})

test("on a slow phone, typing a search leaves the list's rows untouched", async ({
  server,
  openApp,
}) => {
  const { page, openTab } = await openSlowPhone(server, openApp)
  await openTab("Jobs")
  const firstCard = page.getByTestId("job-card").first()
  // React gives an element a new props object each time that it renders it.
  const readProps = (card) =>
    Object.entries(card).find(([key]) => key.startsWith("__reactProps"))[1]
  const propsBefore = await firstCard.evaluateHandle(readProps)

  await page.getByPlaceholder("Job, skill or place").pressSequentially("accountant")

  const propsAfter = await firstCard.evaluateHandle(readProps)
  expect(await propsAfter.evaluate((after, before) => after === before, propsBefore)).toBe(true)
})
