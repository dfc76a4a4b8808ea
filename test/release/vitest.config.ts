import { defineConfig } from "vitest/config"

const BUILD_TIMEOUT_MS = 600_000

export default defineConfig({
  test: {
    include: ["test/release/*.test.ts"],
    reporters: "verbose",
    testTimeout: BUILD_TIMEOUT_MS,
    hookTimeout: BUILD_TIMEOUT_MS,
  },
})
