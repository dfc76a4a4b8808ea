import { isArabicWord } from "./fold.ts"

const ARABIC_ARTICLE = /^ال(?=.{3})/
const ARABIC_INFLECTION = /(?<=.{3})(ات|ين|ون|ه|اء|ا)$/
const ARABIC_PREFIXES = [/^و/, /^و?[بفكع](?=ال)/, /^و?لل/, /^و?[بلفك]/]
const MIN_ARABIC_STEM_LENGTH = 3

/** Patterns that give the singular of an irregular plural, or the «يفعل» form of a verb. */
const ARABIC_BASE_FORM_PATTERNS: [RegExp, string][] = [
  [/^(..)ا(..)$/, "$1$2"], // مخازن
  [/^(..)ا(.)ي(.)$/, "$1$2و$3"], // مناديب
  [/^(..)ا(.)ي(.)$/, "$1$2ي$3"], // تصاميم
  [/^(.)(.)ا(.)$/, "$1ا$2$3"], // عمال
  [/^(..)(.)اء?$/, "$1ي$2"], // أمناء
  [/^(..)و(.)$/, "$1$2"], // بنوك
  [/^(.{4,})[يو]$/, "$1"], // مهندسي
  [/^(?:ب[ايت]?|ا)(.{3,})$/, "ي$1"], // بصمم
]

const ENGLISH_DERIVATION = /(?<=.{4})(ment|ing|(?<=at)ion|ist|er|or|al|e|y)$/

/** These only look like forms of a shorter word: «بوابة» is a gate, not a woman «بواب». */
const UNINFLECTED_WORDS = new Set(
  "بوابه بوابات محصله محاضره محاضرات مقاولات فيشه باطنه حرفيه تركيا المانيا ايطاليا اسبانيا روسيا".split(
    " ",
  ),
)

const stemArabicWord = (word: string) => {
  const noun = word.replace(ARABIC_ARTICLE, "")
  const isUninflected = UNINFLECTED_WORDS.has(word) || UNINFLECTED_WORDS.has(noun)
  return isUninflected ? noun : noun.replace(ARABIC_INFLECTION, "")
}

const stemEnglishWord = (word: string) =>
  word
    .replace(/(?<=.{3})ies$/, "y")
    .replace(/(?<=ss|sh|ch|x)es$/, "")
    .replace(/(?<=.{2}[^siu])s$/, "")
    .replace(/(?<=.{4})is(?=e|ation|ing)/, "iz")

/** Removes the article and the endings of number and gender from a folded word. */
export const stemWord = (word: string) =>
  isArabicWord(word) ? stemArabicWord(word) : stemEnglishWord(word)

/** Returns what is left of a folded Arabic word without each prefix (و، ب، ل…) that it may have. */
export const removeArabicPrefixes = (word: string) =>
  ARABIC_PREFIXES.filter((prefix) => prefix.test(word))
    .map((prefix) => word.replace(prefix, ""))
    .filter((rest) => rest.length >= MIN_ARABIC_STEM_LENGTH || rest === "مش")

/** Returns the singulars or the verbs of which a folded Arabic word could be a form. */
export const guessArabicBaseForms = (word: string) => {
  const bareWord = word.replace(ARABIC_ARTICLE, "")
  return ARABIC_BASE_FORM_PATTERNS.filter(([form]) => form.test(bareWord)).map(([form, baseForm]) =>
    bareWord.replace(form, baseForm),
  )
}

/** Compares two words of one stem. A final ه and a final ا sound the same. */
export const hasSameEnding = (first: string, second: string) =>
  first.slice(-2).replace(/ه$/, "ا") === second.slice(-2).replace(/ه$/, "ا")

export const isPlural = (word: string) => /(ات|ين|ون|[^siu]s)$/.test(word)

/** Returns the root that a family of English words shares: recruiter, recruiting, recruitment. */
export const getEnglishRoot = (word: string) =>
  stemEnglishWord(word)
    .replace(ENGLISH_DERIVATION, "")
    .replace(ENGLISH_DERIVATION, "")
    .replace(/(.)\1$/, "$1")
