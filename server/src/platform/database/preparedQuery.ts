import type { Database } from "./connection.ts"

/** Builds a hot query once per database handle. Building costs more than running a key lookup. */
export const definePreparedQuery = <Query>(prepare: (db: Database) => Query) => {
  const queries = new WeakMap<Database, Query>()
  return (db: Database) => {
    const query = queries.get(db) ?? prepare(db)
    queries.set(db, query)
    return query
  }
}
