import { timestamp, uuid } from "drizzle-orm/pg-core"

export const idColumn = () => uuid().primaryKey().defaultRandom()

/** Millisecond precision, so that a value read into a Date still equals its row in a cursor. */
export const instantColumn = () => timestamp({ withTimezone: true, precision: 3 })
