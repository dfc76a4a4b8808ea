import { z } from "zod"

export const LANGUAGES = ["ar", "en"] as const
export const languageSchema = z.enum(LANGUAGES)
export type Language = z.infer<typeof languageSchema>

export const localizedTextSchema = z.object({ en: z.string(), ar: z.string() })
export type LocalizedText = z.infer<typeof localizedTextSchema>

const ARABIC_WORD = /[\u0621-\u065F]+/g
const LATIN_WORD = /[A-Za-z]+/g

/**
 * Returns the language of the script that most words use, or null for text without letters.
 * A tie is Arabic, because Arabic sentences borrow English terms and the reverse is rare.
 */
export const detectMainScript = (text: string): Language | null => {
  const arabicWordCount = text.match(ARABIC_WORD)?.length ?? 0
  const latinWordCount = text.match(LATIN_WORD)?.length ?? 0
  if (arabicWordCount + latinWordCount === 0) return null
  return arabicWordCount >= latinWordCount ? "ar" : "en"
}
