import type { Job } from "@sekka/contract"
import { sortBy, uniqBy } from "es-toolkit"
import { getAncestorIds } from "#language/index.ts"
import { readAdClauses, type AdClause } from "./adSections.ts"
import {
  readConditions,
  readEducationRequirement,
  readExperienceRequirement,
} from "./backgroundRequirements.ts"
import { findDegreeLevels } from "./education.ts"
import type { LanguageRequirement, Requirement, SkillRequirement } from "./requirement.ts"
import { readSkillRequirements, readUnlistedSkill } from "./skillRequirements.ts"

const MIN_SKILL_COUNT = 3
const MAX_SKILL_COUNT = 8

type Posting = Pick<Job, "title" | "description">

const putRequiredFirst = <Item extends Requirement>(requirements: Item[]) =>
  sortBy(requirements, [({ isPreferred }) => Number(isPreferred)])

/** Keeps the first mention of each skill, and drops "Microsoft Office" where Excel is named. */
const removeRepeats = (requirements: (SkillRequirement | LanguageRequirement)[]) => {
  const narrowerIds = requirements
    .filter(({ isPreferred }) => !isPreferred)
    .flatMap(({ conceptIds }) => conceptIds)
  const seenIds = new Set<string>(
    narrowerIds.flatMap(getAncestorIds).filter((id) => id === "microsoft-office"),
  )
  return uniqBy(requirements, ({ label }) => label.en.toLowerCase()).filter(({ conceptIds }) => {
    const isRepeat = conceptIds.some((id) => seenIds.has(id))
    conceptIds.forEach((id) => seenIds.add(id))
    return !isRepeat
  })
}

const readSkillsAndLanguages = (title: string, stated: AdClause[], implied: AdClause[]) => {
  // In "a degree in accounting or statistics", the subjects are not skills.
  const skillClauses = stated.filter(({ text }) => findDegreeLevels(text).length === 0)
  const requirements = removeRepeats(putRequiredFirst(skillClauses.flatMap(readSkillRequirements)))
  const skills = requirements.filter(({ kind }) => kind === "skill")
  const languages = requirements.filter(({ kind }) => kind === "language")
  if (skills.length >= MIN_SKILL_COUNT) return [...skills.slice(0, MAX_SKILL_COUNT), ...languages]

  // A short ad or a client's request names its skills only in the work that it describes.
  const impliedSkills = [...implied, { text: title, section: null }]
    .flatMap(readSkillRequirements)
    .filter(({ kind }) => kind === "skill")
  const allSkills = removeRepeats([
    ...skills,
    ...impliedSkills,
    ...skillClauses.flatMap(readUnlistedSkill),
  ])
  return [...allSkills.slice(0, MIN_SKILL_COUNT + 1), ...languages]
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
    .filter(({ section }) => section === "duties")
    .map(({ text }) => text)
