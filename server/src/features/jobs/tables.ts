import type {
  Eligibility,
  GovernorateId,
  Job,
  JobLevel,
  JobSource,
  JobType,
  PayPeriod,
  ScamSign,
} from "@sekka/contract"
import { sql } from "drizzle-orm"
import {
  boolean,
  check,
  date,
  doublePrecision,
  index,
  jsonb,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { users } from "#features/accounts/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"
import type { JobTags } from "./tagging/jobTags.ts"

export const jobs = pgTable(
  "jobs",
  {
    id: idColumn(),
    source: text().$type<JobSource>().notNull(),
    /** The hirer of a job posted in the app, or the person who pasted the ad. */
    ownerId: uuid().references(() => users.id),
    title: text().notNull(),
    company: text(),
    description: text().notNull(),
    /** The concepts shown with the job: the hirer's choice, or else the main tags. */
    skills: text().array().notNull().default([]),
    /** Skills as the source site words them, kept so that the job can be tagged again. */
    listedSkills: text().array().notNull().default([]),
    tags: jsonb().$type<JobTags>().notNull().default({}),
    /** The TAGGING_VERSION that derived `tags`, `level` and `requiredYears`. */
    taggingVersion: text().notNull().default(""),
    requiredYears: smallint(),
    city: text().$type<GovernorateId>(),
    otherCities: text().array().$type<GovernorateId[]>().notNull().default([]),
    townId: text(),
    remote: boolean().notNull().default(false),
    jobTypes: text().array().$type<JobType[]>().notNull().default([]),
    level: text().$type<JobLevel>(),
    eligibility: text().$type<Eligibility>().notNull().default("eligible"),
    budgetMin: doublePrecision(),
    budgetMax: doublePrecision(),
    currency: text(),
    payPeriod: text().$type<PayPeriod>(),
    scamSigns: jsonb().$type<ScamSign[]>().notNull().default([]),
    questions: text().array().notNull().default([]),
    neededBy: date(),
    originalUrl: text(),
    externalRef: text(),
    status: text().$type<Job["status"]>().notNull().default("open"),
    postedAt: instantColumn().notNull(),
    firstSeenAt: instantColumn().notNull(),
    expiresAt: instantColumn(),
    /** Set by a moderator. The job then stays closed, and only its owner sees it. */
    takenDownAt: instantColumn(),
  },
  (table) => [
    index()
      .on(table.ownerId, table.postedAt)
      .where(sql`${table.ownerId} is not null`),
    index().on(table.firstSeenAt),
    index().on(table.taggingVersion),
    index("jobs_open_posts_by_expiry")
      .on(table.expiresAt)
      .where(sql`${table.source} = 'app' and ${table.status} = 'open'`),
    check(
      "jobs_taken_down_is_closed",
      sql`${table.takenDownAt} is null or ${table.status} = 'closed'`,
    ),
    check(
      "jobs_owner_matches_source",
      sql`(${table.source} = 'external') = (${table.ownerId} is null)`,
    ),
  ],
)
export type JobRow = typeof jobs.$inferSelect
