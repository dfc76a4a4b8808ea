import type { JobQuery } from "@sekka/contract"
import { getAffinities, getAncestorIds, getConcept } from "#language/index.ts"

/** One concept of a query, prepared for matching against tags. */
export interface QueryTarget {
  id: string
  /** How much of the request this concept is, from 0 to 1. */
  importance: number
  /** Whether a job that matches only this concept is an answer. */
  isSufficient: boolean
  affinities: ReadonlyMap<string, number>
}

const IMPORTANCE = { primary: 1, broader: 0.7, supporting: 0.6 }

const isWork = (id: string) => getConcept(id)?.kind !== "skill"

/** Languages and general skills qualify a request; other skills can be the work itself. */
const isGeneralSkill = (id: string) => getConcept(id)?.tradeId === "general"

/** Picks the concepts that say what work to look for. */
const listSubjectIds = ({ concepts, background }: JobQuery) => {
  const choices = [concepts, background].map((ids) => ids.filter((id) => !isGeneralSkill(id)))
  return choices.find((ids) => ids.length > 0) ?? [...concepts, ...background]
}

export const listQueryTargets = (query: JobQuery): QueryTarget[] => {
  const subjectIds = listSubjectIds(query)
  const broaderIds = subjectIds.filter(isWork).flatMap(getAncestorIds)
  return [...query.concepts, ...query.background].map((id) => {
    const isSufficient = subjectIds.includes(id)
    const subjectImportance = broaderIds.includes(id) ? IMPORTANCE.broader : IMPORTANCE.primary
    const importance = isSufficient ? subjectImportance : IMPORTANCE.supporting
    return { id, importance, isSufficient, affinities: getAffinities(id) }
  })
}
