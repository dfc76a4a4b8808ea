import type { LanguageLevel } from "@sekka/contract"
import { compileWords, normalizeText } from "#language/patterns.ts"

const FLUENT = compileWords(
  "fluent(?:ly)?|fluency|excellent|native|mother tongue|advanced|c[12]|طلاقه|ممتازه?|اتقان|لغه (?:ال)?ام|فلوينت",
)
const BASIC = compileWords(
  "basics?|beginner|fair|weak|a little|a[12]|مبتدئه?|ضعيفه?|بسيطه?|اساسيات|مقبوله?|شويه|علي قدي",
)

/** Reads how well a language is spoken from the words around its name. */
export const findLanguageLevel = (text: string): LanguageLevel => {
  const normalized = normalizeText(text).text
  if (BASIC.test(normalized)) return "basic"
  return FLUENT.test(normalized) ? "fluent" : "good"
}
