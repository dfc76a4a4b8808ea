import type { MilestoneStage, Stage } from "@sekka/contract"
import { boolean, date, index, pgTable, primaryKey, text, unique, uuid } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { jobs } from "#features/jobs/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const trackers = pgTable(
  "trackers",
  {
    id: idColumn(),
    userId: userIdColumn(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: "cascade" }),
    stage: text().$type<Stage>().notNull().default("saved"),
    note: text().notNull().default(""),
    interviewDate: date(),
    archived: boolean().notNull().default(false),
    createdAt: instantColumn().notNull(),
    stageChangedAt: instantColumn().notNull(),
    /** The last change of any kind, including one to the plan. */
    updatedAt: instantColumn().notNull(),
  },
  (table) => [
    unique("trackers_one_per_user_and_job").on(table.userId, table.jobId),
    index().on(table.jobId),
    index().on(table.updatedAt),
    index().on(table.stage, table.stageChangedAt),
  ],
)
export type TrackerRow = typeof trackers.$inferSelect

/** The primary key makes each first happen once per account. */
export const milestones = pgTable(
  "milestones",
  {
    userId: userIdColumn(),
    stage: text().$type<MilestoneStage>().notNull(),
    trackerId: uuid().references(() => trackers.id, { onDelete: "set null" }),
    reachedAt: instantColumn().notNull(),
    celebratedAt: instantColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.stage] }), index().on(table.trackerId)],
)
