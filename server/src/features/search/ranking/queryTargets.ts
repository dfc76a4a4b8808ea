import type { JobQuery } from "@sekka/contract"
import { getAffinities, getAncestorIds, getConcept, getTradeId } from "#language/index.ts"

/** One concept of a query, prepared for matching against tags. */
export interface QueryTarget {
  id: string
  /** How much of the request this concept is. The main subject has 1. */
  importance: number
  /** Whether a job that matches only this concept is an answer. */
  isSufficient: boolean
  affinities: ReadonlyMap<string, number>
}

const IMPORTANCE = { subject: 1, pastWork: 0.8, broader: 0.65, setting: 0.5, qualifier: 0.6 }

const isOccupation = (id: string) => getConcept(id)?.kind === "occupation"

/** Languages and general skills qualify a request; other skills can be the work itself. */
const canBeSubject = (id: string) => getTradeId(id) !== "general"

/** Picks the concepts that say what work to look for. A background counts until work is named. */
const listSubjectIds = ({ concepts, background }: JobQuery) => {
  const statedIds = concepts.some(isOccupation) ? concepts : [...concepts, ...background]
  const subjectIds = statedIds.filter(canBeSubject)
  return subjectIds.length > 0 ? subjectIds : statedIds
}

export const listQueryTargets = (query: JobQuery): QueryTarget[] => {
  const subjectIds = listSubjectIds(query)
  const broaderIds = subjectIds.flatMap(getAncestorIds)
  const hasRequestedSubject = subjectIds.some((id) => query.concepts.includes(id))
  const hasSpecificSubject = subjectIds.some((id) => getConcept(id)?.kind !== "trade")

  const getImportance = (id: string) => {
    if (!subjectIds.includes(id)) return IMPORTANCE.qualifier
    if (hasSpecificSubject && getConcept(id)?.kind === "trade") return IMPORTANCE.setting
    if (broaderIds.includes(id)) return IMPORTANCE.broader
    return hasRequestedSubject && query.background.includes(id)
      ? IMPORTANCE.pastWork
      : IMPORTANCE.subject
  }

  return [...query.concepts, ...query.background].map((id) => ({
    id,
    importance: getImportance(id),
    isSufficient: subjectIds.includes(id),
    affinities: getAffinities(id),
  }))
}
