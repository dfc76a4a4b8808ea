import { join } from "node:path"
import { PHONE_VIEWPORT } from "../../journeys/harness/baseConfig.ts"

export const SCREENSHOTS_DIRECTORY = join(import.meta.dirname, "../../../screenshots")

/** The ordinary phone is last, so that a scene continues at that size. */
export const VIEWPORTS = [{ width: 320, height: 640 }, PHONE_VIEWPORT]
