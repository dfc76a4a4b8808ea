import type { JobQuery } from "@sekka/contract"
import {
  getAffinities,
  getAncestorIds,
  getConcept,
  getOccupationIdsUsingSkill,
  getSkillTypicality,
  getTradeId,
  isOccupation,
  isSkill,
  type VocabularyEntry,
  VOCABULARY,
} from "#language/index.ts"

/** One concept of a query, prepared for matching against tags. */
export interface QueryTarget {
  id: string
  /** How much of the request this concept is. The main subject has 1. */
  importance: number
  /** Whether a job that matches only this concept is an answer. */
  isSufficient: boolean
  isSkill: boolean
  affinities: ReadonlyMap<string, number>
}

const IMPORTANCE = { subject: 1, secondary: 0.8, broader: 0.6, setting: 0.5, qualifier: 0.7 }

const isTrade = (id: string) => getConcept(id)?.kind === "trade"

/** Returns what a concept narrows: "Flutter" narrows "developer" just as "mobile developer" does. */
const findBroaderIds = ({ id }: VocabularyEntry) => {
  const ownOccupationIds = getOccupationIdsUsingSkill(id).filter(
    (occupationId) => getSkillTypicality(id, occupationId) === 1,
  )
  const ancestorIds = [id, ...ownOccupationIds].flatMap(getAncestorIds)
  const broaderIds = ancestorIds.filter((ancestorId) => !ownOccupationIds.includes(ancestorId))
  // "Mobile app" is as broad as the "mobile developer" whose main service it is.
  const serviceIds = broaderIds
    .flatMap((broaderId) => getConcept(broaderId)?.skillIds[0] ?? [])
    .filter((skillId) => skillId !== id && getConcept(skillId)?.skillType === "service")
  return [...broaderIds, ...serviceIds]
}

const BROADER_IDS = new Map(VOCABULARY.map((entry) => [entry.id, findBroaderIds(entry)]))

const listBroaderIds = (id: string) => BROADER_IDS.get(id) ?? []

/** Picks the concepts that say what work to look for. The others only qualify it. */
const listSubjectIds = ({ concepts, background }: JobQuery) => {
  const namesOccupation = concepts.some(isOccupation)
  const isQualifier = (id: string) => {
    if (getTradeId(id) === "general") return true
    const isMeans = ["tool", "certificate"].includes(getConcept(id)?.skillType ?? "")
    return (
      namesOccupation && isMeans && !listBroaderIds(id).some((other) => concepts.includes(other))
    )
  }
  const statedIds = namesOccupation ? concepts : [...concepts, ...background]
  const subjectIds = statedIds.filter((id) => !isQualifier(id))
  return subjectIds.length > 0 ? subjectIds : statedIds
}

export const listQueryTargets = (query: JobQuery): QueryTarget[] => {
  const subjectIds = listSubjectIds(query)
  const broaderIds = subjectIds.flatMap(listBroaderIds)
  const mainIds = subjectIds.filter((id) => query.concepts.includes(id) && !broaderIds.includes(id))

  const getImportance = (id: string) => {
    if (!subjectIds.includes(id)) return IMPORTANCE.qualifier
    if (isTrade(id) && !subjectIds.every(isTrade)) return IMPORTANCE.setting
    if (broaderIds.includes(id)) return IMPORTANCE.broader
    const isSecondary = mainIds.includes(id)
      ? isSkill(id) && mainIds.some(isOccupation)
      : mainIds.length > 0
    return isSecondary ? IMPORTANCE.secondary : IMPORTANCE.subject
  }

  return [...query.concepts, ...query.background].map((id) => ({
    id,
    importance: getImportance(id),
    isSufficient: subjectIds.includes(id),
    isSkill: isSkill(id),
    affinities: getAffinities(id),
  }))
}
