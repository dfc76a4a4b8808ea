import { MIN_DEFINING_WEIGHT } from "#features/jobs/tagging/jobTags.ts"
import { VOCABULARY } from "#language/index.ts"
import { memoizeWeakly } from "#platform/memoizeWeakly.ts"
import type { RankableJob } from "./rankableJob.ts"

/** Languages that few applicants speak, so that a job built on one suits only those who do. */
const RARE_LANGUAGE_IDS = new Set(
  VOCABULARY.filter(
    ({ id, skillType }) => skillType === "language" && id !== "arabic" && id !== "english",
  ).map(({ id }) => id),
)

const UNSPOKEN_LANGUAGE_FIT = 0.8
const UNUSED_LANGUAGE_FIT = 0.45
const MENTIONED_LANGUAGE_FIT = 0.8

const getRequiredLanguageIds = memoizeWeakly(({ tags }: RankableJob) =>
  Object.keys(tags).filter(
    (id) => RARE_LANGUAGE_IDS.has(id) && (tags[id] ?? 0) >= MIN_DEFINING_WEIGHT,
  ),
)

/**
 * Creates a function that lowers jobs that ignore a rare language named in the query, and jobs
 * built on one that the person has not said they speak.
 */
export const createLanguageFit = (queryConceptIds: string[], ownSkillIds: string[]) => {
  const soughtIds = queryConceptIds.filter((id) => RARE_LANGUAGE_IDS.has(id))

  return (job: RankableJob) => {
    const requiredIds = getRequiredLanguageIds(job)
    if (soughtIds.length === 0) {
      const isQualified =
        requiredIds.length === 0 || requiredIds.some((id) => ownSkillIds.includes(id))
      return isQualified ? 1 : UNSPOKEN_LANGUAGE_FIT
    }
    if (soughtIds.some((id) => requiredIds.includes(id))) return 1
    return soughtIds.some((id) => id in job.tags) ? MENTIONED_LANGUAGE_FIT : UNUSED_LANGUAGE_FIT
  }
}
