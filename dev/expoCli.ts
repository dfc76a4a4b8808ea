import { spawn, type SpawnOptions } from "node:child_process"
import { once } from "node:events"
import { createRequire } from "node:module"

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve("expo/bin/cli")

// Expo's CLI is only the bundler here: it contacts no service and rewrites no project file.
const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_NO_TYPESCRIPT_SETUP: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
}

export const spawnExpo = (args: string[], options: SpawnOptions) =>
  spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    ...options,
    env: { ...process.env, ...EXPO_ENVIRONMENT, ...options.env },
  })

/** Runs an Expo command to its end, showing only its errors. */
export const runExpo = async (args: string[], options: SpawnOptions) => {
  const child = spawnExpo(args, { stdio: ["ignore", "ignore", "inherit"], ...options })
  await once(child, "exit")
  if (child.exitCode !== 0) throw new Error(`expo ${args.join(" ")} exited with ${child.exitCode}`)
}
