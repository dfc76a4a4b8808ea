import type { FreelancerCard } from "@sekka/contract"
import { compact, isEqual } from "es-toolkit"
import type { FreelancerSearch } from "#features/freelancers/search/searchFreelancers.ts"
import {
  listProviderIds,
  listTypicalServiceIds,
} from "#features/freelancers/search/workConcepts.ts"
import { getConcept, type VocabularyEntry } from "#language/index.ts"
import type { HireRequest, Need } from "../hireRequest.ts"
import { statesWork, suggestsDetail } from "./cardFacts.ts"

const MAX_SUBSTITUTE_COUNT = 3

/** One reading of the work asked for. */
interface WorkMatch {
  conceptIds: string[]
  /** A further test of the cards that the index returns. */
  accepts?: (card: FreelancerCard) => boolean
  isApproximate: boolean
}

export interface Attempt extends WorkMatch, Pick<FreelancerSearch, "maxPriceEgp" | "sort"> {
  isOverBudget: boolean
}

const listSubstituteIds = ({ id, kind, parentId }: VocabularyEntry) => {
  if (kind === "skill") return compact([parentId, ...listProviderIds(id)])
  // Neither "teacher" nor "private lessons" is a substitute for a physics teacher.
  return listTypicalServiceIds(id)
    .slice(0, 1)
    .filter((serviceId) => isEqual(listProviderIds(serviceId), [id]))
}

/** Lists ever broader readings of a need. */
const listWorkMatches = ({ conceptId, detailIds }: Need): WorkMatch[] => {
  const entry = getConcept(conceptId ?? "")
  if (!entry) return [{ conceptIds: [], isApproximate: true }]

  const isExactMatch = (card: FreelancerCard) =>
    (entry.skillType !== "service" || statesWork(card, entry.id)) &&
    detailIds.every((detailId) => suggestsDetail(card, detailId))

  return compact<WorkMatch | false>([
    detailIds.length > 0 && { conceptIds: [entry.id, ...detailIds], isApproximate: false },
    { conceptIds: [entry.id], accepts: isExactMatch, isApproximate: false },
    { conceptIds: [entry.id], isApproximate: true },
    ...listSubstituteIds(entry)
      .slice(0, MAX_SUBSTITUTE_COUNT)
      .map((id) => ({ conceptIds: [id], isApproximate: true })),
  ])
}

/** Lists the searches to try, in order. The budget gives way before the kind of work does. */
export const listAttempts = (need: Need, { sort }: HireRequest) => {
  const priceLimits = compact([need.budget?.maxEgp, need.priceCeilingEgp])
  const maxPriceEgp = priceLimits.length > 0 ? Math.min(...priceLimits) : undefined

  return listWorkMatches(need).flatMap((match): Attempt[] => {
    const withinBudget = { ...match, maxPriceEgp, sort, isOverBudget: false }
    return need.budget
      ? [withinBudget, { ...match, sort: "price", isOverBudget: true }]
      : [withinBudget]
  })
}
