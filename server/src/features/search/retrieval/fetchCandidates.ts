import { eq, sql, type SQL } from "drizzle-orm"
import { jobs } from "#features/jobs/tables.ts"
import { isJobVisibleTo } from "#features/jobs/visibleJobs.ts"
import type { DataContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { RANKABLE_JOB_COLUMNS } from "../ranking/rankableJob.ts"
import { jobDocuments, jobPostings } from "../tables.ts"
import type { PostingRead } from "./planRetrieval.ts"

export interface CandidateRequest {
  viewerId: string
  reads: PostingRead[]
  /** Stems that text search must all find in an ad. Empty skips text search. */
  textStems: string[]
  /** Jobs posted later are left out, so that the pages of one search agree. */
  postedUntil: Date
  offset: number
}

/** How many of the heaviest candidates are ranked together. */
export const WINDOW_SIZE = 200

const TEXT_MATCH_WEIGHT = 50

const postedUntil = sql`${sql.placeholder("postedUntil")}::timestamptz`
const offset = sql`${sql.placeholder("offset")}::int`

const selectPostings = (condition: SQL) => sql`(
  select job_id, posted_at from ${jobPostings} posting
  where ${condition} and posting.term = read.term and posting.posted_at <= ${postedUntil}
    and (read.facets = 0 or posting.facets & read.facets <> 0)
  order by posted_at desc, job_id desc
  limit read."rowLimit" + ${offset})`

const candidates = sql`(
  select job_id, posted_at, sum(weight) as weight, bool_or(is_text_match) as is_text_match
  from (
    select job_id, posted_at, read.weight, false as is_text_match
    from json_to_recordset(${sql.placeholder("reads")}::json)
      as read(term text, area text, facets smallint, weight real, "rowLimit" int)
    cross join lateral (
      ${selectPostings(sql`read.area is null and posting.is_first_area`)}
      union all
      ${selectPostings(sql`posting.area = read.area`)}) postings
    union all (
      select job_id, posted_at, ${sql.raw(String(TEXT_MATCH_WEIGHT))}, true from ${jobDocuments}
      where cardinality(${sql.placeholder("textStems")}::text[]) > 0
        and stems @> ${sql.placeholder("textStems")}::text[] and posted_at <= ${postedUntil}
      order by posted_at desc limit ${sql.raw(String(WINDOW_SIZE))} + ${offset})
  ) hits
  group by job_id, posted_at
  order by weight desc, posted_at desc, job_id desc
  limit ${sql.raw(String(WINDOW_SIZE))} offset ${offset}) candidate`

const getCandidatesQuery = definePreparedQuery((db) =>
  db
    .select({
      ...RANKABLE_JOB_COLUMNS,
      hasKeywordsInText: sql<boolean>`candidate.is_text_match`,
      isVisible: isJobVisibleTo(sql.placeholder("viewerId")),
    })
    .from(candidates)
    .innerJoin(jobs, eq(jobs.id, sql`candidate.job_id`))
    .orderBy(sql`candidate.weight desc, candidate.posted_at desc`)
    // Unnamed, so that PostgreSQL plans each text search for how common its words are.
    .prepare(""),
)

/** Reads one window of candidates: the jobs that the most and heaviest reads agree on, heaviest first. */
export const fetchCandidates = async ({ db }: DataContext, request: CandidateRequest) => {
  const rows = await getCandidatesQuery(db).execute({
    ...request,
    reads: JSON.stringify(request.reads),
  })
  return { candidates: rows.filter((row) => row.isVisible), isFull: rows.length === WINDOW_SIZE }
}
