import type { GovernorateId, JobQuery } from "@sekka/contract"
import { millisecondsInDay } from "date-fns/constants"
import { createLanguageFit } from "./languageFit.ts"
import { getPlaceFit } from "./placeFit.ts"
import type { RankableJob } from "./rankableJob.ts"
import { createRelevanceScorer, NO_MATCH, type JobScore } from "./relevance.ts"
import {
  getExclusionFit,
  getJobTypeFit,
  getLevelFit,
  getPayFit,
  getSoughtLevel,
} from "./termsFit.ts"

/** What is known of the person, apart from the query. It orders results and never removes any. */
export interface SeekerPreferences {
  homeCity: GovernorateId | null
  skillIds: string[]
}

export type { JobScore }

/** Related work that also misses the place or the level is not worth showing. */
const MIN_RELATED_SCORE = 0.26
const ELIGIBILITY_FIT = { eligible: 1, unclear: 0.7, ineligible: 0 }
const SCAM_SIGN_FIT = 0.5
const BONUS_PER_OWN_SKILL = 0.02
const MAX_OWN_SKILLS = 4
const MAX_AGE_PENALTY = 0.15
const AGE_PENALTY_HALF_LIFE_DAYS = 21

const getFreshness = (job: RankableJob, now: Date) => {
  const ageDays = Math.max(
    0,
    Math.floor((now.getTime() - job.postedAt.getTime()) / millisecondsInDay),
  )
  return 1 - MAX_AGE_PENALTY * (1 - 0.5 ** (ageDays / AGE_PENALTY_HALF_LIFE_DAYS))
}

const getOwnSkillsBonus = (job: RankableJob, skillIds: string[]) => {
  const sharedCount = skillIds.filter((id) => id in job.tags).length
  return 1 + BONUS_PER_OWN_SKILL * Math.min(sharedCount, MAX_OWN_SKILLS)
}

/** Prepares a query once and returns a pure function that scores any job against it. */
export const createJobScorer = (query: JobQuery, preferences: SeekerPreferences, now: Date) => {
  const getRelevance = createRelevanceScorer(query)
  const getLanguageFit = createLanguageFit(
    [...query.concepts, ...query.background],
    preferences.skillIds,
  )
  const soughtLevel = getSoughtLevel(query)

  return (job: RankableJob): JobScore => {
    const fit =
      ELIGIBILITY_FIT[job.eligibility] *
      getPlaceFit(job, query, preferences.homeCity) *
      getLevelFit(job, soughtLevel) *
      getLanguageFit(job) *
      getJobTypeFit(job, query) *
      getPayFit(job, query) *
      getExclusionFit(job, query)
    if (fit === 0) return NO_MATCH

    const { score: relevance, isDirectMatch } = getRelevance(job)
    if (!isDirectMatch && relevance * fit < MIN_RELATED_SCORE) return NO_MATCH

    const appeal =
      getFreshness(job, now) *
      getOwnSkillsBonus(job, preferences.skillIds) *
      (job.scamSigns.length > 0 ? SCAM_SIGN_FIT : 1)
    return { score: relevance * fit * appeal, isDirectMatch }
  }
}
