import { listProviderIds } from "#features/freelancers/search/workConcepts.ts"
import { getAncestorIds, getConcept, getTradeId } from "#language/index.ts"
import briefs from "./briefs.json" with { type: "json" }

const briefsByConceptId = new Map(
  briefs.byWork.flatMap((brief) => brief.conceptIds.map((id) => [id, brief] as const)),
)

/** Returns what a post for this work usually expects and asks, from the most specific brief. */
export const findBrief = (conceptId: string | null) => {
  if (conceptId === null) return briefs.general
  const workIds = [conceptId, ...listProviderIds(conceptId)]
    .flatMap((id) => [id, ...getAncestorIds(id)])
    .filter((id) => getConcept(id)?.kind !== "trade")
  const [brief = briefs.general] = [...workIds, getTradeId(conceptId) ?? ""].flatMap(
    (id) => briefsByConceptId.get(id) ?? [],
  )
  return brief
}
