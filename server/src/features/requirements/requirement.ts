import type { LanguageLevel, LocalizedText } from "@sekka/contract"
import type { DegreeLevel, StudyField } from "./education.ts"

export const MAX_QUOTE_LENGTH = 150

interface BaseRequirement {
  label: LocalizedText
  /** The ad's own words, verbatim. */
  quote: string
  isPreferred: boolean
}

export interface SkillRequirement extends BaseRequirement {
  kind: "skill"
  /** Any one of these meets it. Empty for a subject that the vocabulary lacks. */
  conceptIds: string[]
}

export interface LanguageRequirement extends BaseRequirement {
  kind: "language"
  conceptIds: string[]
  level: LanguageLevel
}

export interface EducationRequirement extends BaseRequirement {
  kind: "education"
  level: DegreeLevel
  /** Any one of these meets it. Empty when any field will do. */
  fields: StudyField[]
}

export interface ExperienceRequirement extends BaseRequirement {
  kind: "experience"
  minYears: number
}

export interface ConditionRequirement extends BaseRequirement {
  kind: "condition"
}

export type Requirement =
  | SkillRequirement
  | LanguageRequirement
  | EducationRequirement
  | ExperienceRequirement
  | ConditionRequirement
