import { sql } from "drizzle-orm"
import { check, index, pgTable, primaryKey } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { instantColumn } from "#platform/database/columns.ts"

export const blocks = pgTable(
  "blocks",
  { blockerId: userIdColumn(), blockedId: userIdColumn(), createdAt: instantColumn().notNull() },
  (table) => [
    primaryKey({ columns: [table.blockerId, table.blockedId] }),
    index().on(table.blockedId, table.blockerId),
    check("blocks_not_self", sql`${table.blockerId} <> ${table.blockedId}`),
  ],
)
