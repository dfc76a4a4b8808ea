import { sql } from "drizzle-orm"
import {
  boolean,
  customType,
  index,
  json,
  pgTable,
  smallint,
  text,
  uuid,
} from "drizzle-orm/pg-core"
import { jobs } from "#features/jobs/tables.ts"
import { instantColumn } from "#platform/database/columns.ts"
import type { JobSummary } from "./ranking/rankableJob.ts"

/** Compared byte by byte, which is several times quicker than by the rules of a locale. */
const keyColumn = customType<{ data: string }>({ dataType: () => 'text collate "C"' })

/**
 * The posting lists of open jobs: one row for each term and area of a job. A search reads only the
 * newest rows of each list, from the index alone, so its cost does not grow with the table.
 * `jobId` has no foreign key, because checking one for every row would double the time of an import.
 */
export const jobPostings = pgTable(
  "job_postings",
  {
    postedAt: instantColumn().notNull(),
    jobId: uuid().notNull(),
    /** A bit set of FACETS. */
    facets: smallint().notNull(),
    /** True for one area of each job, so that a search of all areas reads the job once. */
    isFirstArea: boolean().notNull(),
    term: keyColumn().notNull(),
    area: keyColumn().notNull(),
  },
  (table) => [
    index("job_postings_by_area").on(
      table.term,
      table.area,
      table.postedAt,
      table.jobId,
      table.facets,
    ),
    index("job_postings_anywhere")
      .on(table.term, table.postedAt, table.jobId, table.facets)
      .where(sql`${table.isFirstArea}`),
    index().on(table.jobId),
  ],
)

/** What ranking reads of each open job, as one value: decoding it by column costs far more. */
export const jobSummaries = pgTable("job_summaries", {
  jobId: uuid()
    .primaryKey()
    .references(() => jobs.id, { onDelete: "cascade" }),
  hirerId: uuid(),
  summary: json().$type<JobSummary>().notNull(),
})

/** Every word of the newest open jobs, for searches by words that the vocabulary does not know. */
export const jobDocuments = pgTable(
  "job_documents",
  {
    jobId: uuid()
      .primaryKey()
      .references(() => jobs.id, { onDelete: "cascade" }),
    postedAt: instantColumn().notNull(),
    stems: text().array().notNull(),
  },
  (table) => [index().using("gin", table.stems), index().on(table.postedAt)],
)
