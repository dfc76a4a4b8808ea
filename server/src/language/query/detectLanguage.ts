import { detectMainScript, type Language } from "@sekka/contract"
import { isArabicWord } from "../text/fold.ts"
import { isPlainlyFranco } from "../text/stopWords.ts"
import { readTerms } from "./readTerms.ts"

interface AnyTerm {
  type: string
  phrase: string
}

const SAMPLE_LENGTH = 400

const getTermLanguage = ({ type, phrase }: AnyTerm): Language | null => {
  if (type === "place" || type === "number") return null
  if (isArabicWord(phrase)) return "ar"
  if (type !== "concept" && isPlainlyFranco(phrase)) return "ar"
  if (type === "unknown") return null
  // Arabic speakers use the English names of jobs and their terms, so those say nothing.
  return ["concept", "level", "jobType", "remote"].includes(type) ? null : "en"
}

/**
 * Returns the language that a typed message is in, counting Franco as Arabic. Returns null when
 * the text could be either, as "flutter developer" could.
 */
export const detectLanguage = (
  text: string,
  read: (text: string) => AnyTerm[] = readTerms,
): Language | null => {
  if (detectMainScript(text) === "ar") return "ar"
  const languages = read(text.slice(0, SAMPLE_LENGTH)).map(getTermLanguage)
  const arabicCount = languages.filter((language) => language === "ar").length
  const englishCount = languages.filter((language) => language === "en").length
  if (arabicCount + englishCount === 0) return null
  return arabicCount >= englishCount ? "ar" : "en"
}
