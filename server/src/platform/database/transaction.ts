import type { DataContext } from "../context.ts"

/** Runs `work` with a copy of `context` whose `db` is a transaction. Nested calls use savepoints. */
export const withTransaction = async <Context extends DataContext, Result>(
  context: Context,
  work: (transactionContext: Context) => Promise<Result>,
) => {
  const effects: (() => void)[] = []
  const afterCommit = (effect: () => void) => void effects.push(effect)
  const result = await context.db.transaction((db) => work({ ...context, db, afterCommit }))
  effects.forEach((effect) => context.afterCommit(effect))
  return result
}
