import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"
import { trackers } from "#features/trackers/tables.ts"
import { instantColumn } from "#platform/database/columns.ts"

export type CheckinKind = "interview" | "idle"

/** Each tracker's latest check-in of each kind. */
export const checkins = pgTable(
  "checkins",
  {
    trackerId: uuid()
      .notNull()
      .references(() => trackers.id, { onDelete: "cascade" }),
    kind: text().$type<CheckinKind>().notNull(),
    /** When the tracker reached the interview stage, or last changed. */
    triggeredAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.trackerId, table.kind] })],
)
