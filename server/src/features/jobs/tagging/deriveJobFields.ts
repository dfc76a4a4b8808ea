import { isSkill, VOCABULARY_VERSION } from "#language/index.ts"
import type { JobRow } from "../tables.ts"
import { listDefiningIds, listMentionedIds, listOccupationIds, type JobTags } from "./jobTags.ts"
import { readSeniority } from "./readSeniority.ts"
import { tagJob } from "./tagJob.ts"

/** Increase it when a change to the tagging or indexing code should reach stored jobs. */
const RULES_VERSION = 1

export const TAGGING_VERSION = `${RULES_VERSION}-${VOCABULARY_VERSION}`

const MAX_SHOWN_OCCUPATIONS = 2
const MAX_SHOWN_CONCEPTS = 12

const listShownConceptIds = (tags: JobTags) => {
  const skillIds = [...listDefiningIds(tags), ...listMentionedIds(tags)].filter(isSkill)
  const occupationIds = listOccupationIds(tags).slice(0, MAX_SHOWN_OCCUPATIONS)
  return [...occupationIds, ...skillIds].slice(0, MAX_SHOWN_CONCEPTS)
}

type SourceFields = Pick<JobRow, "source" | "title" | "description" | "skills" | "listedSkills">

/** Computes the columns that follow from a job's text and the vocabulary. */
export const deriveJobFields = (job: SourceFields) => {
  const chosenConceptIds = job.source === "app" ? job.skills : []
  const tags = tagJob({ ...job, chosenConceptIds })
  return {
    ...readSeniority(job.title, job.description, listOccupationIds(tags)[0]),
    tags,
    skills: job.source === "app" ? chosenConceptIds : listShownConceptIds(tags),
    taggingVersion: TAGGING_VERSION,
  }
}
