import { sql } from "drizzle-orm"
import { boolean, index, integer, json, jsonb, pgTable, text, uuid } from "drizzle-orm/pg-core"
import { jobs } from "#features/jobs/tables.ts"
import { idColumn, instantColumn } from "#platform/database/columns.ts"
import type { Page } from "./formats/html.ts"
import type { VacancyTraits } from "./listings/vacancyTraits.ts"
import type { Posting } from "./postings/posting.ts"

export const jobSources = pgTable("job_sources", {
  id: idColumn(),
  name: text().notNull().unique(),
  url: text().notNull().unique(),
  isPaused: boolean().notNull().default(false),
  intervalMinutes: integer().notNull(),
  nextPollAt: instantColumn().notNull(),
  /** The site's Retry-After, which binds an operator's manual run too. */
  retryAt: instantColumn(),
  failureCount: integer().notNull().default(0),
  etag: text(),
  lastModified: text(),
  lastPolledAt: instantColumn(),
  lastResult: text(),
})
export type JobSourceRow = typeof jobSources.$inferSelect

/** One site's copy of a vacancy. A job merges its listings, and is open while any of them is. */
export const jobListings = pgTable(
  "job_listings",
  {
    key: text().primaryKey(),
    /** Null for a listing imported from a file. */
    sourceId: uuid().references(() => jobSources.id, { onDelete: "cascade" }),
    jobId: uuid()
      .notNull()
      .references(() => jobs.id, { onDelete: "cascade" }),
    /** False for the listing that created the job, whose text the job shows while it is open. */
    isDuplicate: boolean().notNull(),
    vacancyKey: text().notNull(),
    traits: jsonb().$type<VacancyTraits>().notNull(),
    posting: jsonb().$type<Posting>().notNull(),
    contentHash: text().notNull(),
    /** The date as the source wrote it. While it stays «منذ يومين», `postedAt` must not move. */
    postedText: text(),
    postedAt: instantColumn().notNull(),
    expiresAt: instantColumn().notNull(),
    isOpen: boolean().notNull(),
    /** Whether the source's last complete feed lacked it. */
    isMissing: boolean().notNull(),
  },
  (table) => [
    index().on(table.jobId),
    index().on(table.sourceId),
    index()
      .on(table.vacancyKey, table.postedAt)
      .where(sql`${table.isOpen}`),
    index()
      .on(table.expiresAt)
      .where(sql`${table.isOpen}`),
  ],
)
export type Listing = typeof jobListings.$inferSelect

export const fetchedPages = pgTable(
  "fetched_pages",
  {
    urlHash: text().primaryKey(),
    version: text().notNull(),
    // Unlike jsonb, json accepts the escaped NUL that a page can contain.
    page: json().$type<Page>().notNull(),
    fetchedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.fetchedAt)],
)
