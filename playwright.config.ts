import { defineConfig } from "@playwright/test"
import { BASE_CONFIG } from "./test/journeys/harness/baseConfig.ts"

export default defineConfig(BASE_CONFIG, { testDir: "test/journeys" })
