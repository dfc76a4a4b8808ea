import { uniq } from "es-toolkit"
import { findConcepts, getConcept, toConcepts } from "#language/index.ts"
import { isOccupation, listProviderIds, listTypicalServiceIds } from "./search/workConcepts.ts"

const MAX_SUGGESTION_COUNT = 10

/** Returns the work that a headline names first, its occupation, and that occupation's skills. */
export const suggestSkills = (headline: string) => {
  const conceptId = findConcepts(headline, "query").find(({ kind }) => kind !== "trade")?.id
  if (!conceptId) return []
  const occupationIds = isOccupation(conceptId)
    ? [conceptId]
    : listProviderIds(conceptId).slice(0, 1)
  const conceptIds = uniq([
    conceptId,
    ...occupationIds,
    ...occupationIds.flatMap(listTypicalServiceIds),
    ...occupationIds.flatMap((id) => getConcept(id)?.skillIds ?? []),
  ])
  return toConcepts(conceptIds.slice(0, MAX_SUGGESTION_COUNT))
}
