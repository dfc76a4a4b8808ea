import { defineConfig } from "@playwright/test"
import { BASE_CONFIG } from "../journeys/harness/baseConfig.ts"

export default defineConfig(BASE_CONFIG, {
  testDir: ".",
  outputDir: "../../test-results",
  timeout: 240_000,
  globalSetup: [...BASE_CONFIG.globalSetup, "./harness/contactSheets.ts"],
  projects: ["en", "ar"].map((language) => ({ name: language, use: { language } })),
})
