import type { LocalizedText, Stage, StepKind } from "@sekka/contract"
import { sql } from "drizzle-orm"
import {
  boolean,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { trackers } from "#features/trackers/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const plans = pgTable("plans", {
  id: idColumn(),
  trackerId: uuid()
    .notNull()
    .unique()
    .references(() => trackers.id, { onDelete: "cascade" }),
  createdAt: instantColumn().notNull(),
})
export type PlanRow = typeof plans.$inferSelect

export const planSteps = pgTable(
  "plan_steps",
  {
    id: idColumn(),
    trackerId: uuid()
      .notNull()
      .references(() => plans.trackerId, { onDelete: "cascade" }),
    /** Fractional, so that a step fits between two others without renumbering. */
    position: doublePrecision().notNull(),
    /** Names the template that generated the step; null for the person's own steps. */
    templateKey: text(),
    kind: text().$type<StepKind>().notNull(),
    stage: text().$type<Stage>(),
    /** In both languages, so that a plan follows the interface language. */
    text: jsonb().$type<LocalizedText>().notNull(),
    detail: jsonb().$type<LocalizedText>(),
    draft: text(),
    done: boolean().notNull().default(false),
    due: date(),
    // Regeneration leaves alone what the person has changed.
    isWordingEdited: boolean().notNull().default(false),
    isDueEdited: boolean().notNull().default(false),
  },
  (table) => [
    unique("plan_steps_one_per_template").on(table.trackerId, table.templateKey),
    index()
      .on(table.due)
      .where(sql`${table.kind} = 'follow_up' and not ${table.done}`),
  ],
)
export type PlanStepRow = typeof planSteps.$inferSelect
