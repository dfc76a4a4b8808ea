import { maxBy, sumBy, uniq } from "es-toolkit"
import {
  getAncestorIds,
  getConcept,
  getDescendantIds,
  getOccupationIdsUsingSkill,
  getSkillTypicality,
  getTradeId,
  isOccupation,
  isSkill,
} from "#language/index.ts"
import { listOccupationIds, MIN_DEFINING_WEIGHT, type JobTags } from "./jobTags.ts"
import { isManagerOccupation, readTitleLevel } from "./readSeniority.ts"

const MIN_INFERENCE_EVIDENCE = 0.5
const MAX_INFERRED_WEIGHT = 0.9
const OWN_MENTION_EVIDENCE = 2.5
const MIN_HOMONYM_EVIDENCE = 0.6
const HOMONYM_EVIDENCE_RATIO = 2
const MANAGER_WEIGHT = 0.8

/** Sums the weights of the skills that belong to an occupation's trade. */
const measureTradeEvidence = (tags: JobTags, occupationId: string) =>
  sumBy(Object.entries(tags), ([id, weight]) =>
    isSkill(id) && getTradeId(id) === getTradeId(occupationId) ? weight : 0,
  )

/** A "Quality Control Engineer" whose ad asks for Selenium is a software tester. */
const resolveHomonyms = (tags: JobTags): JobTags => {
  const resolvedTags = { ...tags }
  for (const id of listOccupationIds(tags)) {
    const requiredEvidence = Math.max(
      MIN_HOMONYM_EVIDENCE,
      HOMONYM_EVIDENCE_RATIO * measureTradeEvidence(tags, id),
    )
    const homonymId = getConcept(id)?.homonymIds.find(
      (otherId) => measureTradeEvidence(tags, otherId) >= requiredEvidence,
    )
    if (homonymId === undefined) continue
    resolvedTags[homonymId] = Math.max(tags[id] ?? 0, tags[homonymId] ?? 0)
    delete resolvedTags[id]
  }
  return resolvedTags
}

/** Picks the candidate that the tags point to most, if they point to it enough. */
const pickOccupation = (candidateIds: string[], evidenceTags: JobTags): JobTags => {
  const measureEvidence = (occupationId: string) =>
    sumBy(Object.entries(evidenceTags), ([id, weight]) => {
      const relevance =
        id === occupationId ? OWN_MENTION_EVIDENCE : getSkillTypicality(id, occupationId)
      return relevance * weight ** 2
    })
  const bestId = maxBy(uniq(candidateIds), measureEvidence)
  if (bestId === undefined || measureEvidence(bestId) < MIN_INFERENCE_EVIDENCE) return {}
  const weight = MIN_DEFINING_WEIGHT + (measureEvidence(bestId) - MIN_INFERENCE_EVIDENCE) / 2
  return { [bestId]: Math.max(Math.min(weight, MAX_INFERRED_WEIGHT), evidenceTags[bestId] ?? 0) }
}

/**
 * Finds an occupation for a title that names none («مطلوب لوجو»), or a narrower one for a broad
 * title, as for a "Software Engineer" whose ad is all about Flutter.
 */
const inferOccupation = (tags: JobTags) => {
  const namedIds = listOccupationIds(tags)
  const expectedSkillIds = namedIds.flatMap((id) => getConcept(id)?.skillIds ?? [])
  // Skills that any job, or any job of the named occupation, mentions tell nothing new.
  const isInformative = ([id, weight]: [string, number]) =>
    getTradeId(id) !== "general" &&
    (weight >= MIN_DEFINING_WEIGHT || !expectedSkillIds.includes(id))
  const evidenceTags = Object.fromEntries(Object.entries(tags).filter(isInformative))
  const candidateIds =
    namedIds.length > 0
      ? namedIds.flatMap(getDescendantIds)
      : Object.keys(evidenceTags).flatMap((id) =>
          isOccupation(id) ? id : getOccupationIdsUsingSkill(id),
        )
  return pickOccupation(
    candidateIds.filter((id) => !isManagerOccupation(id)),
    evidenceTags,
  )
}

/** A "Recruitment Manager" is also, nearly, an HR manager. */
const inferManagerOccupation = (tags: JobTags): JobTags => {
  const [mainId] = listOccupationIds(tags)
  if (mainId === undefined || listOccupationIds(tags).some(isManagerOccupation)) return {}
  const familyIds = [mainId, ...getAncestorIds(mainId)]
  const managerId = getDescendantIds(getTradeId(mainId) ?? "").find(
    (id) => familyIds.includes(getConcept(id)?.parentId ?? "") && isManagerOccupation(id),
  )
  return managerId === undefined ? {} : { [managerId]: MANAGER_WEIGHT }
}

/** Corrects and completes the occupations that a title names, using the rest of the ad. */
export const refineOccupations = (title: string, statedTags: JobTags): JobTags => {
  const resolvedTags = resolveHomonyms(statedTags)
  const tags = { ...resolvedTags, ...inferOccupation(resolvedTags) }
  return readTitleLevel(title) === "manager" ? { ...tags, ...inferManagerOccupation(tags) } : tags
}
