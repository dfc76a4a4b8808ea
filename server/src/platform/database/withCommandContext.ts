import { destination } from "pino"
import { z } from "zod"
import { systemClock } from "../clock.ts"
import { createDataContext, type DataContext } from "../context.ts"
import { databaseUrlSchema, parseEnvironment } from "../environment.ts"
import { createLogger } from "../monitoring/logger.ts"
import { createDatabase, createPool } from "./connection.ts"
import { migrateDatabase } from "./migrate.ts"

const MAX_CONNECTIONS = 4

/** Runs an operator's command on the migrated database at DATABASE_URL, its only setting. */
export const withCommandContext = async <Result>(
  work: (context: DataContext) => Promise<Result>,
) => {
  const { DATABASE_URL } = parseEnvironment(z.object({ DATABASE_URL: databaseUrlSchema }))
  const pool = createPool(
    DATABASE_URL,
    createLogger("warn", destination(process.stderr.fd)),
    MAX_CONNECTIONS,
  )
  try {
    await migrateDatabase(pool)
    return await work(createDataContext(createDatabase(pool), systemClock))
  } finally {
    await pool.end()
  }
}
