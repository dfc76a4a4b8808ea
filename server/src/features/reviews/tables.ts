import { MAX_STARS, type DealRole } from "@sekka/contract"
import { sql } from "drizzle-orm"
import { check, index, pgTable, smallint, text, uniqueIndex } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { conversationIdColumn } from "#features/conversations/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const reviews = pgTable(
  "reviews",
  {
    id: idColumn(),
    conversationId: conversationIdColumn(),
    authorId: userIdColumn(),
    subjectId: userIdColumn(),
    subjectRole: text().$type<DealRole>().notNull(),
    stars: smallint().notNull(),
    comment: text().notNull(),
    createdAt: instantColumn().notNull(),
    /** Set while a moderator has taken the review down. */
    hiddenAt: instantColumn(),
  },
  (table) => [
    uniqueIndex().on(table.conversationId, table.authorId),
    index().on(table.subjectId, table.subjectRole, table.createdAt, table.id),
    index().on(table.authorId),
    check("reviews_stars_range", sql`${table.stars} between 1 and ${sql.raw(String(MAX_STARS))}`),
    check("reviews_not_self", sql`${table.authorId} <> ${table.subjectId}`),
  ],
)
export type ReviewRow = typeof reviews.$inferSelect
