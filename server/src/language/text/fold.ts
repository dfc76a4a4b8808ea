import { toLatinDigits } from "@sekka/contract"

// NFKD turns hamza and madda into combining marks, so removing marks also unifies أ إ آ ؤ ئ.
const IGNORED_CHARACTER = /[\p{M}\p{Cf}ـ'’`]/gu

const LETTER_VARIANTS: Record<string, string> = {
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
const LETTER_VARIANT = new RegExp(`[${Object.keys(LETTER_VARIANTS).join("")}]`, "g")

/** Removes the differences that readers ignore: case, accents, hamza, ta marbuta, digit script. */
export const foldText = (text: string) =>
  toLatinDigits(text.normalize("NFKD"))
    .toLowerCase()
    .replace(IGNORED_CHARACTER, "")
    .replace(LETTER_VARIANT, (letter) => LETTER_VARIANTS[letter] ?? letter)

export const isArabicWord = (word: string) => /^\p{Script=Arabic}/u.test(word)
