import { fileURLToPath } from "node:url"
import { createServer } from "@sekka/server/createServer.ts"
import { createDirectoryStorage } from "@sekka/server/platform/files/directoryStorage.ts"
import { createLogger } from "@sekka/server/platform/monitoring/logger.ts"
import type { ServerPorts } from "@sekka/server/platform/ports.ts"
import {
  DEFAULT_CODE_RESEND_SECONDS,
  DEFAULT_RATE_LIMITS,
} from "@sekka/server/platform/rateLimits/defaultRateLimits.ts"
import type { ServerSettings } from "@sekka/server/platform/settings.ts"
import cors from "cors"
import { secondsInHour } from "date-fns/constants"
import { escapeRegExp } from "es-toolkit"
import express from "express"
import getPort from "get-port"
import { createDevRouter } from "./devRouter.ts"
import { createInbox } from "./inbox.ts"
import { createDatabaseIfMissing } from "./localDatabase.ts"
import { createMovableClock, type MovableClock } from "./movableClock.ts"
import { createSampleFetcher } from "./sampleSites/sampleFetcher.ts"
import { seedSamples } from "./seed/seedSamples.ts"

const FILES_DIRECTORY = fileURLToPath(new URL("../../.data/files", import.meta.url))

export interface DevServerOptions {
  databaseUrl: string
  host?: string
  /** Defaults to any free port. */
  port?: number
  hasSamples: boolean
  hasRateLimits: boolean
  /** Without this, sweeps run only when the clock is moved. */
  hasScheduledSweeps?: boolean
  clock?: MovableClock
  ports?: Partial<Omit<ServerPorts, "clock">>
  settings?: Partial<ServerSettings>
}

/** Starts the real server with stand-ins for its ports, and with the /dev routes beside it. */
export const startDevServer = async (options: DevServerOptions) => {
  const {
    databaseUrl,
    host = "127.0.0.1",
    hasRateLimits,
    hasScheduledSweeps = false,
    clock = createMovableClock(),
  } = options
  await createDatabaseIfMissing(databaseUrl)
  const port = options.port ?? (await getPort({ host }))
  const origin = `http://${host}:${port}`
  const inbox = createInbox()

  const { context, app, start } = await createServer(
    {
      clock,
      mail: inbox,
      sms: inbox,
      files: createDirectoryStorage(FILES_DIRECTORY),
      feedFetcher: createSampleFetcher(),
      model: null,
      crashReporter: { report: (error) => console.error(error) },
      logger: createLogger("warn"),
      ...options.ports,
    },
    {
      databaseUrl,
      secret: "development-only-secret",
      publicUrl: origin,
      supportEmail: "support@sekka.example",
      trustedProxyCount: 0,
      codeResendSeconds: hasRateLimits ? DEFAULT_CODE_RESEND_SECONDS : 0,
      rateLimits: hasRateLimits ? DEFAULT_RATE_LIMITS : {},
      ...options.settings,
    },
  )
  if (options.hasSamples) await seedSamples(context)

  // The preview is served from another port of this host. Other sites must not read the inbox.
  const previewOrigin = new RegExp(
    `^http://(localhost|127\\.0\\.0\\.1|${escapeRegExp(host)}):\\d+$`,
  )
  const requestListener = express()
    .use(cors({ origin: previewOrigin, maxAge: secondsInHour }))
    .use("/dev", createDevRouter(context, inbox, clock))
    .use(app)
  const stop = await start({ host, port, hasScheduledSweeps, requestListener })

  return { origin, context, inbox, clock, stop }
}
