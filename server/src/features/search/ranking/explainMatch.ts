import type { JobQuery, Language, LocalizedText } from "@sekka/contract"
import { compact, uniq, upperFirst } from "es-toolkit"
import { getMonthlyPayEgp } from "#features/jobs/jobPay.ts"
import { listMentionedIds, listOccupationIds } from "#features/jobs/tagging/jobTags.ts"
import { formatSkillName } from "#features/plans/writing/skillNames.ts"
import { getConcept, getNearbyTownIds, getTown, isKindOf, isSkill } from "#language/index.ts"
import { reasons } from "../messages.ts"
import { isInCity } from "./placeFit.ts"
import type { RankableJob } from "./rankableJob.ts"
import type { SeekerPreferences } from "./scoreJob.ts"

const MAX_CLAUSES = 2
const MAX_NAMED_SKILLS = 2

const listNames = (ids: string[]) => compact(ids.map(formatSkillName))

/** Says so when the job is only related to the work asked for. */
const describeRelation = (job: RankableJob, query: JobQuery) => {
  const askedIds = query.concepts.filter((id) => !isSkill(id))
  const occupationIds = listOccupationIds(job.tags)
  const isAsked = occupationIds.some((id) => askedIds.some((askedId) => isKindOf(id, askedId)))
  const [askedName] = listNames(askedIds)
  return askedName && !isAsked ? reasons.relatedTo(askedName) : null
}

const describeExperience = (job: RankableJob, query: JobQuery) => {
  if (query.level === "entry" && job.level === "entry") {
    return job.requiredYears === 0 ? reasons.takesBeginners : reasons.isEntryLevel
  }
  const { requiredYears } = job
  if (!requiredYears || query.experience_years === null) return null
  return requiredYears <= query.experience_years ? reasons.hasYears(requiredYears) : null
}

const describeSkills = (job: RankableJob, query: JobQuery, ownSkillIds: string[]) => {
  const isAskedByJob = (id: string) => isSkill(id) && id in job.tags
  const ownIds = uniq([...query.background, ...ownSkillIds]).filter(isAskedByJob)
  if (ownIds.length > MAX_NAMED_SKILLS) return reasons.matchesSkills(ownIds.length)
  if (ownIds.length > 0) return reasons.asksForOwnSkills(listNames(ownIds))
  const soughtIds = query.concepts.filter(isAskedByJob).slice(0, MAX_NAMED_SKILLS)
  return soughtIds.length > 0 ? reasons.asksFor(listNames(soughtIds)) : null
}

const describePay = (job: RankableJob, { min_pay: minPay }: JobQuery) =>
  minPay !== null && (getMonthlyPayEgp(job) ?? 0) >= minPay ? reasons.paysEnough : null

const describeCommute = (job: RankableJob, { towns }: JobQuery) => {
  if (job.townId === null || towns.includes(job.townId)) return null
  const nearbyIds = getNearbyTownIds(job.townId)
  const town = getTown(towns.find((townId) => nearbyIds.includes(townId)) ?? "")
  return town ? reasons.isNear(town.name) : null
}

/** Facts about the job that help anyone choose, for when little is known of the person. */
const listGeneralClauses = (job: RankableJob, hasSkillClause: boolean) => {
  const toolIds = listMentionedIds(job.tags)
    .filter((id) => isSkill(id) && getConcept(id)?.skillType !== "soft" && id !== "arabic")
    .slice(0, MAX_NAMED_SKILLS)
  return [
    job.requiredYears === 0 && reasons.takesBeginners,
    !hasSkillClause && toolIds.length > 0 && reasons.asksFor(listNames(toolIds)),
  ]
}

/** Returns one sentence on why a job was offered, made only of what is stored about it. */
export const explainMatch = (
  job: RankableJob,
  query: JobQuery,
  { homeCity, skillIds }: SeekerPreferences,
  language: Language,
) => {
  const namesPlace = query.cities.length > 0 || query.towns.length > 0
  const skillClause = describeSkills(job, query, skillIds)
  const clauses: LocalizedText[] = compact([
    describeRelation(job, query),
    describeExperience(job, query),
    skillClause,
    describePay(job, query),
    describeCommute(job, query),
    ...listGeneralClauses(job, skillClause !== null),
    !job.remote && homeCity && isInCity(job, homeCity) && !namesPlace && reasons.isInHomeCity,
  ])
  const [first, second] = uniq(clauses).slice(0, MAX_CLAUSES)
  if (!first) return null
  return upperFirst((second ? reasons.both(first, second) : first)[language])
}
