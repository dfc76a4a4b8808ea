import type { GovernorateId, JobQuery } from "@sekka/contract"
import { uniq } from "es-toolkit"
import { getJobBudgetEgp } from "#features/jobs/jobPay.ts"
import { listDefiningIds } from "#features/jobs/tagging/jobTags.ts"
import { isKindOf, isSkill } from "#language/index.ts"
import { isInCity } from "./ranking/placeFit.ts"
import type { RankableJob } from "./ranking/rankableJob.ts"

/** Conditions that every result meets. A typed query is looser: it admits related work. */
export interface StrictFilters {
  skill?: string
  city?: GovernorateId
  remote?: boolean
  minBudgetEgp?: number
}

/** Points retrieval and ranking at the filters. A filter wins over what the text says. */
export const addFiltersToQuery = (query: JobQuery, filters: StrictFilters): JobQuery => ({
  ...query,
  ...(filters.skill && { concepts: uniq([...query.concepts, filters.skill]) }),
  ...(filters.city && { cities: [filters.city], towns: [], excluded_cities: [] }),
  ...(filters.remote && { cities: [], towns: [] }),
  remote: filters.remote ?? query.remote,
})

/** A job has a skill that its ad mentions, but an occupation only if it is that occupation. */
const hasConcept = ({ tags }: RankableJob, conceptId: string) => {
  const ids = isSkill(conceptId) ? Object.keys(tags) : listDefiningIds(tags)
  return ids.some((id) => isKindOf(id, conceptId))
}

export const passesFilters = (job: RankableJob, filters: StrictFilters) => {
  const { skill, city, remote, minBudgetEgp } = filters
  return (
    (skill === undefined || hasConcept(job, skill)) &&
    (city === undefined || isInCity(job, city)) &&
    (remote === undefined || job.remote === remote) &&
    (minBudgetEgp === undefined || (getJobBudgetEgp(job) ?? 0) >= minBudgetEgp)
  )
}
