import { GAZETTEER, toCairoDate, type FreelancerCard, type GovernorateId } from "@sekka/contract"
import { sortBy, uniqBy } from "es-toolkit"
import { searchFreelancers } from "#features/freelancers/search/searchFreelancers.ts"
import type { ServerContext } from "#platform/context.ts"
import { isLocalNeed, type HireRequest, type Need } from "../hireRequest.ts"
import { TOP_RATING } from "../messages.ts"
import { getJobPrice, meetsDeadline } from "./cardFacts.ts"
import { listAttempts, type Attempt } from "./listAttempts.ts"

/** More than are shown, so that deadlines and availability can reorder them. */
const CANDIDATE_COUNT = 20

export interface NeedSearch {
  viewerId: string
  need: Need
  request: HireRequest
  /** The place that the hirer named, or else their own governorate. */
  city: GovernorateId | null
}

export interface NeedResult extends Pick<Attempt, "conceptIds" | "isApproximate" | "isOverBudget"> {
  cards: FreelancerCard[]
}

/** Lists the sets of governorates to search, preferred first. Undefined is all of Egypt. */
const listAreas = ({ need, request, city }: NeedSearch) => {
  if (city === null) return [undefined]
  if (isLocalNeed(need, request)) return [[city], GAZETTEER[city].neighbors]
  return request.place ? [[city], undefined] : [undefined]
}

const fetchMatches = async (context: ServerContext, search: NeedSearch, attempt: Attempt) => {
  const { viewerId, need, request } = search
  const { conceptIds, maxPriceEgp, sort, accepts = () => true } = attempt
  const cardsByArea = await Promise.all(
    listAreas(search).map((cities) =>
      searchFreelancers(context, viewerId, {
        conceptIds,
        keywords: need.keywords,
        cities,
        maxPriceEgp,
        minRating: request.isTopRatedOnly ? TOP_RATING : undefined,
        sort,
        limit: CANDIDATE_COUNT + need.excludedUserIds.length,
      }),
    ),
  )
  return uniqBy(cardsByArea.flat(), (card) => card.user_id).filter(accepts)
}

/** Finds the people for one need, best first, and reports what had to be relaxed to find any. */
export const findFreelancers = async (
  context: ServerContext,
  search: NeedSearch,
): Promise<NeedResult> => {
  const { need, request } = search
  const today = toCairoDate(context.clock.now())
  // The sort is stable, so cards that tie keep the order of the search.
  const getSortKey = (card: FreelancerCard, { sort }: Attempt) =>
    sort === "price"
      ? (getJobPrice(card) ?? Infinity)
      : Number(
          card.availability === "booked" || meetsDeadline(card, today, request.neededBy) === false,
        )

  for (const attempt of listAttempts(need, request)) {
    const matches = await fetchMatches(context, search, attempt)
    if (matches.length === 0) continue
    const unseenCards = matches.filter((card) => !need.excludedUserIds.includes(card.user_id))
    return { ...attempt, cards: sortBy(unseenCards, [(card) => getSortKey(card, attempt)]) }
  }
  return { cards: [], conceptIds: [], isApproximate: false, isOverBudget: false }
}
