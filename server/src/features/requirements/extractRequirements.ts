import type { Job } from "@sekka/contract"
import { partition, sortBy, uniqBy } from "es-toolkit"
import { getAncestorIds } from "#language/index.ts"
import { readAdClauses, type AdClause } from "./adSections.ts"
import {
  readConditions,
  readEducationRequirement,
  readExperienceRequirement,
} from "./backgroundRequirements.ts"
import { findDegreeLevels } from "./education.ts"
import type { LanguageRequirement, Requirement, SkillRequirement } from "./requirement.ts"
import { createSkillRater, RELEVANCE } from "./skillRelevance.ts"
import { readSkillRequirements, readUnlistedSkill } from "./skillRequirements.ts"

const MIN_SKILL_COUNT = 3
const MAX_SKILL_COUNT = 8
const OFFICE_SUITE_ID = "microsoft-office"

type Posting = Pick<Job, "title" | "description">

const putRequiredFirst = <Item extends Requirement>(requirements: Item[]) =>
  sortBy(requirements, [({ isPreferred }) => Number(isPreferred)])

/** Keeps the first mention of each skill, and drops "Microsoft Office" where Excel is named. */
const removeRepeats = (requirements: (SkillRequirement | LanguageRequirement)[]) => {
  const namesOfficeProgram = requirements.some(
    ({ isPreferred, conceptIds }) =>
      !isPreferred && conceptIds.flatMap(getAncestorIds).includes(OFFICE_SUITE_ID),
  )
  const seenIds = new Set(namesOfficeProgram ? [OFFICE_SUITE_ID] : [])
  return uniqBy(requirements, ({ label }) => label.en.toLowerCase()).filter(({ conceptIds }) => {
    const isRepeat = conceptIds.some((id) => seenIds.has(id))
    conceptIds.forEach((id) => seenIds.add(id))
    return !isRepeat
  })
}

const readSkillsAndLanguages = (title: string, stated: AdClause[], implied: AdClause[]) => {
  // In "a degree in accounting or statistics", the subjects are not skills.
  const skillClauses = stated.filter(({ text }) => findDegreeLevels(text).length === 0)
  const titleRequirements = readSkillRequirements({ text: title, section: null })
  const statedRequirements = putRequiredFirst([
    ...skillClauses.flatMap(readSkillRequirements),
    ...titleRequirements.filter(({ kind }) => kind === "language"),
  ])
  const [languages, skills] = partition(
    removeRepeats(statedRequirements),
    ({ kind }) => kind === "language",
  )
  const rateSkill = createSkillRater(title)
  const rankSkills = (candidates: typeof skills) =>
    sortBy(candidates, [
      ({ isPreferred }) => Number(isPreferred),
      ({ conceptIds }) => -rateSkill(conceptIds[0]),
    ])
  if (skills.length >= MIN_SKILL_COUNT)
    return [...rankSkills(skills).slice(0, MAX_SKILL_COUNT), ...languages]

  // A short ad or a client's request names its skills only in the work that it describes.
  const impliedSkills = [...implied.flatMap(readSkillRequirements), ...titleRequirements].filter(
    ({ kind, conceptIds }) => kind === "skill" && rateSkill(conceptIds[0]) > RELEVANCE.misread,
  )
  const additions = rankSkills([...skillClauses.flatMap(readUnlistedSkill), ...impliedSkills])
  return [
    ...rankSkills(removeRepeats([...skills, ...additions]).slice(0, MIN_SKILL_COUNT + 1)),
    ...languages,
  ]
}

/** Reads what a posting asks for, each with the ad's own words: musts first, then pluses. */
export const extractRequirements = ({ title, description }: Posting): Requirement[] => {
  const clauses = readAdClauses(description)
  const stated = clauses.filter(
    ({ section }) => section === "requirements" || section === "preferred",
  )
  const implied = clauses.filter(({ section }) => section === "duties" || section === null)

  return putRequiredFirst([
    ...putRequiredFirst(stated.flatMap(readEducationRequirement)).slice(0, 1),
    ...putRequiredFirst([...stated, ...implied].flatMap(readExperienceRequirement)).slice(0, 1),
    ...readSkillsAndLanguages(title, stated, implied),
    ...uniqBy(
      [...stated, ...implied.filter(({ section }) => section === null)].flatMap(readConditions),
      ({ label }) => label,
    ),
  ])
}

/** Returns the day-to-day tasks that a posting lists, verbatim. */
export const extractDuties = ({ description }: Pick<Job, "description">) =>
  readAdClauses(description)
    .filter(({ text, section }) => section === "duties" && !text.endsWith(":"))
    .map(({ text }) => text)
