import { drizzle, type NodePgQueryResultHKT } from "drizzle-orm/node-postgres"
import type { PgDatabase } from "drizzle-orm/pg-core"
import pg from "pg"
import type { Logger } from "pino"

const CONNECTION_TIMEOUT_MS = 10_000
// A new connection plans every prepared statement again, which delays whoever waits for it.
const IDLE_TIMEOUT_MS = 600_000

/** A pool or a transaction. */
export type Database = PgDatabase<NodePgQueryResultHKT>

export const createPool = (
  databaseUrl: string,
  logger: Logger,
  maxConnections: number,
  sessionOptions = "",
) => {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    max: maxConnections,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: IDLE_TIMEOUT_MS,
    // Compiling a plan costs more than it saves on queries as short as these.
    options: `-c jit=off ${sessionOptions}`,
  })
  // Without both listeners, a dropped connection is an unhandled event that ends the process.
  const logConnectionError = (error: Error) => logger.warn({ error }, "Database connection lost")
  pool.on("error", logConnectionError)
  pool.on("connect", (client) => client.on("error", logConnectionError))
  return pool
}

export const createDatabase = (client: pg.Pool | pg.PoolClient) =>
  drizzle({ client, casing: "snake_case" })
