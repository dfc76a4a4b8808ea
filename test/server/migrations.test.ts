import { readdirSync, readFileSync } from "node:fs"
import { createRequire } from "node:module"
import { expect, inject, it, onTestFinished } from "vitest"
import { createScratchDatabase, dropDatabase } from "../../dev/server/localDatabase.ts"
import { createLogger } from "@sekka/server/platform/monitoring/logger.ts"
import { createPool } from "@sekka/server/platform/database/connection.ts"
import { migrateDatabase } from "@sekka/server/platform/database/migrate.ts"

const SNAPSHOT_DIRECTORY = new URL("../../server/drizzle/meta/", import.meta.url)

it("lets several processes migrate one empty database at once", async () => {
  const databaseUrl = await createScratchDatabase()
  const pools = Array.from({ length: 4 }, () => createPool(databaseUrl, createLogger("silent"), 2))
  onTestFinished(async () => {
    await Promise.all(pools.map((pool) => pool.end()))
    await dropDatabase(databaseUrl)
  })

  const results = await Promise.allSettled(pools.map(migrateDatabase))

  expect(results.map(({ status }) => status)).toEqual(Array(4).fill("fulfilled"))
})

it("has a migration for every change to the tables", async () => {
  // drizzle-kit's ES module build calls require, which only its CommonJS build can do.
  const { generateDrizzleJson, generateMigration } = createRequire(import.meta.url)(
    "drizzle-kit/api",
  )
  const tableModules = Object.values(
    import.meta.glob("../../server/src/**/tables.ts", { eager: true }),
  )
  const latestName = readdirSync(SNAPSHOT_DIRECTORY).findLast((name) =>
    name.endsWith("_snapshot.json"),
  )
  const committed = JSON.parse(readFileSync(new URL(latestName, SNAPSHOT_DIRECTORY), "utf8"))
  const current = generateDrizzleJson(
    Object.assign({}, ...tableModules),
    committed.id,
    undefined,
    "snake_case",
  )

  expect(await generateMigration(committed, current)).toEqual([])
})

it("indexes every foreign key whose target rows can be deleted", async () => {
  const databaseUrl = await createScratchDatabase(inject("templateDatabaseUrl"))
  const pool = createPool(databaseUrl, createLogger("silent"), 1)
  onTestFinished(() => pool.end().then(() => dropDatabase(databaseUrl)))

  const { rows } = await pool.query(`
    select conname from pg_constraint
    where contype = 'f' and connamespace = 'public'::regnamespace and confrelid <> 'users'::regclass
      and not exists (select from pg_index where indrelid = conrelid and indkey[0] = conkey[1])`)

  expect(rows).toEqual([])
})
