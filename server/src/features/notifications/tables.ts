import type { LocalizedText, NotificationKind, NotificationTarget } from "@sekka/contract"
import { sql } from "drizzle-orm"
import { bigserial, index, jsonb, pgTable, text, uniqueIndex, uuid } from "drizzle-orm/pg-core"
import { userIdColumn, users } from "#features/accounts/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const notifications = pgTable(
  "notifications",
  {
    id: idColumn(),
    /** Orders notifications that share `createdAt`. */
    sequence: bigserial({ mode: "number" }),
    userId: userIdColumn(),
    actorId: uuid().references(() => users.id),
    kind: text().$type<NotificationKind>().notNull(),
    title: jsonb().$type<LocalizedText>().notNull(),
    body: jsonb().$type<LocalizedText>().notNull(),
    target: jsonb().$type<NotificationTarget>(),
    deduplicationKey: text(),
    createdAt: instantColumn().notNull(),
    readAt: instantColumn(),
  },
  (table) => [
    index().on(table.userId, table.createdAt, table.sequence),
    index().on(table.createdAt),
    index()
      .on(table.actorId)
      .where(sql`${table.actorId} is not null`),
    uniqueIndex()
      .on(table.userId, table.deduplicationKey)
      .where(sql`${table.deduplicationKey} is not null`),
  ],
)
export type NotificationRow = typeof notifications.$inferSelect
