import { uniq, uniqBy } from "es-toolkit"
import { EMPTY_REQUEST, MAX_NEED_COUNT, type HireRequest, type Need } from "../hireRequest.ts"
import { toBudget } from "./findBudgets.ts"
import type { HireReading } from "./readHireMessage.ts"

const MAX_EXCLUDED_USER_COUNT = 50

const REFINING_CUES = ["cheaper", "topRated", "anyPrice", "local", "anywhere", "others"] as const

/** Whether the message changes how the thread's needs are searched for. */
export const isRefinement = (reading: HireReading) =>
  REFINING_CUES.some((cue) => reading.cues.has(cue)) ||
  reading.budgetMentions.length > 0 ||
  reading.excludedConceptIds.length > 0 ||
  [reading.place, reading.deadline, reading.purpose].some((value) => value !== null)

/** New work starts a new request, which keeps only where the hirer is. */
const mergeNeeds = (previous: HireRequest, reading: HireReading): HireRequest => {
  const keptNeeds = previous.needs.filter(
    ({ conceptId }) => !reading.excludedConceptIds.includes(conceptId ?? ""),
  )
  if (reading.needs.length === 0) return { ...previous, needs: keptNeeds }

  const findPrevious = ({ conceptId }: Need) =>
    previous.needs.find((need) => conceptId !== null && need.conceptId === conceptId)
  const statedNeeds = reading.needs.map((need) => {
    const { budget, lastResults } = findPrevious(need) ?? need
    return { ...need, budget, lastResults }
  })
  if (reading.isAddition) {
    const needs = uniqBy([...keptNeeds, ...statedNeeds], (need) => need.conceptId)
    return { ...previous, needs: needs.slice(-MAX_NEED_COUNT) }
  }
  const isSameWork = previous.needs.length === 0 || reading.needs.every(findPrevious)
  return { ...(isSameWork ? previous : EMPTY_REQUEST), place: previous.place, needs: statedNeeds }
}

/** One sum for each need in the message is read in order; any other sum is shared by them all. */
const applyBudget = (need: Need, needs: Need[], { budgetMentions, ...reading }: HireReading) => {
  if (reading.cues.has("anyPrice")) return { ...need, budget: null, priceCeilingEgp: null }
  const pricedNeeds = reading.needs.length > 0 ? reading.needs : needs
  const index = pricedNeeds.findIndex(({ conceptId }) => conceptId === need.conceptId)
  if (index === -1 || budgetMentions.length === 0) return need

  const budget =
    budgetMentions.length === pricedNeeds.length
      ? toBudget(budgetMentions[index], false)
      : toBudget(budgetMentions[0], pricedNeeds.length > 1)
  return { ...need, budget, priceCeilingEgp: null }
}

/** "Cheaper" keeps the cheaper half of the prices last shown; "others" skips the people shown. */
const applyComparison = (need: Need, { cues }: HireReading): Need => {
  const prices = uniq(need.lastResults.flatMap(({ priceEgp }) => priceEgp ?? []))
  const lowerMedian = prices.toSorted((first, second) => first - second)[
    Math.floor((prices.length - 1) / 2)
  ]
  const shownUserIds = [...need.excludedUserIds, ...need.lastResults.map(({ userId }) => userId)]
  if (cues.has("cheaper"))
    return { ...need, priceCeilingEgp: lowerMedian ?? null, excludedUserIds: [] }
  return {
    ...need,
    excludedUserIds: cues.has("others") ? shownUserIds.slice(-MAX_EXCLUDED_USER_COUNT) : [],
  }
}

const selectArea = (request: HireRequest, { cues, place, needs }: HireReading) => {
  if (cues.has("anywhere")) return "anywhere"
  // A follow-up that names only a place asks for people there, whatever the work.
  if (cues.has("local") || (place !== null && needs.length === 0 && request.needs.length > 0))
    return "local"
  return request.area
}

const selectSort = (request: HireRequest, { cues }: HireReading) => {
  if (cues.has("cheaper")) return "price"
  return cues.has("topRated") ? "rating" : request.sort
}

export const updateRequest = (previous: HireRequest, reading: HireReading): HireRequest => {
  const request = mergeNeeds(previous, reading)
  const sort = selectSort(request, reading)
  return {
    needs: request.needs
      .map((need) => applyBudget(need, request.needs, reading))
      .map((need) => applyComparison(need, reading))
      .map((need) => (sort === "price" ? need : { ...need, priceCeilingEgp: null })),
    purpose: reading.purpose ?? request.purpose,
    place: reading.place ?? request.place,
    area: selectArea(request, reading),
    neededBy: reading.deadline?.date ?? request.neededBy,
    sort,
    isTopRatedOnly: request.isTopRatedOnly || reading.cues.has("topRated"),
  }
}
