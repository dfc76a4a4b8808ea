import { isOccupation } from "#language/index.ts"

/** How central each concept is to a job, from 0 to 1, by concept id. */
export type JobTags = Record<string, number>

/** A tag this heavy says what the job is. Lighter ones are only mentioned in the ad. */
export const MIN_DEFINING_WEIGHT = 0.6

const listHeaviestFirst = (tags: JobTags) =>
  Object.entries(tags).sort(([, first], [, second]) => second - first)

export const listDefiningIds = (tags: JobTags) =>
  listHeaviestFirst(tags).flatMap(([id, weight]) => (weight >= MIN_DEFINING_WEIGHT ? id : []))

export const listMentionedIds = (tags: JobTags) =>
  listHeaviestFirst(tags).flatMap(([id, weight]) => (weight < MIN_DEFINING_WEIGHT ? id : []))

/** Returns the occupations that the job is, the most certain first. */
export const listOccupationIds = (tags: JobTags) => listDefiningIds(tags).filter(isOccupation)
