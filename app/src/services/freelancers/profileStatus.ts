import type { OwnProfile } from "@sekka/contract"

const ADVISED_SAMPLE_COUNT = 3
const ADVISED_SKILL_COUNT = 3
const ADVISED_BIO_LENGTH = 40

/** In the order in which they matter to a hirer. */
const STRENGTH_CHECKS = {
  samples: ({ portfolio }) => portfolio.length >= ADVISED_SAMPLE_COUNT,
  services: ({ services }) => services.length > 0,
  photo: ({ photo }) => photo !== null,
  bio: ({ bio }) => bio.length >= ADVISED_BIO_LENGTH,
  skills: ({ concepts }) => concepts.length >= ADVISED_SKILL_COUNT,
  captions: ({ portfolio }) => portfolio.every(({ caption }) => caption !== ""),
} satisfies Record<string, (profile: OwnProfile) => boolean>

const HINT_NAMES = Object.keys(STRENGTH_CHECKS) as (keyof typeof STRENGTH_CHECKS)[]

/** Returns what would strengthen a profile, and its completeness, required fields included. */
export const assessProfile = (profile: OwnProfile) => {
  const hints = HINT_NAMES.filter((name) => !STRENGTH_CHECKS[name](profile))
  const checkResults = [
    profile.headline !== "",
    profile.concepts.length > 0,
    profile.rate_egp !== null,
    ...HINT_NAMES.map((name) => !hints.includes(name)),
  ]
  const passedCount = checkResults.filter(Boolean).length
  return { hints, percent: Math.round((100 * passedCount) / checkResults.length) }
}

export const getProfileStatus = (profile: OwnProfile) => {
  if (profile.published) return "published"
  if (profile.first_published_at !== null) return "paused"
  return profile.headline === "" ? "empty" : "draft"
}
