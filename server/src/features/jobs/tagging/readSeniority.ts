import type { JobLevel } from "@sekka/contract"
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
      "senior|sr|lead|leader|principal|staff|supervisor|expert|سينيور|اول|مشرفه?|خبير|كبير",
    ),
  ],
  ["mid", compileWords("mid|intermediate")],
]

const YEARS =
  /(?<![\d.])(\d{1,2}) ?(?:(?:-|–|to|:|الي|ل) ?\d{1,2} ?)?\+? ?\)? ?(?:years?|yrs?|سن(?:ه|وات|ين)|اعوام)/gu
const EXPERIENCE = /experience|\bexp\b|خبره/
const EXPERIENCE_DISTANCE = 60
/** Larger figures are ages, or the years that the company has been trading. */
const MAX_REQUIRED_YEARS = 15

const OPEN_TO_BEGINNERS = compileWords(
  "fresh grad\\p{L}*|recent graduates?|entry.level|no (?:prior |previous )?experience|حديثي? التخرج|(?:بدون|من غير|لا يشترط|لا تشترط|مش شرط) (?:ال)?خبره",
)

const findRequiredYears = (description: string) => {
  for (const match of description.matchAll(YEARS)) {
    const years = Number(match[1])
    const start = Math.max(0, match.index - EXPERIENCE_DISTANCE)
    const context = description.slice(start, match.index + match[0].length + EXPERIENCE_DISTANCE)
    if (years <= MAX_REQUIRED_YEARS && EXPERIENCE.test(context)) return years
  }
  return null
}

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
export const readSeniority = (title: string, description: string) => {
  const { text } = normalizeText(description)
  const requiredYears = findRequiredYears(text) ?? (OPEN_TO_BEGINNERS.test(text) ? 0 : null)
  const yearsLevel = requiredYears === null ? null : getLevelForYears(requiredYears)
  return { level: readTitleLevel(title) ?? yearsLevel, requiredYears }
}
