import { createPool } from "@sekka/server/platform/database/connection.ts"
import { migrateDatabase } from "@sekka/server/platform/database/migrate.ts"
import { createLogger } from "@sekka/server/platform/monitoring/logger.ts"
import { createScratchDatabase, dropDatabase } from "../../dev/server/localDatabase.ts"

/** Migrates one database that every test file copies. */
export default async function createTemplateDatabase(project) {
  const templateUrl = await createScratchDatabase()
  const pool = createPool(templateUrl, createLogger("silent"), 2)
  await migrateDatabase(pool)
  await pool.end()
  project.provide("templateDatabaseUrl", templateUrl)
  return () => dropDatabase(templateUrl)
}
