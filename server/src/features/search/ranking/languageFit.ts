import { intersection } from "es-toolkit"
import { MIN_DEFINING_WEIGHT } from "#features/jobs/tagging/jobTags.ts"
import { VOCABULARY } from "#language/index.ts"
import type { RankableJob } from "./rankableJob.ts"

/** Languages that few applicants speak, so that a job built on one suits only those who do. */
const RARE_LANGUAGE_IDS = VOCABULARY.filter(
  ({ id, skillType }) => skillType === "language" && id !== "arabic" && id !== "english",
).map(({ id }) => id)

const UNSPOKEN_LANGUAGE_FIT = 0.8
const UNUSED_LANGUAGE_FIT = 0.45
const MENTIONED_LANGUAGE_FIT = 0.8

/**
 * Creates a function that lowers jobs that ignore a rare language named in the query, and jobs
 * built on one that the person has not said they speak.
 */
export const createLanguageFit = (queryConceptIds: string[], ownSkillIds: string[]) => {
  const soughtIds = intersection(RARE_LANGUAGE_IDS, queryConceptIds)
  const spokenIds = intersection(RARE_LANGUAGE_IDS, ownSkillIds)

  return ({ tags }: RankableJob) => {
    const isRequired = (id: string) => (tags[id] ?? 0) >= MIN_DEFINING_WEIGHT
    if (soughtIds.some(isRequired)) return 1
    if (soughtIds.length > 0) {
      return soughtIds.some((id) => id in tags) ? MENTIONED_LANGUAGE_FIT : UNUSED_LANGUAGE_FIT
    }
    return RARE_LANGUAGE_IDS.some(isRequired) && !spokenIds.some(isRequired)
      ? UNSPOKEN_LANGUAGE_FIT
      : 1
  }
}
