import { inArray, sql } from "drizzle-orm"
import { compact, uniq } from "es-toolkit"
import { getJobBudgetEgp, getMonthlyPayEgp } from "#features/jobs/jobPay.ts"
import type { JobRow } from "#features/jobs/tables.ts"
import { listDefiningIds, listMentionedIds } from "#features/jobs/tagging/jobTags.ts"
import { getAncestorIds, getConcept, isConceptStem, listContentStems } from "#language/index.ts"
import type { DataContext } from "#platform/context.ts"
import { listHeadingStems, summarizeJob } from "../ranking/rankableJob.ts"
import { jobDocuments, jobPostings, jobSummaries } from "../tables.ts"
import { AREAS, combineFacets, TERMS } from "./postingKeys.ts"

const MAX_MENTION_TERMS = 16

const isSearchable = (job: JobRow) =>
  job.status === "open" && job.source !== "pasted" && job.eligibility !== "ineligible"

const listAreas = (job: JobRow) => {
  const areas = compact([job.city, ...job.otherCities, job.remote && AREAS.remote])
  return areas.length > 0 ? uniq(areas) : [AREAS.unknown]
}

const getFacets = (job: JobRow) =>
  combineFacets(
    compact([
      ...job.jobTypes,
      job.level,
      getJobBudgetEgp(job) !== null && "hasBudget",
      getMonthlyPayEgp(job) !== null && "hasSalary",
    ]),
  )

const addAncestorIds = (id: string) => [id, ...getAncestorIds(id)]

const listPostings = (job: JobRow) => {
  const areas = listAreas(job)
  const facets = getFacets(job)
  const createPostings = (terms: string[], termAreas: string[]) =>
    uniq(terms).flatMap((term) =>
      termAreas.map((area, index) => ({
        posted_at: job.postedAt,
        job_id: job.id,
        facets,
        is_first_area: index === 0,
        term,
        area,
      })),
    )

  const definingTerms = listDefiningIds(job.tags).flatMap(addAncestorIds).map(TERMS.definedBy)
  const mentionTerms = listMentionedIds(job.tags)
    .filter((id) => getConcept(id)?.skillType !== "soft")
    .slice(0, MAX_MENTION_TERMS)
    .map(TERMS.mentions)
  const wordTerms = listHeadingStems(job)
    .filter((stem) => !isConceptStem(stem))
    .map(TERMS.headedBy)
  const townAreas = job.townId ? [AREAS.town(job.townId)] : []
  return [
    ...createPostings([TERMS.everyJob, ...definingTerms], [...areas, ...townAreas]),
    ...createPostings([...mentionTerms, ...wordTerms], areas),
  ]
}

const toSummaryRow = (job: JobRow) => ({
  jobId: job.id,
  hirerId: job.ownerId,
  summary: summarizeJob(job),
})

const toDocument = (job: JobRow) => ({
  jobId: job.id,
  postedAt: job.postedAt,
  stems: listContentStems(
    [job.title, job.company, job.description, ...job.listedSkills].join("\n"),
  ),
})

export const removeFromIndex = async ({ db }: DataContext, jobIds: string[]) => {
  for (const table of [jobPostings, jobSummaries, jobDocuments]) {
    await db.delete(table).where(inArray(table.jobId, jobIds))
  }
}

/** Makes the search index agree with `rows`. Call it in the transaction that wrote them. */
export const indexJobs = async (context: DataContext, rows: JobRow[]) => {
  await removeFromIndex(
    context,
    rows.map((row) => row.id),
  )
  const searchableJobs = rows.filter(isSearchable)
  if (searchableJobs.length === 0) return
  // One JSON parameter, because a batch has more values than a statement may have parameters.
  const postings = JSON.stringify(searchableJobs.flatMap(listPostings))
  await context.db.execute(
    sql`insert into ${jobPostings} select * from json_populate_recordset(null::${jobPostings}, ${postings})`,
  )
  await context.db.insert(jobSummaries).values(searchableJobs.map(toSummaryRow))
  await context.db.insert(jobDocuments).values(searchableJobs.map(toDocument))
}
