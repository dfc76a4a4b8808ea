import { join } from "node:path"
import { PHONE_VIEWPORT } from "../../journeys/harness/baseConfig.ts"

export const SCREENSHOTS_DIRECTORY = join(import.meta.dirname, "../../../screenshots")

export const VIEWPORTS = [PHONE_VIEWPORT, { width: 320, height: 640 }]
