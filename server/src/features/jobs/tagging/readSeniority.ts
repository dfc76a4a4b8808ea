import type { JobLevel } from "@sekka/contract"
import { findExperienceYears } from "#features/requirements/experienceYears.ts"
import { getLevelForYears, VOCABULARY } from "#language/index.ts"
import { compileWords, normalizeText } from "#language/patterns.ts"

/** In these titles "manager" names the work, not a rank above a team. */
const INDIVIDUAL_MANAGER = compileWords(
  "(?:account|product|project|program|office|community|media|success|relationship|case) managers?|مديره? (?:مكتب|مشروع|منتج|صفح\\p{L}+)",
  "g",
)

/** In order of precedence: an "Assistant Manager" is not yet a manager. */
const TITLE_LEVELS: [JobLevel, RegExp][] = [
  [
    "entry",
    compileWords(
      "intern(?:ship)?s?|trainees?|junior|jr|entry|fresh|graduates?|متدربه?|مبتدئه?|حديثي? التخرج",
    ),
  ],
  ["senior", compileWords("(?:assistant|deputy) (?:\\p{L}+ )?manager")],
  ["manager", compileWords("manager|director|head|chief|vp|president|c[eftom]o|مديره?|رئيسه?")],
  [
    "senior",
    compileWords(
      "senior|sr|lead(?! gen)|leader|principal|staff (?=.*engineer)\\p{L}+|supervisor|expert|سينيور|اول|مشرفه?|خبير|كبير",
    ),
  ],
  ["mid", compileWords("mid|intermediate")],
]

const SENTENCE_BREAK = /\n|(?<=[.;])\s/
const MAY_STATE_EXPERIENCE = /exp|year|grad|خبر|تخرج/i
/** Larger figures are ages, or the years that the company has been trading. */
const MAX_REQUIRED_YEARS = 15

const findRequiredYears = (description: string) =>
  description
    .split(SENTENCE_BREAK)
    .filter((sentence) => MAY_STATE_EXPERIENCE.test(sentence))
    .map(findExperienceYears)
    .find((years) => years !== null && years <= MAX_REQUIRED_YEARS) ?? null

export const readTitleLevel = (title: string) => {
  const rankWords = normalizeText(title).text.replace(INDIVIDUAL_MANAGER, "")
  return TITLE_LEVELS.find(([, pattern]) => pattern.test(rankWords))?.[0] ?? null
}

const MANAGER_OCCUPATION_IDS = new Set(
  VOCABULARY.filter(
    ({ kind, name }) => kind === "occupation" && readTitleLevel(name.en) === "manager",
  ).map(({ id }) => id),
)

export const isManagerOccupation = (conceptId: string) => MANAGER_OCCUPATION_IDS.has(conceptId)

/** Reads a job's level, and the fewest years of experience that it accepts. */
export const readSeniority = (title: string, description: string, occupationId = "") => {
  const occupationLevel = isManagerOccupation(occupationId) ? "manager" : null
  const requiredYears = findRequiredYears(description)
  const yearsLevel = requiredYears === null ? null : getLevelForYears(requiredYears)
  return { level: readTitleLevel(title) ?? occupationLevel ?? yearsLevel, requiredYears }
}
