import { detectMainScript, type Language } from "@sekka/contract"
import { isArabicWord } from "../text/fold.ts"
import { FRANCO_STOP_WORDS } from "../text/stopWords.ts"
import { readTerms, type Term } from "./readTerms.ts"

const SAMPLE_LENGTH = 400
const FRANCO_DIGIT = /[a-z][235678][a-z]{2}|^[2357][aeiou][a-z]|[aeiou][237]$/

const getTermLanguage = ({ type, phrase }: Term): Language | null => {
  if (type === "place" || type === "number") return null
  if (isArabicWord(phrase) || FRANCO_STOP_WORDS.includes(phrase)) return "ar"
  if (type === "unknown") return FRANCO_DIGIT.test(phrase) ? "ar" : null
  // Arabic speakers use the English names of jobs and their terms, so those say nothing.
  return ["concept", "level", "jobType", "remote"].includes(type) ? null : "en"
}

/**
 * Returns the language that a typed message is in, counting Franco as Arabic. Returns null when
 * the text could be either, as "flutter developer" could.
 */
export const detectLanguage = (text: string): Language | null => {
  if (detectMainScript(text) === "ar") return "ar"
  const languages = readTerms(text.slice(0, SAMPLE_LENGTH)).map(getTermLanguage)
  const arabicCount = languages.filter((language) => language === "ar").length
  const englishCount = languages.filter((language) => language === "en").length
  if (arabicCount + englishCount === 0) return null
  return arabicCount >= englishCount ? "ar" : "en"
}
