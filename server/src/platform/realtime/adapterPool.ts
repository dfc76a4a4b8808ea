import type pg from "pg"
import type { Logger } from "pino"
import { createPool } from "../database/connection.ts"

/** One listens and one publishes. A second publisher would let events overtake each other. */
const MAX_CONNECTIONS = 2

/**
 * The adapter never releases its listening connection when the database drops it, so each outage
 * would take a pool slot for good. This pool releases such connections itself, and calls
 * `onRecovery` at the first notification afterwards, which proves that the adapter listens again.
 */
export const createAdapterPool = (databaseUrl: string, logger: Logger, onRecovery: () => void) => {
  const pool = createPool(databaseUrl, logger, MAX_CONNECTIONS)
  const acquiredClients = new Set<pg.PoolClient>()
  let isInterrupted = false

  pool.on("acquire", (client) => acquiredClients.add(client))
  pool.on("release", (_error, client) => acquiredClients.delete(client))
  pool.on("connect", (client) => {
    client.once("end", () => {
      if (!acquiredClients.has(client)) return
      client.release(true)
      isInterrupted = true
    })
    client.once("notification", () => {
      if (isInterrupted) onRecovery()
      isInterrupted = false
    })
  })
  return pool
}
