import type {
  Evidence,
  ModerationAction,
  ReportedItemType,
  ReportOutcome,
  ReportReason,
} from "@sekka/contract"
import { sql } from "drizzle-orm"
import {
  bigserial,
  check,
  index,
  jsonb,
  pgTable,
  text,
  uniqueIndex,
  uuid,
} from "drizzle-orm/pg-core"
import { userIdColumn, users } from "#features/accounts/tables.ts"
import type { ImageDescription } from "#features/images/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const reports = pgTable(
  "reports",
  {
    id: idColumn(),
    reporterId: userIdColumn(),
    targetUserId: uuid().references(() => users.id),
    itemType: text().$type<ReportedItemType>().notNull(),
    /** Not a foreign key: a report outlives its item. */
    itemId: uuid().notNull(),
    reason: text().$type<ReportReason>().notNull(),
    details: text().notNull(),
    evidence: jsonb().$type<Evidence>().notNull(),
    /** Copies whose files belong to this report. */
    images: jsonb().$type<ImageDescription[]>().notNull(),
    /** Covers the item, reason, details and evidence, so that a retried request is stored once. */
    contentHash: text().notNull(),
    createdAt: instantColumn().notNull(),
    remindedAt: instantColumn(),
    resolvedAt: instantColumn(),
    outcome: text().$type<ReportOutcome>(),
  },
  (table) => [
    index()
      .on(table.createdAt, table.id)
      .where(sql`${table.resolvedAt} is null`),
    index().on(table.resolvedAt, table.id),
    index().on(table.targetUserId, table.createdAt),
    index().on(table.itemId, table.createdAt),
    index().on(table.reporterId),
    uniqueIndex()
      .on(table.reporterId, table.contentHash)
      .where(sql`${table.resolvedAt} is null`),
    check("reports_not_self", sql`${table.reporterId} <> ${table.targetUserId}`),
    check(
      "reports_resolved_has_outcome",
      sql`(${table.resolvedAt} is null) = (${table.outcome} is null)`,
    ),
  ],
)
export type ReportRow = typeof reports.$inferSelect

export const moderationLog = pgTable(
  "moderation_log",
  {
    id: idColumn(),
    sequence: bigserial({ mode: "number" }),
    reportId: uuid()
      .notNull()
      .references(() => reports.id, { onDelete: "cascade" }),
    moderatorId: userIdColumn(),
    action: text().$type<ModerationAction>().notNull(),
    note: text().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.reportId, table.sequence)],
)
