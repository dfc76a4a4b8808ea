import { register } from "node:module"
import { join } from "node:path"
import { defineConfig } from "@playwright/test"
import which from "which"

// Each test runs the server's source inside its worker.
register("./jsonImportHooks.mjs", import.meta.url)

const CHROMIUM_COMMANDS = ["chromium", "chromium-browser", "google-chrome"]

export const PHONE_VIEWPORT = { width: 390, height: 844 }

/** Undefined leaves Playwright to use the browser from `npx playwright install chromium`. */
const findChromium = () =>
  process.env.CHROMIUM_PATH ??
  CHROMIUM_COMMANDS.map((command) => which.sync(command, { nothrow: true })).find(Boolean)

/** What the journeys and the screenshots share. */
export const BASE_CONFIG = defineConfig({
  testMatch: "*.spec.ts",
  globalSetup: [join(import.meta.dirname, "globalSetup.ts")],
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 15_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: "list",
  use: {
    viewport: PHONE_VIEWPORT,
    timezoneId: "Africa/Cairo",
    permissions: ["clipboard-read", "clipboard-write", "notifications"],
    actionTimeout: 15_000,
    screenshot: "only-on-failure",
    launchOptions: {
      executablePath: findChromium(),
      args: ["--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1"],
    },
  },
})
