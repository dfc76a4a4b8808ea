import { createJobQuery, type GovernorateId, type JobQuery } from "@sekka/contract"
import { memoize, uniq } from "es-toolkit"
import { createJobScorer } from "#features/search/ranking/scoreJob.ts"
import { createJobIndex, listSubjectIds } from "./jobIndex.ts"
import type { NewJob } from "./newJobs.ts"
import type { Recipient } from "./recipients.ts"

export interface JobMatch {
  job: NewJob
  score: number
  /** The followed search that matched, or null for a skill on the profile. */
  query: JobQuery | null
}

/** Everything about a recipient that the coach's score depends on, besides the query. */
interface MatchScope {
  homeCity: GovernorateId | null
  newSinceMs: number
}

/** A profile asks for its skills, in the person's governorate or remote. */
export const createProfileQuery = (skillIds: string[], homeCity: GovernorateId | null) =>
  createJobQuery({ concepts: skillIds, ...(homeCity && { cities: [homeCity], remote: true }) })

/**
 * Returns a function that lists a recipient's matches, once for each search or skill that finds them.
 * Many people share a search or a skill, so each distinct one is scored once per run.
 */
export const createJobMatcher = (newJobs: NewJob[], now: Date) => {
  const { listConceptJobs, listQueryJobs } = createJobIndex(newJobs, now)
  const registrationTimes = uniq(newJobs.map((job) => job.registeredAtMs)).sort(
    (first, second) => first - second,
  )

  const scoreJobs = (
    candidates: NewJob[],
    query: JobQuery,
    { homeCity, newSinceMs }: MatchScope,
  ) => {
    const scoreJob = createJobScorer(query, { homeCity, skillIds: [] }, now)
    return candidates
      .filter((job) => job.registeredAtMs >= newSinceMs)
      .map((job) => ({ job, score: scoreJob(job).score }))
      .filter(({ score }) => score > 0)
  }

  const matchSearch = memoize(
    ([query, scope]: [JobQuery, MatchScope]): JobMatch[] =>
      scoreJobs(listQueryJobs(query), query, scope).map(({ job, score }) => ({
        job,
        score,
        query,
      })),
    { getCacheKey: (request) => JSON.stringify(request) },
  )

  const matchSkill = memoize(
    ([skillId, scope]: [string, MatchScope]): JobMatch[] =>
      scoreJobs(listConceptJobs(skillId), createProfileQuery([skillId], scope.homeCity), scope).map(
        ({ job, score }) => ({ job, score, query: null }),
      ),
    { getCacheKey: (request) => JSON.stringify(request) },
  )

  return ({ queries, skillIds, homeCity, newSince }: Recipient) => {
    // Rounding up to a registration time selects the same jobs, and lets recipients share results.
    const newSinceMs = registrationTimes.find((time) => time >= newSince.getTime())
    if (newSinceMs === undefined) return []
    const scope = { homeCity, newSinceMs }
    const workSkillIds = listSubjectIds(createProfileQuery(skillIds, homeCity))
    return [
      ...queries.map((query) => matchSearch([query, scope])),
      ...workSkillIds.map((skillId) => matchSkill([skillId, scope])),
    ]
  }
}
