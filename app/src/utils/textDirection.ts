import { detectMainScript, type Language } from "@sekka/contract"

type Direction = "ltr" | "rtl"

const ARABIC_LETTER = /[\u0621-\u064A]/
const LATIN_LETTER = /[A-Za-z]/
const LETTER = /[\u0621-\u064AA-Za-z]/
const DIRECTION_MARKS = { ltr: "\u200E", rtl: "\u200F" } as const

export const getDirection = (language: Language): Direction => (language === "ar" ? "rtl" : "ltr")

/** Montserrat has no Arabic glyphs, so one Arabic letter puts the whole text in Alexandria. */
export const getFontScript = (text: string, fallback: Language): Language => {
  if (ARABIC_LETTER.test(text)) return "ar"
  return LATIN_LETTER.test(text) ? "en" : fallback
}

/** The direction of what a person or an ad wrote: that of its main script. */
export const getUserTextDirection = (text: string, fallback: Language) =>
  getDirection(detectMainScript(text) ?? fallback)

/** Interface text follows `language` unless it has no letter of that script, as a name may not. */
export const getInterfaceTextDirection = (text: string, language: Language) => {
  const hasInterfaceScript = (language === "ar" ? ARABIC_LETTER : LATIN_LETTER).test(text)
  return hasInterfaceScript ? getDirection(language) : getUserTextDirection(text, language)
}

/** Returns the mark that makes a first-letter heuristic choose `direction`, or "" if it would. */
export const getDirectionMark = (text: string, direction: Direction) => {
  const firstLetter = LETTER.exec(text)?.[0]
  if (!firstLetter) return ""
  return getUserTextDirection(firstLetter, "en") === direction ? "" : DIRECTION_MARKS[direction]
}
