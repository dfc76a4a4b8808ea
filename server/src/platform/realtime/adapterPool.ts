import type pg from "pg"
import type { Logger } from "pino"
import { createPool } from "../database/connection.ts"

const MAX_CONNECTIONS = 4

/**
 * The adapter never releases its listening connection when the database drops it, so each outage
 * would take a pool slot for good. This pool releases such connections itself.
 */
export const createAdapterPool = (databaseUrl: string, logger: Logger) => {
  const pool = createPool(databaseUrl, logger, MAX_CONNECTIONS)
  const acquiredClients = new Set<pg.PoolClient>()
  pool.on("acquire", (client) => acquiredClients.add(client))
  pool.on("release", (_error, client) => acquiredClients.delete(client))
  pool.on("connect", (client) => {
    client.once("end", () => {
      if (acquiredClients.has(client)) client.release(true)
    })
  })
  return pool
}
