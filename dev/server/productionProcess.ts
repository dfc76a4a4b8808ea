import { execFile, spawn } from "node:child_process"
import { randomUUID } from "node:crypto"
import { once } from "node:events"
import { setTimeout as sleep } from "node:timers/promises"
import { fileURLToPath } from "node:url"
import { promisify } from "node:util"
import { DEFAULT_RATE_LIMITS } from "@sekka/server/platform/rateLimits/defaultRateLimits.ts"
import getPort from "get-port"
import manifest from "../../package.json"

const ROOT_DIRECTORY = fileURLToPath(new URL("../..", import.meta.url))
const POLL_INTERVAL_MS = 100
const SECRET = randomUUID()
const [, ...START_ARGUMENTS] = manifest.scripts.start.split(" ")

// The limits are still counted, so that their cost is measured, but never reached.
const UNREACHABLE_RATE_LIMITS = Object.keys(DEFAULT_RATE_LIMITS)
  .map((name) => `${name}=1000000000`)
  .join()

const runProgram = promisify(execFile)

export const buildProductionServer = () =>
  runProgram("npm", ["run", "build"], { cwd: ROOT_DIRECTORY })

export const isServerHealthy = (origin: string) =>
  fetch(`${origin}/health`).then(
    (response) => response.ok,
    () => false,
  )

/** Runs the built server as a child process on loopback, for benchmarks and release tests. */
export const startProductionProcess = async (
  databaseUrl: string,
  environment: Record<string, string> = {},
) => {
  const port = environment.PORT ?? String(await getPort({ host: "127.0.0.1" }))
  const origin = `http://127.0.0.1:${port}`
  const child = spawn(process.execPath, START_ARGUMENTS, {
    cwd: ROOT_DIRECTORY,
    stdio: "inherit",
    env: {
      DATABASE_URL: databaseUrl,
      PORT: port,
      PUBLIC_URL: origin,
      SECRET,
      SUPPORT_EMAIL: "support@sekka.example",
      SMTP_URL: `smtp://127.0.0.1:${await getPort({ host: "127.0.0.1" })}`,
      FILES_DIRECTORY: ".data/files",
      LOG_LEVEL: "error",
      RATE_LIMITS: UNREACHABLE_RATE_LIMITS,
      ...environment,
    },
  })
  const exited = once(child, "exit")

  while (!(await isServerHealthy(origin))) {
    if (child.exitCode !== null)
      throw new Error(`The server exited with code ${child.exitCode} before it was healthy`)
    await sleep(POLL_INTERVAL_MS)
  }

  return {
    origin,
    port,
    async readResidentMegabytes() {
      const { stdout } = await runProgram("ps", ["-o", "rss=", "-p", String(child.pid)])
      return Number(stdout) / 1024
    },
    /** Resolves with the exit code, which is null after SIGKILL. */
    async stop(signal: NodeJS.Signals = "SIGTERM") {
      child.kill(signal)
      await exited
      return child.exitCode
    },
  }
}

export type ProductionProcess = Awaited<ReturnType<typeof startProductionProcess>>
