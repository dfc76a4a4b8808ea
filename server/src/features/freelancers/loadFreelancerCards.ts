import type { FreelancerCard } from "@sekka/contract"
import { loadImages, type ImageContext } from "#features/images/loadImages.ts"
import { presentSummary } from "./presentProfile.ts"
import { findMatchingService, selectSamples } from "./search/matchWork.ts"
import { listVisibleProfiles } from "./visibleProfiles.ts"

/**
 * Returns cards in the order of `userIds`, without anyone whom the viewer may not see.
 * `conceptIds` is the work searched for, which chooses each card's service and samples.
 */
export const loadFreelancerCards = async (
  context: ImageContext,
  viewerId: string,
  userIds: string[],
  conceptIds: string[] = [],
): Promise<FreelancerCard[]> => {
  const rows = await listVisibleProfiles(context, viewerId, userIds)
  const entries = rows.map((row) => ({ ...row, ...selectSamples(row.profile, conceptIds) }))
  const imageLookup = await loadImages(
    context,
    entries.flatMap(({ profile, sampleIds }) => [profile.photoId, ...sampleIds]),
  )
  return entries.map(({ profile, owner, rateEgp, sampleIds, matchingCount }) => ({
    ...presentSummary(profile, owner, imageLookup),
    rate_egp: rateEgp,
    portfolio: imageLookup.listImages(sampleIds),
    matching_sample_count: matchingCount,
    matching_service: findMatchingService(profile, conceptIds),
  }))
}
