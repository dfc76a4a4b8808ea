import { LANGUAGE_LEVELS, type AboutMe, type FitStatus, type Job } from "@sekka/contract"
import { findConcepts, isKindOf } from "#language/index.ts"
import { DEGREE_LEVELS, findDegreeLevels, findStudyFields, isStillStudying } from "./education.ts"
import { extractRequirements } from "./extractRequirements.ts"
import type {
  EducationRequirement,
  LanguageRequirement,
  Requirement,
  SkillRequirement,
} from "./requirement.ts"

export type AssessedRequirement = Requirement & { status: FitStatus }

const UNRECOGNIZED_FIELD = /(?:degree|bachelor\S*) (?:in|of)(?! any)/i

const toStatus = (isMet: boolean): FitStatus => (isMet ? "met" : "missing")

/** Returns the skills the person has named that meet `requirement`: MySQL meets "SQL". */
export const findMatchingSkillIds = (
  { conceptIds }: Pick<SkillRequirement, "conceptIds">,
  aboutMe: AboutMe,
) =>
  [...aboutMe.skills, ...findConcepts(aboutMe.experience, "prose")]
    .map(({ id }) => id)
    .filter((id) => conceptIds.some((requiredId) => isKindOf(id, requiredId)))

const assessSkill = (requirement: SkillRequirement, aboutMe: AboutMe): FitStatus => {
  if (findMatchingSkillIds(requirement, aboutMe).length > 0) return "met"
  return requirement.conceptIds.length === 0 || aboutMe.skills.length === 0 ? "unknown" : "missing"
}

const assessLanguage = (
  { conceptIds, level }: LanguageRequirement,
  aboutMe: AboutMe,
): FitStatus => {
  const spoken = aboutMe.languages.filter(({ id }) => conceptIds.includes(id))
  if (spoken.length > 0) {
    return toStatus(
      spoken.some(
        (language) => LANGUAGE_LEVELS.indexOf(language.level) >= LANGUAGE_LEVELS.indexOf(level),
      ),
    )
  }
  // A language listed among the skills has no level.
  if (findMatchingSkillIds({ conceptIds }, aboutMe).length > 0)
    return level === "fluent" ? "unknown" : "met"
  // Few people in Egypt think of listing Arabic.
  return aboutMe.languages.length === 0 || conceptIds.includes("arabic") ? "unknown" : "missing"
}

const assessEducation = (
  { level, fields, quote }: EducationRequirement,
  { education }: AboutMe,
): FitStatus => {
  const ownLevel = findDegreeLevels(education).at(-1)
  const ownFields = findStudyFields(education)
  if (isStillStudying(education) || (!ownLevel && ownFields.length === 0)) return "unknown"
  // «تجارة المنصورة» names a faculty, and so a bachelor's degree.
  if (DEGREE_LEVELS.indexOf(ownLevel ?? "bachelor") < DEGREE_LEVELS.indexOf(level)) return "missing"
  if (fields.length === 0) return UNRECOGNIZED_FIELD.test(quote) ? "unknown" : "met"

  const ownFieldIds = ownFields.flatMap(({ id, countsAs }) => [id, ...countsAs])
  if (fields.some(({ id }) => ownFieldIds.includes(id))) return "met"
  // "Engineering" alone may or may not be the civil engineering that the ad asks for.
  const isTooVague = ownFields.every(({ id }) =>
    fields.some(({ countsAs }) => countsAs.includes(id)),
  )
  return isTooVague ? "unknown" : "missing"
}

const assessRequirement = (requirement: Requirement, aboutMe: AboutMe): FitStatus => {
  switch (requirement.kind) {
    case "skill":
      return assessSkill(requirement, aboutMe)
    case "language":
      return assessLanguage(requirement, aboutMe)
    case "education":
      return assessEducation(requirement, aboutMe)
    case "experience":
      if (requirement.minYears === 0) return "met"
      return aboutMe.experience_years === null
        ? "unknown"
        : toStatus(aboutMe.experience_years >= requirement.minYears)
    case "condition":
      return "unknown"
  }
}

/** Marks each of a posting's requirements as met, missing, or not covered by `aboutMe`. */
export const assessJobFit = (
  job: Pick<Job, "title" | "description">,
  aboutMe: AboutMe,
): AssessedRequirement[] =>
  extractRequirements(job).map((requirement) => ({
    ...requirement,
    status: assessRequirement(requirement, aboutMe),
  }))
