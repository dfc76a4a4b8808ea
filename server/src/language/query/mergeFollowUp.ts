import type { JobQuery } from "@sekka/contract"
import { compact, difference } from "es-toolkit"
import { getConcept, isSkill } from "../vocabulary/vocabulary.ts"
import { isAlternativeWord, toParallelOccupation } from "./alternatives.ts"
import { buildJobQuery, hasSubject, normalizeJobQuery } from "./parseJobQuery.ts"
import { readTerms } from "./readTerms.ts"

type Location = Pick<JobQuery, "cities" | "towns" | "remote">

const ANYWHERE: Location = { cities: [], towns: [], remote: null }

const mergeLocation = (previous: Location, next: Location, isAddition: boolean): Location => {
  const hasLocation = next.cities.length > 0 || next.towns.length > 0 || next.remote === true
  const kept = isAddition || !hasLocation ? previous : ANYWHERE
  return {
    cities: [...kept.cities, ...next.cities],
    towns: [...kept.towns, ...next.towns],
    remote: next.remote ?? kept.remote,
  }
}

const listAlternativeIds = (previous: JobQuery, next: JobQuery) =>
  compact(next.concepts.map(getConcept)).map(
    (entry) => toParallelOccupation(entry, getConcept(previous.concepts[0] ?? "")).id,
  )

/**
 * Applies a follow-up to an earlier query. A new place or occupation replaces the earlier one
 * («في اسكندرية بس»), unless the text adds to it ("or remote too"); a skill narrows the search.
 */
export const mergeFollowUp = (previous: JobQuery, text: string): JobQuery => {
  const terms = readTerms(text)
  const next = buildJobQuery(text, terms)
  const isAddition = terms[0]?.type === "conjunction" || terms.some(({ type }) => type === "also")
  const isAnywhere = terms.some(({ type }) => type === "anywhere")
  const changesWork = !isAddition && next.concepts.some((id) => !isSkill(id))
  const replacesTypes = !isAddition && next.job_types.length > 0
  const levelSource = next.level === null ? previous : next
  const addedIds = isAlternativeWord(terms[0]) ? listAlternativeIds(previous, next) : next.concepts
  const replacesKeywords =
    hasSubject(next) || next.keywords.length > 0 || terms.some(({ type }) => type === "job")

  return normalizeJobQuery({
    ...mergeLocation(isAnywhere ? ANYWHERE : previous, next, isAddition),
    concepts: changesWork ? next.concepts : [...previous.concepts, ...addedIds],
    wording: changesWork ? next.wording : [...previous.wording, ...next.wording],
    background: [...next.background, ...previous.background],
    exclusions: [...next.exclusions, ...difference(previous.exclusions, next.concepts)],
    excluded_cities: [
      ...next.excluded_cities,
      ...difference(previous.excluded_cities, next.cities),
    ],
    level: levelSource.level,
    experience_years: levelSource.experience_years,
    job_types: replacesTypes ? next.job_types : [...previous.job_types, ...next.job_types],
    min_pay: next.min_pay ?? previous.min_pay,
    keywords: replacesKeywords ? next.keywords : previous.keywords,
  })
}
