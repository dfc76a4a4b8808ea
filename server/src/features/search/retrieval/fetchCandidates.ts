import { eq, sql, type SQL } from "drizzle-orm"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import type { DataContext } from "#platform/context.ts"
import type { Database } from "#platform/database/connection.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import type { RankableJob } from "../ranking/rankableJob.ts"
import { jobDocuments, jobPostings, jobSummaries } from "../tables.ts"
import { MAIN_ROW_LIMIT, type PostingRead } from "./planRetrieval.ts"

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

const toLiteral = (value: number) => sql.raw(String(value))

const postedUntil = sql`${sql.placeholder("postedUntil")}::timestamptz`
const offset = sql`${sql.placeholder("offset")}::int`

const selectPostings = (condition: SQL) => sql`(
  select job_id, posted_at from ${jobPostings} posting
  where ${condition} and posting.term = read.term and posting.posted_at <= ${postedUntil}
    and (read.facets = 0 or posting.facets & read.facets <> 0)
  order by posted_at desc, job_id desc
  limit read."rowLimit" + ${offset})`

const selectPostingHits = (readCondition: SQL) => sql`
  select job_id, posted_at, read.weight, read.purpose
  from read cross join lateral (
    ${selectPostings(sql`read.area is null and posting.is_first_area`)}
    union all
    ${selectPostings(sql`posting.area = read.area`)}) postings
  where ${readCondition}`

const textHits = sql`union all (
  select job_id, posted_at, ${toLiteral(TEXT_MATCH_WEIGHT)}, 'text' from ${jobDocuments}
  where stems @> ${sql.placeholder("textStems")}::text[] and posted_at <= ${postedUntil}
  order by posted_at desc limit ${toLiteral(WINDOW_SIZE)} + ${offset})`

const isSubjectScarce = sql`
  (select count(*) from main_hit where purpose = 'subject') < ${toLiteral(MAIN_ROW_LIMIT)}`

const selectCandidates = (extraHits: SQL) => sql`(
  with read as (
    select * from json_to_recordset(${sql.placeholder("reads")}::json)
      as read(term text, area text, facets smallint, weight real, "rowLimit" int, purpose text)),
  main_hit as (${selectPostingHits(sql`read.purpose <> 'fallback'`)})
  select job_id, posted_at, sum(weight) as weight, bool_or(purpose = 'text') as is_text_match
  from (
    table main_hit
    union all ${selectPostingHits(sql`read.purpose = 'fallback' and ${isSubjectScarce}`)}
    ${extraHits}) hit
  group by job_id, posted_at
  order by weight desc, posted_at desc, job_id desc
  limit ${toLiteral(WINDOW_SIZE)} offset ${offset}) candidate`

const selectSummaries = (db: Database, extraHits = sql.empty()) =>
  db
    .select({
      summary: jobSummaries.summary,
      hasKeywordsInText: sql<boolean>`candidate.is_text_match`,
      isVisible: sql<boolean>`${jobSummaries.hirerId} is null
        or ${isUserVisibleTo(sql.placeholder("viewerId"), jobSummaries.hirerId)}`,
    })
    .from(selectCandidates(extraHits))
    .innerJoin(jobSummaries, eq(jobSummaries.jobId, sql`candidate.job_id`))
    .orderBy(sql`candidate.weight desc, candidate.posted_at desc`)

const getPostingsQuery = definePreparedQuery((db) => selectSummaries(db).prepare("job_candidates"))

// Unnamed, so that PostgreSQL plans each text search for how common its words are.
const getTextQuery = definePreparedQuery((db) => selectSummaries(db, textHits).prepare(""))

/** Reads one window of candidates: the jobs that the most and heaviest reads agree on, heaviest first. */
export const fetchCandidates = async ({ db }: DataContext, request: CandidateRequest) => {
  const query = request.textStems.length > 0 ? getTextQuery(db) : getPostingsQuery(db)
  const rows = await query.execute({ ...request, reads: JSON.stringify(request.reads) })
  const candidates = rows
    .filter((row) => row.isVisible)
    .map(({ summary, hasKeywordsInText }): RankableJob =>
      Object.assign(summary, { postedAt: new Date(summary.postedAt), hasKeywordsInText }),
    )
  return { candidates, isFull: rows.length === WINDOW_SIZE }
}
