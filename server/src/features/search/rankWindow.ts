import type { JobQuery } from "@sekka/contract"
import { hasSubject, stemWord } from "#language/index.ts"
import type { DataContext } from "#platform/context.ts"
import type { RankableJob } from "./ranking/rankableJob.ts"
import { createJobScorer, type JobScore, type SeekerPreferences } from "./ranking/scoreJob.ts"
import { fetchCandidates } from "./retrieval/fetchCandidates.ts"
import { planNewestReads, planRankedReads } from "./retrieval/planRetrieval.ts"
import { addFiltersToQuery, passesFilters, type StrictFilters } from "./strictFilters.ts"

export interface JobSearch {
  viewerId: string
  query: JobQuery
  preferences: SeekerPreferences
  filters?: StrictFilters
}

/** A job's sort key: score, time of posting in milliseconds, id. All descend. */
export type RankKey = [number, number, string]

export interface RankedJob extends JobScore {
  job: RankableJob
  key: RankKey
}

/** If none of a window's last candidates is a direct match, later windows will have none either. */
const TAIL_SIZE = 40

export const compareRankKeys = (first: RankKey, second: RankKey) =>
  second[0] - first[0] ||
  second[1] - first[1] ||
  Number(second[2] > first[2]) - Number(second[2] < first[2])

/**
 * Retrieves and ranks the window of candidates that starts at `offset`. A query that names neither
 * work nor keywords lists the newest jobs first.
 */
export const rankWindow = async (
  context: DataContext,
  search: JobSearch,
  asOf: Date,
  offset = 0,
) => {
  const { viewerId, preferences, filters = {} } = search
  const query = addFiltersToQuery(search.query, filters)
  const isRanked = hasSubject(query) || query.keywords.length > 0
  const planReads = isRanked ? planRankedReads : planNewestReads
  const { candidates, isFull } = await fetchCandidates(context, {
    viewerId,
    reads: planReads(query, {
      homeCity: preferences.homeCity,
      needsBudget: filters.minBudgetEgp !== undefined,
    }),
    textStems: hasSubject(query) ? [] : query.keywords.map(stemWord),
    postedUntil: asOf,
    offset,
  })

  const scoreJob = createJobScorer(query, preferences, asOf)
  const rankedJobs = candidates
    .filter((job) => passesFilters(job, filters))
    .map((job): RankedJob => {
      const { score, isDirectMatch } = scoreJob(job)
      const isOrderedByScore = isRanked || query.towns.length > 0
      return {
        job,
        score,
        isDirectMatch,
        key: [isOrderedByScore ? score : 0, job.postedAt.getTime(), job.id],
      }
    })
    .filter(({ score }) => score > 0)
    .sort((first, second) => compareRankKeys(first.key, second.key))
  const lightestCandidates = new Set(candidates.slice(-TAIL_SIZE))
  return {
    rankedJobs,
    hasMoreWindows: isFull && rankedJobs.length > 0,
    hasMoreDirectMatches:
      isFull &&
      rankedJobs.some(({ job, isDirectMatch }) => isDirectMatch && lightestCandidates.has(job)),
  }
}
