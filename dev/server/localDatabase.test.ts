import { range } from "es-toolkit"
import { expect, it, onTestFinished } from "vitest"
import { createDatabaseIfMissing, createScratchDatabase, dropDatabase } from "./localDatabase.ts"

it("lets several processes create one missing database at once", async () => {
  const databaseUrl = await createScratchDatabase()
  await dropDatabase(databaseUrl)
  onTestFinished(() => dropDatabase(databaseUrl))

  const results = await Promise.allSettled(range(3).map(() => createDatabaseIfMissing(databaseUrl)))

  expect(results.map(({ status }) => status)).toEqual(Array(3).fill("fulfilled"))
})
