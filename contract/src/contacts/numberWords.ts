import { NUMBER_SPELLINGS } from "./numberSpellings.ts"

/** Words that stand for digits only when a number is dictated: «وان تو», «تلات خمسات». */
const DICTATION_SPELLINGS = [
  ["0", "zero|oh|o|زي?رو+|صفر|z[ie]+ro+|s[ei]fe?r"],
  ["00", "زيروهين|صفرين|اصفار|hundred"],
  ["1", "وان|احدي?|وحايد|i"],
  ["2", "تو|اثن[اي]|اتنينات"],
  ["3", "[ثس]ري|تلات(?:ات|تين)"],
  ["4", "فور|اربع(?:ات|تين)"],
  ["5", "فايف|خمس(?:ات|تين)"],
  ["6", "سي?كس|ست(?:ات|تين)"],
  ["7", "سي?في?ن|سبع(?:ات|تين)"],
  ["8", "ايت|تما?ني(?:ات|تين)"],
  ["9", "ناين|تسع(?:ات|تين)"],
] as const

// Larger numbers come first, so that "sixteen" is not read as "six".
const ENTRIES = [...DICTATION_SPELLINGS, ...Object.entries(NUMBER_SPELLINGS)].reverse()
const SPELLING = `(?:و|we?)?(?:${ENTRIES.map(([, spellings]) => `(${spellings})`).join("|")})`
const WHOLE_NUMBER_WORD = new RegExp(`^${SPELLING}$`)
const NUMBER_WORD_OR_DIGIT = new RegExp(String.raw`${SPELLING}|\d`, "g")
const MIN_JOINED_LENGTH = 7

const getDigits = (match: RegExpExecArray) =>
  ENTRIES[match.slice(1).findIndex(Boolean)]?.[0] ?? match[0]

/** Returns the digits that a normalized `word` stands for, also for "zero1zero", or null. */
export const parseNumberWord = (word: string) => {
  const match = WHOLE_NUMBER_WORD.exec(word)
  if (match) return getDigits(match)
  if (word.length < MIN_JOINED_LENGTH || /^[\do]+$/.test(word)) return null
  const parts = [...word.matchAll(NUMBER_WORD_OR_DIGIT)]
  return parts.map(([part]) => part).join("") === word ? parts.map(getDigits).join("") : null
}

/** Returns how often the digit after `precedingText` counts: 2 for "double", 3 for "triple". */
export const parseRepeatCount = (precedingText: string) => {
  if (/(?:double|دبل|دوبل)\s$/.test(precedingText)) return 2
  return /(?:triple|تري?بل)\s$/.test(precedingText) ? 3 : 1
}
