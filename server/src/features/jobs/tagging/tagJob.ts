import { countBy, mapValues, maxBy, round, sumBy, uniq } from "es-toolkit"
import {
  findConcepts,
  findTitleConcepts,
  getConcept,
  getOccupationIdsUsingSkill,
  getSkillTypicality,
} from "#language/index.ts"
import { listOccupationIds, MIN_DEFINING_WEIGHT, type JobTags } from "./jobTags.ts"

export interface JobText {
  title: string
  description: string
  /** Skills as the source site words them. */
  listedSkills: string[]
  /** Concepts that the hirer picked from the vocabulary. */
  chosenConceptIds: string[]
}

const CHOSEN_WEIGHT = 0.9
const LISTED_SKILL_MENTIONS = 2
const FIRST_MENTION_WEIGHT = 0.25
const WEIGHT_PER_DOUBLING = 0.1
const MAX_MENTION_WEIGHT = 0.55
const MIN_INFERENCE_EVIDENCE = 0.5
const MAX_INFERRED_WEIGHT = 0.85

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

/** Finds the occupation that the other tags point to, for a title such as «مطلوب لوجو». */
const inferOccupation = (tags: JobTags): JobTags => {
  const weightedIds = Object.entries(tags)
  const candidateIds = weightedIds.flatMap(([id]) =>
    getConcept(id)?.kind === "occupation" ? id : getOccupationIdsUsingSkill(id),
  )
  const candidates = uniq(candidateIds).map((occupationId) => ({
    occupationId,
    evidence: sumBy(
      weightedIds,
      ([id, weight]) =>
        weight ** 2 * (id === occupationId ? 3 : getSkillTypicality(id, occupationId)),
    ),
  }))
  const best = maxBy(candidates, ({ evidence }) => evidence)
  if (!best || best.evidence < MIN_INFERENCE_EVIDENCE) return {}
  const weight = MIN_DEFINING_WEIGHT + (best.evidence - MIN_INFERENCE_EVIDENCE) / 2
  return { [best.occupationId]: Math.min(weight, MAX_INFERRED_WEIGHT) }
}

export const tagJob = (text: JobText): JobTags => {
  const tags = {
    ...tagMentions(text),
    ...Object.fromEntries(text.chosenConceptIds.map((id) => [id, CHOSEN_WEIGHT])),
    ...Object.fromEntries(findTitleConcepts(text.title)),
  }
  const inferredTags = listOccupationIds(tags).length === 0 ? inferOccupation(tags) : {}
  return mapValues({ ...tags, ...inferredTags }, (weight) => round(weight, 2))
}
