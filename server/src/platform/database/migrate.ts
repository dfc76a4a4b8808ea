import { createRequire } from "node:module"
import { dirname, join } from "node:path"
import { migrate } from "drizzle-orm/node-postgres/migrator"
import { runMigrations as migrateQueue } from "graphile-worker"
import type pg from "pg"
import { ConfigurationError } from "../environment.ts"
import { createDatabase } from "./connection.ts"

// Resolved through the package so that the path is the same from src/ and from the bundle.
const SERVER_DIRECTORY = dirname(
  createRequire(import.meta.url).resolve("@sekka/server/package.json"),
)

const assertUtf8Encoding = async (client: pg.PoolClient) => {
  const { rows } = await client.query<{ server_encoding: string }>("show server_encoding")
  const encoding = rows[0]?.server_encoding
  if (encoding !== "UTF8") {
    throw new ConfigurationError(
      `The database at DATABASE_URL has encoding ${encoding}; Arabic text needs UTF8.`,
    )
  }
}

/** Brings the schema up to date. Processes that start together take turns. */
export const migrateDatabase = async (pool: pg.Pool) => {
  const client = await pool.connect().catch((error: NodeJS.ErrnoException) => {
    throw new ConfigurationError(`Cannot connect to DATABASE_URL: ${error.message || error.code}`)
  })
  try {
    await assertUtf8Encoding(client)
    await client.query("select pg_advisory_lock(hashtext('sekka:migrations'))")
    await migrate(createDatabase(client), { migrationsFolder: join(SERVER_DIRECTORY, "drizzle") })
    await migrateQueue({ pgPool: pool })
  } finally {
    // Closing the connection releases the advisory lock.
    client.release(true)
  }
}
