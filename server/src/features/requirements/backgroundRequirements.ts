import type { LocalizedText } from "@sekka/contract"
import { normalizeText } from "#language/patterns.ts"
import { isPreferredAt, type AdClause } from "./adSections.ts"
import { excerptClause } from "./clauses.ts"
import { CONDITIONS } from "./conditions.ts"
import {
  findDegreeLevels,
  findStudyFields,
  type DegreeLevel,
  type StudyField,
} from "./education.ts"
import { findExperienceYears, formatYears } from "./experienceYears.ts"
import { joinNames } from "./joinNames.ts"
import {
  MAX_QUOTE_LENGTH,
  type ConditionRequirement,
  type EducationRequirement,
  type ExperienceRequirement,
} from "./requirement.ts"

/** A larger figure is the company's history or a candidate's age. */
const MAX_REQUIRED_YEARS = 17
const MAX_NAMED_FIELD_COUNT = 2

const DEGREE_NAMES: Record<DegreeLevel, LocalizedText> = {
  diploma: { en: "A diploma", ar: "مؤهل متوسط" },
  bachelor: { en: "A degree", ar: "مؤهل عالي" },
  master: { en: "A postgraduate degree", ar: "دراسات عليا" },
}

const quoteClause = (clause: AdClause, index: number) => ({
  quote: excerptClause(clause.text, index, MAX_QUOTE_LENGTH),
  isPreferred: isPreferredAt(clause, index),
})

const describeDegree = (level: DegreeLevel, fields: StudyField[]): LocalizedText => {
  const degree = DEGREE_NAMES[level]
  if (fields.length === 0) return degree
  const names = joinNames(
    fields.slice(0, MAX_NAMED_FIELD_COUNT).map(({ name }) => name),
    "or",
  )
  return { en: `${degree.en} in ${names.en}`, ar: `${degree.ar}: ${names.ar}` }
}

const describeExperience = (minYears: number): LocalizedText => {
  if (minYears === 0) return { en: "No experience needed", ar: "مش محتاجة خبرة" }
  const years = formatYears(minYears)
  return { en: `${years.en} of experience`, ar: `خبرة ${years.ar}` }
}

export const readEducationRequirement = (clause: AdClause): EducationRequirement[] => {
  const [level, ...higherLevels] = findDegreeLevels(clause.text)
  if (!level) return []
  const fields = findStudyFields(clause.text)
  const { quote, isPreferred } = quoteClause(clause, 0)
  // In "Bachelor's degree, master's preferred", only the higher level is optional.
  return [
    {
      kind: "education",
      level,
      fields,
      label: describeDegree(level, fields),
      quote,
      isPreferred: isPreferred && higherLevels.length === 0,
    },
  ]
}

export const readExperienceRequirement = (clause: AdClause): ExperienceRequirement[] => {
  const minYears = findExperienceYears(clause.text)
  if (minYears === null || minYears > MAX_REQUIRED_YEARS) return []
  const index = Math.max(clause.text.search(/\d/), 0)
  return [
    {
      kind: "experience",
      minYears,
      label: describeExperience(minYears),
      ...quoteClause(clause, index),
    },
  ]
}

export const readConditions = (clause: AdClause) => {
  const normalized = normalizeText(clause.text).text
  return CONDITIONS.flatMap(({ label, pattern }): ConditionRequirement[] => {
    const index = normalized.search(pattern)
    return index < 0 ? [] : [{ kind: "condition", label, ...quoteClause(clause, index) }]
  })
}
