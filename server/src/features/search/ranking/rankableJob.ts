import { getTableColumns } from "drizzle-orm"
import { pick } from "es-toolkit"
import { jobs, type JobRow } from "#features/jobs/tables.ts"

/** The columns that ranking reads. They leave out the description, which is most of a row. */
export const RANKABLE_JOB_COLUMNS = pick(getTableColumns(jobs), [
  "id",
  "title",
  "company",
  "tags",
  "city",
  "otherCities",
  "townId",
  "remote",
  "eligibility",
  "level",
  "requiredYears",
  "jobTypes",
  "budgetMax",
  "currency",
  "payPeriod",
  "scamSigns",
  "postedAt",
])

export type RankableJob = Pick<JobRow, keyof typeof RANKABLE_JOB_COLUMNS> & {
  /** Whether text search found the query's keywords in the ad. */
  hasKeywordsInText?: boolean
}
