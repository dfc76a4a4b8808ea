import { GOVERNORATE_NAMES, type LocalizedText } from "@sekka/contract"
import { isLocalNeed, type HireRequest } from "../hireRequest.ts"
import { notes, replies, suggestions } from "../messages.ts"
import { getJobPrice } from "./cardFacts.ts"
import type { NeedResult, NeedSearch } from "./findFreelancers.ts"

/** A need's search with its result, whose cards are cut to those that the reply shows. */
export interface NeedAnswer extends NeedSearch, NeedResult {
  hasMore: boolean
}

const describeArea = ({ need, request, city, cards }: NeedAnswer) => {
  if (city === null || !isLocalNeed(need, request)) {
    if (cards.length === 0) return request.needs.length > 1 ? notes.nobody : null
    const isWiderThanAsked = request.place && cards.some((card) => card.city !== city)
    return isWiderThanAsked && request.area === null ? notes.remote : null
  }
  const cityName = GOVERNORATE_NAMES[city]
  if (cards.length === 0) return notes.nobodyNear(cityName)
  if (cards.every((card) => card.city !== city)) return notes.nearbyOnly(cityName)
  return request.area === "local" ? notes.local(cityName) : notes.inPerson(cityName)
}

export const listNotes = (answer: NeedAnswer): LocalizedText[] => {
  const { need, isApproximate, isOverBudget } = answer
  if (need.excludedUserIds.length > 0) return []
  return [
    need.isGuess ? notes.guess : null,
    describeArea(answer),
    isApproximate ? notes.approximate : null,
    isOverBudget && need.budget ? notes.overBudget(need.budget.maxEgp) : null,
  ].filter((note) => note !== null)
}

/** Whether "cheaper" had no dearer people to drop and no cheaper ones to add. */
const isNoCheaper = ({ need, cards }: NeedAnswer) => {
  const prices = [...need.lastResults.map(({ priceEgp }) => priceEgp), ...cards.map(getJobPrice)]
  return need.priceCeilingEgp !== null && new Set(prices).size === 1
}

export const selectHeadline = (answers: NeedAnswer[], request: HireRequest) => {
  const cardCount = answers.flatMap(({ cards }) => cards).length
  if (cardCount === 0) {
    const hasShownSome = request.needs.some((need) => need.excludedUserIds.length > 0)
    if (hasShownSome) return replies.nobodyElse
    return request.needs.some((need) => need.conceptId) ? replies.nobody : replies.unknownWork
  }
  if (request.sort === "price")
    return answers.every(isNoCheaper) ? replies.nothingCheaper : replies.cheapestFirst
  if (request.isTopRatedOnly) return replies.topRated
  if (answers.length > 1) return replies.severalNeeds
  if (answers.some((answer) => answer.isApproximate || answer.isOverBudget))
    return replies.closestFits
  return cardCount === 1 ? replies.onlyFit : replies.bestFits
}

/** Offers only the follow-ups that would change the answer. */
export const listSuggestions = (answers: NeedAnswer[], request: HireRequest) => {
  const hasChoice = answers.some(({ cards }) => cards.length > 1)
  const canWiden = answers.some(
    ({ need, cards }) => isLocalNeed(need, request) && cards.length === 0,
  )
  const canNarrow = answers.some(
    ({ need, cards, city }) =>
      !isLocalNeed(need, request) &&
      cards.some((card) => card.city === city) &&
      cards.some((card) => card.city !== city),
  )
  return [
    hasChoice && request.sort !== "price" && suggestions.cheaper,
    hasChoice && !request.isTopRatedOnly && suggestions.topRated,
    canNarrow && suggestions.local,
    (canWiden || request.area === "local") && suggestions.anywhere,
    answers.some(({ hasMore }) => hasMore) && suggestions.others,
  ].filter((suggestion) => suggestion !== false)
}
