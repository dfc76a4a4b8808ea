import { countBy, mapValues, round, uniq } from "es-toolkit"
import { findConcepts, findTitleConcepts } from "#language/index.ts"
import { refineOccupations } from "./refineOccupations.ts"
import type { JobTags } from "./jobTags.ts"

export interface JobText {
  title: string
  description: string
  /** Skills as the source site words them. */
  listedSkills: string[]
  /** Concepts that the hirer picked from the vocabulary. */
  chosenConceptIds: string[]
}

const CHOSEN_WEIGHT = 0.95
const LISTED_SKILL_MENTIONS = 2
const FIRST_MENTION_WEIGHT = 0.25
const WEIGHT_PER_DOUBLING = 0.1
const MAX_MENTION_WEIGHT = 0.55

const weighMentions = (mentionCount: number) =>
  Math.min(FIRST_MENTION_WEIGHT + WEIGHT_PER_DOUBLING * Math.log2(mentionCount), MAX_MENTION_WEIGHT)

const tagMentions = ({ description, listedSkills }: JobText): JobTags => {
  const mentionCounts = countBy(findConcepts(description, "prose"), ({ id }) => id)
  const listedIds = findConcepts(listedSkills.join("\n"), "title").map(({ id }) => id)
  for (const id of uniq(listedIds)) {
    mentionCounts[id] = (mentionCounts[id] ?? 0) + LISTED_SKILL_MENTIONS
  }
  return mapValues(mentionCounts, weighMentions)
}

export const tagJob = (text: JobText): JobTags => {
  const headingTags = {
    ...Object.fromEntries(findTitleConcepts(text.title)),
    ...Object.fromEntries(text.chosenConceptIds.map((id) => [id, CHOSEN_WEIGHT])),
  }
  const tags = refineOccupations(text.title, { ...tagMentions(text), ...headingTags })
  return mapValues(tags, (weight) => round(weight, 2))
}
