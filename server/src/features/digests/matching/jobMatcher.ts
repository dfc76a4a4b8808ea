import { createJobQuery, type GovernorateId, type JobQuery } from "@sekka/contract"
import { memoize, uniq } from "es-toolkit"
import { createJobScorer } from "#features/search/ranking/scoreJob.ts"
import { getTradeId } from "#language/index.ts"
import { createJobIndex } from "./jobIndex.ts"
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

/** A profile asks for each of its skills, in the person's governorate or remote. */
export const createSkillQuery = (skillId: string, homeCity: GovernorateId | null) =>
  createJobQuery({ concepts: [skillId], ...(homeCity && { cities: [homeCity], remote: true }) })

/** A designer who lists English is not asking for call centre jobs. */
export const listWorkSkillIds = (skillIds: string[]) => {
  const specificIds = skillIds.filter((id) => getTradeId(id) !== "general")
  return specificIds.length > 0 ? specificIds : skillIds
}

/**
 * Returns a function that gives one list of matches for each search and skill of a recipient. Many
 * people share a search or a skill, so each distinct one is scored once per run.
 */
export const createJobMatcher = (newJobs: NewJob[], now: Date) => {
  const jobIndex = createJobIndex(newJobs)
  const registrationTimes = uniq(newJobs.map((job) => job.registeredAtMs)).sort(
    (first, second) => first - second,
  )

  // The coach also shows related work, but only a direct match is worth a notification.
  const listDirectMatches = (candidates: NewJob[], query: JobQuery, scope: MatchScope) => {
    const jobsInPlace = jobIndex.getJobsInPlace(query)
    const eligibleJobs = candidates.filter(
      (job) => job.registeredAtMs >= scope.newSinceMs && jobsInPlace.has(job),
    )
    if (eligibleJobs.length === 0) return []

    const scoreJob = createJobScorer(query, { homeCity: scope.homeCity, skillIds: [] }, now)
    const matches: JobMatch[] = []
    for (const job of eligibleJobs) {
      const { score, isDirectMatch } = scoreJob(job)
      if (isDirectMatch) matches.push({ job, score, query })
    }
    return matches
  }

  const matchSearch = memoize(
    ([query, scope]: [JobQuery, MatchScope]) =>
      listDirectMatches(jobIndex.listCandidates(query), query, scope),
    { getCacheKey: (request) => JSON.stringify(request) },
  )

  const matchSkill = memoize(
    ([skillId, scope]: [string, MatchScope]) => {
      const query = createSkillQuery(skillId, scope.homeCity)
      const matches = listDirectMatches(jobIndex.listJobsInField(skillId), query, scope)
      return matches.map(({ job, score }): JobMatch => ({ job, score, query: null }))
    },
    { getCacheKey: (request) => JSON.stringify(request) },
  )

  return ({ queries, skillIds, homeCity, newSince }: Recipient) => {
    // Rounding up to a registration time selects the same jobs, and lets recipients share results.
    const newSinceMs = registrationTimes.find((time) => time >= newSince.getTime())
    if (newSinceMs === undefined) return []
    const scope = { homeCity, newSinceMs }
    return [
      ...queries.map((query) => matchSearch([query, scope])),
      ...listWorkSkillIds(skillIds).map((skillId) => matchSkill([skillId, scope])),
    ]
  }
}
