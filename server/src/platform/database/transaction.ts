import pg from "pg"
import type { DataContext } from "../context.ts"
import { memoizeWeakly } from "../memoizeWeakly.ts"
import { createDatabase, type Database } from "./connection.ts"

const getClientDatabase = memoizeWeakly(createDatabase)

/** Given a pool, Drizzle never releases a connection on which BEGIN fails, so we lend it one. */
const runTransaction = async <Result>(db: Database, work: (db: Database) => Promise<Result>) => {
  if (!("$client" in db && db.$client instanceof pg.Pool)) return db.transaction(work)
  const client = await db.$client.connect()
  try {
    return await getClientDatabase(client).transaction(work)
  } finally {
    client.release()
  }
}

/** Runs `work` with a copy of `context` whose `db` is a transaction. Nested calls use savepoints. */
export const withTransaction = async <Context extends DataContext, Result>(
  context: Context,
  work: (transactionContext: Context) => Promise<Result>,
) => {
  const effects: (() => void)[] = []
  const afterCommit = (effect: () => void) => void effects.push(effect)
  const result = await runTransaction(context.db, (db) => work({ ...context, db, afterCommit }))
  effects.forEach((effect) => context.afterCommit(effect))
  return result
}
