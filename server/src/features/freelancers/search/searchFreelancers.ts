import type { FreelancerSort } from "@sekka/contract"
import type { ServerContext } from "#platform/context.ts"
import { loadFreelancerCards } from "../loadFreelancerCards.ts"
import { readRanking } from "./readRanking.ts"
import type { SearchCriteria } from "./termQueries.ts"
import { listWordTerms, toConceptTerm } from "./terms.ts"

export interface FreelancerSearch extends Omit<SearchCriteria, "terms"> {
  /** A profile must offer all of them. The first decides its fit and its price. */
  conceptIds: string[]
  /** Words that the headline or a service must contain. */
  keywords?: string[]
  sort?: FreelancerSort
  limit: number
}

/** Returns the best cards for a need, ranked as in Browse. The viewer is never among them. */
export const searchFreelancers = async (
  context: ServerContext,
  viewerId: string,
  { conceptIds, keywords = [], sort = "match", limit, ...filters }: FreelancerSearch,
) => {
  const terms = [...conceptIds.map(toConceptTerm), ...keywords.flatMap(listWordTerms)]
  const criteria = { ...filters, terms }
  const { userIds } = await readRanking(context, { viewerId, criteria, sort, limit: limit + 1 })
  const otherIds = userIds.filter((userId) => userId !== viewerId).slice(0, limit)
  return loadFreelancerCards(context, viewerId, otherIds, conceptIds)
}
