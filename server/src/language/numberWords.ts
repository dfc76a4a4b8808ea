import { NUMBER_SPELLINGS } from "@sekka/contract"
import { createLookup, joinAlternatives } from "./patterns.ts"

const { 100: HUNDRED, ...VALUES_BELOW_THOUSAND } = NUMBER_SPELLINGS
const VALUES: Record<string, string> = {
  ...VALUES_BELOW_THOUSAND,
  2000: "الفين|الفان|alf(?:ee?|ei|ai|ay|i)n",
}
const SCALES: Record<string, string> = {
  100: `${HUNDRED}|hundred`,
  1000: "الاف|تا?لاف|الفا?|thousand|t?alaa?f|alf",
  1000000: "مليون|ملايين|million",
}
const FRACTIONS: Record<string, string> = {
  "0.5": "نصف?|noss?|a half",
  "0.25": "ربع|rob3",
}

const lookUpValue = createLookup(VALUES)
const lookUpScale = createLookup({ ...SCALES, 1000: `${SCALES[1000]}|k|ك` })
const lookUpFraction = createLookup(FRACTIONS)

const VALUE_WORD = `(?:${joinAlternatives(VALUES)})`
const SCALE_WORD = `(?:${joinAlternatives(SCALES)})`
// «خمستلاف» is written as one word.
const WORD = String.raw`(?:${VALUE_WORD}(?=تا?لاف)|(?:${VALUE_WORD}|${SCALE_WORD})(?!\p{L}))`
const AND = "(?:و ?|(?:we?|and) )"
const FRACTION = String.raw`(?:${joinAlternatives(FRACTIONS)})(?!\p{L})`
const GROUPED_DIGITS = String.raw`[1-9]\d{0,2}(?:[,.٬،']\d{3}| [05]00){1,3}(?!\d)`
const DIGITS = String.raw`(?:${GROUPED_DIGITS}|\d{1,9})(?:[.,٫]\d{1,2})?(?!\d)`
const SHORT_SCALE = String.raw`[kك](?!\p{L})`
const REMAINDER = String.raw`(?: ?${AND}(?:${FRACTION}|(?<=(?:ف|فين) ?و ?)\d{3}(?![\d,.])))?`

/** Matches a number in normalized text: "8.000", "7.5k", «8 الاف», «الفين ونص», "10 alaf". */
export const NUMBER_SOURCE = [
  String.raw`(?<=(?:^|[^\p{L}\d])[بلو]?)${WORD}(?:[ -]?${AND}?${WORD}){0,5}${REMAINDER}`,
  String.raw`${DIGITS} ?(?:${SCALE_WORD}(?!\p{L})|${SHORT_SCALE})${REMAINDER}`,
  DIGITS,
].join("|")

const NUMBER_PART = new RegExp(`${WORD}|${FRACTION}|${DIGITS}|${SHORT_SCALE}`, "gu")
const DECIMAL_SEPARATOR = /[.,٫](?=\d{1,2}$)/

const parseDigits = (digits: string) => {
  const [whole = "", decimals = "0"] = digits.split(DECIMAL_SEPARATOR)
  return Number(`${whole.replace(/\D/g, "")}.${decimals}`)
}

/** Evaluates a match of NUMBER_SOURCE. `scale` is 1000 for "8k" and 1 for "8000". */
export const evaluateNumber = (text: string) => {
  let total = 0
  let group = 0
  let scale = 1
  for (const [part] of text.matchAll(NUMBER_PART)) {
    const partScale = Number(lookUpScale(part))
    const fraction = Number(lookUpFraction(part))
    if (partScale === 100) {
      group = (group || 1) * partScale
    } else if (partScale) {
      total += (group || 1) * partScale
      group = 0
      scale = partScale
    } else if (fraction) {
      total += fraction * scale
    } else {
      const wordValue = Number(lookUpValue(part))
      if (wordValue === 2000) scale = 1000
      group += wordValue || parseDigits(part)
    }
  }
  return { value: Math.round((total + group) * 100) / 100, scale }
}
