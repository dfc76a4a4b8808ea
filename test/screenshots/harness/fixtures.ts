import { basename, join } from "node:path"
import AxeBuilder from "@axe-core/playwright"
import { PHONE_VIEWPORT } from "../../journeys/harness/baseConfig.ts"
import { expect, test as journeyTest } from "../../journeys/harness/fixtures.ts"
import { SCREENSHOTS_DIRECTORY, VIEWPORTS } from "./output.ts"

const SERIOUS_IMPACTS = ["serious", "critical"]
// Sheets and lists move from JavaScript, so Playwright cannot tell when they have stopped.
export const LAYOUT_SETTLE_MS = 600

const findSeriousViolations = async (page) => {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ["violations"] })
    .analyze()
  return violations
    .filter(({ impact }) => SERIOUS_IMPACTS.includes(impact))
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html} ${node.failureSummary}`))
}

export { expect }

export const test = journeyTest.extend({
  /** Saves what `page` shows at each width, and fails the test if axe finds anything serious. */
  capture: async ({ language }, use, testInfo) => {
    const area = basename(testInfo.file, ".spec.ts")
    await use(async (page, sceneName) => {
      for (const viewport of VIEWPORTS) {
        await page.setViewportSize(viewport)
        await page.waitForTimeout(LAYOUT_SETTLE_MS)
        const path = join(
          SCREENSHOTS_DIRECTORY,
          area,
          `${language}-${viewport.width}`,
          `${sceneName}.png`,
        )
        await page.screenshot({ path })
      }
      await page.setViewportSize(PHONE_VIEWPORT)
      expect.soft(await findSeriousViolations(page), `axe on ${sceneName}`).toEqual([])
    })
  },
})
