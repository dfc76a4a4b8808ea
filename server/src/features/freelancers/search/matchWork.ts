import { CARD_SAMPLE_COUNT } from "@sekka/contract"
import { partition } from "es-toolkit"
import { getConcept, isKindOf } from "#language/index.ts"
import type { ProfileRow } from "../tables.ts"
import { isDefiningService, listTypicalServiceIds } from "./workConcepts.ts"

type TagTest = (tagId: string, conceptId: string) => boolean

/** From the closest match to the loosest. The last lets «دهان أوضة», a painter's work, be wall painting. */
const SERVICE_TESTS: TagTest[] = [
  (tagId, skillId) => tagId === skillId,
  isKindOf,
  (tagId, skillId) => isDefiningService(skillId, tagId),
]

/**
 * Returns the service for the first skill in `conceptIds` that the profile sells, or null. Of equal
 * matches the first listed wins, since a cheaper one is usually an add-on. An occupation or a trade
 * matches no service: its price is the rate.
 */
export const findMatchingService = (
  { services, workTags }: Pick<ProfileRow, "services" | "workTags">,
  conceptIds: string[],
) => {
  for (const skillId of conceptIds.filter((id) => getConcept(id)?.kind === "skill")) {
    for (const isMatch of SERVICE_TESTS) {
      const service = services.find((_, index) =>
        workTags.services[index]?.some((tagId) => isMatch(tagId, skillId)),
      )
      if (service) return service
    }
  }
  return null
}

const showsWork: TagTest = (tagId, conceptId) =>
  SERVICE_TESTS.some((isMatch) => isMatch(tagId, conceptId)) ||
  listTypicalServiceIds(conceptId).includes(tagId)

/** Chooses a card's samples: those whose caption names the work come first. */
export const selectSamples = (
  { portfolioIds, workTags }: Pick<ProfileRow, "portfolioIds" | "workTags">,
  conceptIds: string[],
) => {
  const [matchingIds, otherIds] = partition(portfolioIds, (imageId) =>
    conceptIds.some((conceptId) =>
      workTags.samples[imageId]?.some((tagId) => showsWork(tagId, conceptId)),
    ),
  )
  return {
    sampleIds: [...matchingIds, ...otherIds].slice(0, CARD_SAMPLE_COUNT),
    matchingCount: matchingIds.length,
  }
}
