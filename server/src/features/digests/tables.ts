import type { JobQuery, LocalizedText } from "@sekka/contract"
import {
  boolean,
  date,
  index,
  jsonb,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { jobs } from "#features/jobs/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

const jobIdColumn = () =>
  uuid()
    .notNull()
    .references(() => jobs.id, { onDelete: "cascade" })

export const savedSearches = pgTable(
  "saved_searches",
  {
    id: idColumn(),
    userId: userIdColumn(),
    /** Equal for two queries that ask for the same thing in other words. */
    queryKey: text().notNull(),
    query: jsonb().$type<JobQuery>().notNull(),
    text: text(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [unique().on(table.userId, table.queryKey)],
)
export type SavedSearchRow = typeof savedSearches.$inferSelect

/** The order in which jobs became known to the digest. See jobArrivals.ts. */
export const jobArrivals = pgTable(
  "job_arrivals",
  { jobId: jobIdColumn().primaryKey(), registeredAt: instantColumn() },
  (table) => [index().on(table.registeredAt)],
)

export const digestLog = pgTable("digest_log", {
  userId: userIdColumn().primaryKey(),
  /** A date in Cairo. */
  lastSent: date().notNull(),
  /** Jobs registered at or after this instant are new to the user. */
  newSince: instantColumn().notNull(),
})

export const digests = pgTable(
  "digests",
  {
    id: idColumn(),
    userId: userIdColumn(),
    /** A date in Cairo. */
    sentOn: date().notNull(),
    /** Best match first. */
    jobIds: uuid().array().notNull(),
    /** Copies of the followed searches that matched, so that the digest outlives them. */
    queries: jsonb().$type<JobQuery[]>().notNull(),
    hasProfileMatch: boolean().notNull(),
  },
  (table) => [unique().on(table.userId, table.sentOn), index().on(table.sentOn)],
)
export type DigestRow = typeof digests.$inferSelect

/** Jobs marked "Not for me". */
export const hiddenJobs = pgTable(
  "hidden_jobs",
  {
    userId: userIdColumn(),
    jobId: jobIdColumn(),
    /** The job's traits when it was hidden. */
    traitIds: text().array().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.jobId] }), index().on(table.jobId)],
)

/** Occupations, employers and places that a user wants no more jobs of. */
export const mutedTraits = pgTable(
  "muted_traits",
  {
    userId: userIdColumn(),
    traitId: text().notNull(),
    label: jsonb().$type<LocalizedText>().notNull(),
    createdAt: instantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.traitId] })],
)
