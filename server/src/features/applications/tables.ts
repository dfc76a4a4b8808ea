import { APPLICATION_LIMITS, type ApplicationStatus } from "@sekka/contract"
import { sql } from "drizzle-orm"
import { check, index, integer, pgTable, text, unique, uuid } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { conversations } from "#features/conversations/tables.ts"
import { jobs } from "#features/jobs/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const applications = pgTable(
  "applications",
  {
    id: idColumn(),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id),
    freelancerId: userIdColumn(),
    priceEgp: integer().notNull(),
    note: text().notNull(),
    /** Ids of retained images, which outlive their removal from the portfolio. */
    portfolioIds: uuid().array().notNull(),
    /** A copy of the post's questions, so that editing the post cannot mislabel `answers`. */
    questions: text().array().notNull(),
    answers: text().array().notNull(),
    status: text().$type<ApplicationStatus>().notNull().default("submitted"),
    conversationId: uuid()
      .unique()
      .references(() => conversations.id, { onDelete: "set null" }),
    createdAt: instantColumn().notNull(),
  },
  (table) => [
    unique().on(table.jobId, table.freelancerId),
    index().on(table.freelancerId),
    check(
      "applications_answer_count",
      sql`cardinality(${table.answers}) = cardinality(${table.questions})`,
    ),
    check(
      "applications_sample_count",
      sql`cardinality(${table.portfolioIds}) between 1 and ${sql.raw(String(APPLICATION_LIMITS.sampleCount))}`,
    ),
  ],
)
