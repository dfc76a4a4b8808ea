import { once } from "node:events"
import { createServer as createHttpServer, type RequestListener } from "node:http"
import { features } from "#features/index.ts"
import { createDataContext, type ServerContext } from "#platform/context.ts"
import { createDatabase, createPool } from "#platform/database/connection.ts"
import { migrateDatabase } from "#platform/database/migrate.ts"
import { createHttpApp } from "#platform/http/httpApp.ts"
import type { ServerPorts } from "#platform/ports.ts"
import { startWorker } from "#platform/queue/worker.ts"
import { createRateLimiter } from "#platform/rateLimits/rateLimiter.ts"
import { acceptSockets } from "#platform/realtime/acceptSockets.ts"
import { createRealtime } from "#platform/realtime/realtime.ts"
import type { ServerSettings } from "#platform/settings.ts"

const MAX_CONNECTIONS = 10

interface StartOptions {
  host: string
  port: number
  hasScheduledSweeps: boolean
  /** Defaults to `app`. An entry point that mounts `app` inside its own passes the outer one. */
  requestListener?: RequestListener
}

/** Migrates the database and assembles the server. Nothing listens until `start` is called. */
export const createServer = async (ports: ServerPorts, settings: ServerSettings) => {
  const pool = createPool(settings.databaseUrl, ports.logger, MAX_CONNECTIONS)
  await migrateDatabase(pool)

  const context: ServerContext = {
    ...ports,
    ...createDataContext(createDatabase(pool), ports.clock),
    settings,
    features,
    rateLimiter: createRateLimiter(ports, settings),
    realtime: createRealtime(settings.databaseUrl, ports.logger),
  }
  const app = createHttpApp(context)
  acceptSockets(context)

  /** Returns a function that stops the server once open requests and running tasks finish. */
  const start = async ({ host, port, hasScheduledSweeps, requestListener = app }: StartOptions) => {
    const httpServer = createHttpServer(requestListener)
    context.realtime.io.attach(httpServer)
    const stopWorker = await startWorker(context, hasScheduledSweeps)
    await once(httpServer.listen(port, host), "listening")

    return async () => {
      // A busy keep-alive connection never turns idle, so its next response has to end it.
      httpServer.prependListener(
        "request",
        (_request, response) => void response.setHeader("Connection", "close"),
      )
      await stopWorker()
      await context.realtime.close()
      await Promise.all([context.rateLimiter.close(), pool.end()])
    }
  }

  return { context, app, start }
}
