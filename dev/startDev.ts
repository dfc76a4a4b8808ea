import { once } from "node:events"
import { ConfigurationError, parseEnvironment } from "@sekka/server/platform/environment.ts"
import { runEntryPoint, stopOnSignal } from "@sekka/server/platform/runEntryPoint.ts"
import { retry } from "es-toolkit"
import getPort from "get-port"
import { z } from "zod"
import { spawnExpo } from "./expoCli.ts"
import { readDevOptions } from "./server/devOptions.ts"
import { startDevServer } from "./server/startDevServer.ts"

const LOOPBACK_HOSTS = ["127.0.0.1", "localhost"]
const POLL_INTERVAL_MS = 250

const previewEnvironmentSchema = z.object({
  PREVIEW_PORT: z.coerce.number().int().positive().default(8081),
})

const startPreview = (previewPort: number, apiUrl: URL) => {
  const hostOption = LOOPBACK_HOSTS.includes(apiUrl.hostname) ? "--localhost" : "--lan"
  return spawnExpo(["start", hostOption, "--port", String(previewPort)], {
    cwd: import.meta.dirname,
    env: { EXPO_PUBLIC_API_PORT: apiUrl.port },
    stdio: ["ignore", "ignore", "inherit"],
  })
}

/** Resolves when Metro has built the app, so that the printed address opens at once. */
const waitForBundle = async (previewOrigin: string) => {
  const page = await retry(() => fetch(previewOrigin), { delay: POLL_INTERVAL_MS })
  const bundlePath = /<script src="([^"]+)"/.exec(await page.text())?.[1] ?? "/"
  await fetch(new URL(bundlePath, previewOrigin))
}

await runEntryPoint(async () => {
  const { PREVIEW_PORT: previewPort } = parseEnvironment(previewEnvironmentSchema)
  if ((await getPort({ port: previewPort })) !== previewPort) {
    throw new ConfigurationError(`Port ${previewPort} is in use: set PREVIEW_PORT to a free one.`)
  }

  const server = await startDevServer(readDevOptions())
  const apiUrl = new URL(server.origin)
  console.log(
    `The server is at ${server.origin}. Building the app, which takes a minute the first time.`,
  )

  const preview = startPreview(previewPort, apiUrl)
  const previewExit = once(preview, "exit")
  process.on("exit", () => preview.kill())
  preview.on("exit", (exitCode) => {
    if (exitCode) process.exit(exitCode)
  })
  stopOnSignal(async () => {
    preview.kill()
    await Promise.all([previewExit, server.stop()])
  })

  const previewOrigin = `http://${apiUrl.hostname}:${previewPort}`
  await waitForBundle(previewOrigin)
  console.log(`\nSekka is ready: open ${previewOrigin}\nPress Ctrl-C to stop.`)
})
