import type { Feature } from "#platform/feature.ts"

export const jobPostsFeature: Feature = {}
