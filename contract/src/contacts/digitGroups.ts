import type { TextRange } from "./normalizeText.ts"
import { parseNumberWord, parseRepeatCount } from "./numberWords.ts"
import { findRanges, getMatchRange, LETTER, toAlternation, toWordPattern } from "./patterns.ts"

/** An unbroken run of digits, or one number word. */
export interface DigitGroup extends TextRange {
  digits: string
  isSpelled: boolean
  /** What lies between the previous group and this one. */
  gap: "separator" | "words" | "distant"
  /** Part of a date, time, colour, size, decimal or amount with a unit. */
  isQuantity: boolean
}

const MAX_SEPARATOR_LENGTH = 10
const MAX_WORD_GAP_LENGTH = 60

const TOKEN = /[a-z\d]+|[\u0621-\u064A]+/g
// The letters o, l and i pass for 0 and 1, except where they belong to an adjoining word.
const DIGIT_RUN = /(?:^[oli]{1,4})?\d(?:[oli]{0,4}\d)*(?:[oli]{1,4}$)?/g
const ANY_LETTER = new RegExp(LETTER)
const SEPARATOR_WORD = new RegExp(
  toWordPattern("و ثم شرطه مسافه دبل دوبل تري?بل we? and then dash dot space double triple"),
  "g",
)

const UNIT = toAlternation(`
  egp le pounds? usd k gene+h? px cm mm kg am pm ج جم جنيه جنيها دولار الف سم متر بكسل كلمه`)

const QUANTITY = new RegExp(
  [
    String.raw`(?<!\d[/.-]?)[0-3]?\d([/.-])[0-3]?\d\1(?:19|20)?\d\d(?!\1?\d)`,
    String.raw`(?<!\d)[0-3]?\d\s?[/.\s-]\s?[01]?\d\s?[/.\s-]\s?20[2-4]\d(?!\d)`,
    String.raw`(?<=[a-z][_-])[0-3]\d[01]\d20[2-4]\d(?!\d)`,
    String.raw`(?<!\d)(?:19|20)\d\d([/.-])[01]?\d\2[0-3]?\d(?!\d)`,
    String.raw`(?<!\d/?)(?:[0-3]?\d/[01]?\d|\d{1,4}/20\d\d)(?!/?\d)`,
    String.raw`(?<!\d:?)[0-2]?\d(?::[0-5]\d){1,2}(?:[,.]\d{3})?(?!:?\d)`,
    String.raw`(?<!\d[,.]?)[1-9]\d{0,2}(?:(?:,\d{3})+|\.\d{1,8})(?![,.]?\d)`,
    String.raw`#[\da-f]{6}(?:[\da-f]{2})?(?!\d)`,
    String.raw`(?<!\d)[1-9]\d{0,9}\s?(?:[%٪$]|${UNIT}(?!${LETTER}|\d))`,
    String.raw`(?<![\dx×*])[1-9]\d{1,3}(?:\s?[x×*]\s?[1-9]\d{1,3}){1,2}(?!\d)`,
  ].join("|"),
  "g",
)

const classifyGap = (gapText: string): DigitGroup["gap"] => {
  if (gapText.length > MAX_WORD_GAP_LENGTH) return "distant"
  if (gapText.length === 1) return "separator"
  const symbols = gapText.replace(SEPARATOR_WORD, "")
  return symbols.length <= MAX_SEPARATOR_LENGTH && !ANY_LETTER.test(symbols) ? "separator" : "words"
}

const readToken = (token: RegExpExecArray) => {
  const spelledDigits = parseNumberWord(token[0])
  if (spelledDigits) return [{ ...getMatchRange(token), digits: spelledDigits, isSpelled: true }]
  return [...token[0].matchAll(DIGIT_RUN)].map((run) => ({
    start: token.index + run.index,
    end: token.index + run.index + run[0].length,
    digits: run[0].replace(/o/g, "0").replace(/[li]/g, "1"),
    isSpelled: false,
  }))
}

/** Franco uses single digits as letters, as in "ba3den" and "3ala". */
const isFrancoWord = (token: string) =>
  /^[a-z]*(?:[2-8][a-z]+){0,3}[2-8]?$/.test(token) && /[a-z]{2}/.test(token)

/** The Arabic zero is a dot, so «.١.» passes for 010. */
const restoreDottedZeros = (text: string) =>
  text.replace(/(?<![\w.])\.1\.(?=[\d.]{0,5}\d{3})[\d.]{8}(?!\d)/g, (number) =>
    number.replace(/\./g, "0"),
  )

/** Removes number words that only describe the digits: «واخر اربعه 3371». */
export const omitSpelledGroups = (groups: DigitGroup[]) =>
  groups.flatMap((group, index): DigitGroup | [] => {
    if (group.isSpelled) return []
    if (!groups[index - 1]?.isSpelled) return group
    const previous = groups
      .slice(0, index)
      .filter(({ isSpelled }) => !isSpelled)
      .at(-1)
    const isDistant = group.start - (previous?.end ?? 0) > MAX_WORD_GAP_LENGTH
    return { ...group, gap: isDistant ? "distant" : "words" }
  })

export const findDigitGroups = (normalizedText: string): DigitGroup[] => {
  const text = restoreDottedZeros(normalizedText)
  const groups = [...text.matchAll(TOKEN)].flatMap((token) =>
    readToken(token).filter(({ isSpelled }) => isSpelled || !isFrancoWord(token[0])),
  )
  const quantities = groups.length > 0 ? findRanges(text, QUANTITY) : []

  return groups.map((group, index) => {
    const gapText = text.slice(groups[index - 1]?.end ?? 0, group.start)
    return {
      ...group,
      digits: group.digits.repeat(group.digits.length === 1 ? parseRepeatCount(gapText) : 1),
      gap: classifyGap(gapText),
      isQuantity: quantities.some(({ start, end }) => start <= group.start && group.end <= end),
    }
  })
}
