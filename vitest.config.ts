import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    include: ["{contract,server}/src/**/*.test.ts", "{dev,test}/server/**/*.test.ts"],
    globalSetup: "test/server/globalSetup.ts",
    // Each file has its own database and server, so sharing loaded modules is safe and far faster.
    isolate: false,
    maxWorkers: 2,
    testTimeout: 30_000,
    hookTimeout: 120_000,
  },
})
