import { toLatinDigits } from "@sekka/contract"

// NFKD turns hamza and madda into combining marks, so removing marks also unifies أ إ آ ؤ ئ.
const IGNORED_CHARACTER = /[\p{M}\p{Cf}ـ'’`]/gu

export const LETTER_VARIANTS: Record<string, string> = {
  ة: "ه",
  ى: "ي",
  ی: "ي",
  ٱ: "ا",
  ک: "ك",
  ڤ: "ف",
  پ: "ب",
  چ: "ج",
  گ: "ج",
}

/** Creates a function that replaces each character that is a key of `replacements`. */
export const createCharacterReplacer = (replacements: Record<string, string>) => {
  const pattern = new RegExp(`[${Object.keys(replacements).join("")}]`, "g")
  return (text: string) =>
    text.replace(pattern, (character) => replacements[character] ?? character)
}

const replaceLetterVariants = createCharacterReplacer(LETTER_VARIANTS)

/** Removes the differences that readers ignore: case, accents, hamza, ta marbuta, digit script. */
export const foldText = (text: string) =>
  replaceLetterVariants(
    toLatinDigits(text.normalize("NFKD")).toLowerCase().replace(IGNORED_CHARACTER, ""),
  )

export const isArabicWord = (word: string) => /^\p{Script=Arabic}/u.test(word)
