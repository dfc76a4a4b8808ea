import { getTableColumns } from "drizzle-orm"
import { pick } from "es-toolkit"
import { jobs, type JobRow } from "#features/jobs/tables.ts"
import { listContentStems } from "#language/index.ts"

const RANKABLE_FIELDS = [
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
] as const

/** The columns that ranking reads. They leave out the description, which is most of a row. */
export const RANKABLE_JOB_COLUMNS = pick(getTableColumns(jobs), RANKABLE_FIELDS)

export type RankableJob = Pick<JobRow, keyof typeof RANKABLE_JOB_COLUMNS> & {
  /** The result of `listHeadingStems`, if it was stored. */
  headingStems?: string[]
  /** Whether text search found the query's keywords in the ad. */
  hasKeywordsInText?: boolean
}

/** A RankableJob as JSON, with `postedAt` in milliseconds. */
export type JobSummary = Omit<RankableJob, "postedAt"> & { postedAt: number }

export const listHeadingStems = ({ title, company }: RankableJob) =>
  listContentStems(`${title}\n${company ?? ""}`)

export const summarizeJob = (job: JobRow): JobSummary => ({
  ...pick(job, RANKABLE_FIELDS),
  postedAt: job.postedAt.getTime(),
  headingStems: listHeadingStems(job),
})
