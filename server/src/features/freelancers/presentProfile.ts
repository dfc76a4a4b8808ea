import type { UserRow } from "#features/accounts/tables.ts"
import { loadImages, type ImageLookup } from "#features/images/loadImages.ts"
import { toConcepts } from "#language/index.ts"
import type { ServerContext } from "#platform/context.ts"
import type { ProfileRow } from "./tables.ts"

type Owner = Pick<UserRow, "name" | "city">

export const presentSummary = (profile: ProfileRow, owner: Owner, { findImage }: ImageLookup) => ({
  user_id: profile.userId,
  name: owner.name,
  photo: findImage(profile.photoId),
  city: owner.city,
  headline: profile.headline,
  skills: profile.skills,
  rate_unit: profile.rateUnit,
  availability: profile.availability,
  rating_avg: profile.ratingAverage,
  review_count: profile.reviewCount,
  finished_job_count: profile.finishedJobCount,
  usual_reply_seconds: profile.usualReplySeconds,
})

export const presentDetails = async (context: ServerContext, profile: ProfileRow, owner: Owner) => {
  const imageLookup = await loadImages(context, [profile.photoId, ...profile.portfolioIds])
  return {
    ...presentSummary(profile, owner, imageLookup),
    bio: profile.bio,
    concepts: toConcepts(profile.skills),
    services: profile.services,
    portfolio: imageLookup.listImages(profile.portfolioIds),
  }
}

export const presentOwnProfile = async (
  context: ServerContext,
  profile: ProfileRow,
  owner: Owner,
) => ({
  ...(await presentDetails(context, profile, owner)),
  rate_egp: profile.rateEgp,
  published: profile.isPublished,
  first_published_at: profile.firstPublishedAt,
})
