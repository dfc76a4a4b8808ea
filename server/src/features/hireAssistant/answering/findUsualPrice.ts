import type { PriceRange } from "@sekka/contract"
import { searchFreelancers } from "#features/freelancers/search/searchFreelancers.ts"
import type { ServerContext } from "#platform/context.ts"
import { getJobPrice, statesWork } from "./cardFacts.ts"

const MIN_PRICE_COUNT = 5
const SAMPLE_SIZE = 50

/** Returns the interquartile range, or null when there are too few prices for it to mean much. */
export const computePriceRange = (prices: number[]): PriceRange | null => {
  if (prices.length < MIN_PRICE_COUNT) return null
  const trimmedCount = Math.floor(prices.length / 4)
  const middlePrices = prices
    .toSorted((first, second) => first - second)
    .slice(trimmedCount, -trimmedCount)
  return {
    min_egp: Math.min(...middlePrices),
    max_egp: Math.max(...middlePrices),
    count: prices.length,
  }
}

/** Reads the prices that the best matches across Egypt list, whatever the hirer's own filters. */
export const findUsualPrice = async (
  context: ServerContext,
  viewerId: string,
  conceptId: string,
) => {
  const cards = await searchFreelancers(context, viewerId, {
    conceptIds: [conceptId],
    limit: SAMPLE_SIZE,
  })
  const providers = cards.filter((card) => statesWork(card, conceptId))
  return computePriceRange(providers.flatMap((card) => getJobPrice(card) ?? []))
}
