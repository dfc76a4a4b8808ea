import { CARD_SAMPLE_COUNT } from "@sekka/contract"
import { minBy, partition } from "es-toolkit"
import type { ProfileRow } from "../tables.ts"
import { isMatchingWork } from "./workConcepts.ts"

/** Returns the cheapest service for the first of `conceptIds` that the profile sells, or null. */
export const findMatchingService = (
  { services, workTags }: Pick<ProfileRow, "services" | "workTags">,
  conceptIds: string[],
) => {
  for (const conceptId of conceptIds) {
    const matches = services.filter((_, index) =>
      isMatchingWork(workTags.services[index], conceptId),
    )
    const cheapest = minBy(matches, (service) => service.price_egp)
    if (cheapest) return cheapest
  }
  return null
}

/** Chooses a card's samples: those whose caption names the work come first. */
export const selectSamples = (
  { portfolioIds, workTags }: Pick<ProfileRow, "portfolioIds" | "workTags">,
  conceptIds: string[],
) => {
  const [matchingIds, otherIds] = partition(portfolioIds, (imageId) =>
    conceptIds.some((conceptId) => isMatchingWork(workTags.samples[imageId], conceptId)),
  )
  return {
    sampleIds: [...matchingIds, ...otherIds].slice(0, CARD_SAMPLE_COUNT),
    matchingCount: matchingIds.length,
  }
}
