import { memoizeWeakly } from "../memoizeWeakly.ts"
import type { Database } from "./connection.ts"

/** Builds a hot query once per database handle. Building costs more than running a key lookup. */
export const definePreparedQuery = <Query>(prepare: (db: Database) => Query) =>
  memoizeWeakly(prepare)
