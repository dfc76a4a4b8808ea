import { evaluateNumber, NUMBER_SOURCE } from "../numberWords.ts"
import { createLookup, getMatchRange, joinAlternatives, type TextRange } from "../patterns.ts"
import { CURRENCIES } from "./payWords.ts"

/** A number or a range of numbers, which may or may not be money. */
export interface Amount extends TextRange {
  min: number
  max: number
  currency: string | null
  /** 1000 for "8k" and «8 الاف», 1 for "8000". */
  scale: number
}

const CURRENCY = joinAlternatives(CURRENCIES)
const lookUpCurrency = createLookup(CURRENCIES)

// Franco writes letters as digits ("5ebra"), so a number must not touch a Latin letter.
const AMOUNT = new RegExp(
  String.raw`(?:(?<![\p{L}\d])(?<prefix>${CURRENCY}):? ?|(?<![a-z\d]|\d[.,]))` +
    String.raw`(?<number>${NUMBER_SOURCE})` +
    String.raw`(?: ?(?<suffix>${CURRENCY})(?![\p{L}\d])|(?![a-z\d]))`,
  "gu",
)
const NOT_AN_AMOUNT =
  /https?:\/\/\S+|(?<!\S)\S{1,64}@\S+|(?<![\d,.])(?:\+|00?)[12](?:[ -]?\d){8,11}|(?<!\d)\d{1,4}\/\d{1,2}\/\d{1,4}|401 ?\(?k/g
// Between two figures "le" is Franco for "to", not the currency.
const FRANCO_TO = /(?<=\dk? )le(?= \d+(?:00|k| ?t?ala?f))/g
const RANGE_CONNECTOR = /^ ?(?:[-–—~:/_]{1,2}|ل|لل|الي|لحد|حتي|او|to|or|l|le|ela|le?7ad) ?$/
const BETWEEN_CONNECTOR = /^ ?(?:و|and) ?$/
const BETWEEN = /(?:بين|between) ?$/
const MAX_RANGE_RATIO = 25

const toAmount = (match: RegExpExecArray): Amount => {
  const { prefix, number = "", suffix } = match.groups ?? {}
  const { value, scale } = evaluateNumber(number)
  // "$148,900 SGD": the code after the number is more exact than the sign before it.
  const currency = lookUpCurrency(suffix ?? prefix ?? "")
  return { ...getMatchRange(match), min: value, max: value, currency, scale }
}

const joinRange = (text: string, low: Amount, high: Amount): Amount | null => {
  const gap = text.slice(low.end, high.start).replace(/ +/g, " ")
  const isBetween =
    BETWEEN_CONNECTOR.test(gap) && BETWEEN.test(text.slice(Math.max(0, low.start - 8), low.start))
  if (low.min !== low.max || !(RANGE_CONNECTOR.test(gap) || isBetween)) return null

  // «من 6 ل 7 الاف» states the scale once.
  const min = low.scale === 1 && low.min * high.scale <= high.max ? low.min * high.scale : low.min
  if (min > high.max || (min > 0 && high.max / min > MAX_RANGE_RATIO)) return null
  return {
    ...high,
    start: low.start,
    min: min || high.max,
    currency: high.currency ?? low.currency,
  }
}

/** Finds the numbers and ranges in normalized text, except those in phones, dates and links. */
export const findAmounts = (text: string) => {
  const maskedText = text
    .replace(NOT_AN_AMOUNT, (match) => "#".repeat(match.length))
    .replace(FRANCO_TO, "to")
  const amounts: Amount[] = []
  for (const match of maskedText.matchAll(AMOUNT)) {
    const amount = toAmount(match)
    const previous = amounts.at(-1)
    const range = previous && joinRange(maskedText, previous, amount)
    if (range) amounts.pop()
    amounts.push(range ?? amount)
  }
  return amounts.filter(({ max }) => max > 0)
}
