import { createLookup, joinAlternatives } from "./patterns.ts"

const SMALL_NUMBERS: Record<string, string> = {
  1: "واحد|one",
  2: "اتنين|اثنين|two|etnee?n",
  3: "[تث]لا[تث]ه?|three|ta?lata?",
  4: "اربعه?|four|arba3a?",
  5: "خمسه?|five|(?:kh|5)ama?sa?",
  6: "سته?|six|sett?a",
  7: "سبعه?|seven|saba?3a?",
  8: "[تث]ما?ن(?:يه|ي)?|eight|taman(?:ya)?",
  9: "تسعه?|nine|tesa?3a?",
  10: "عشره?|ten|3ashara?",
  11: "ا?حداشر|eleven",
  12: "اتناشر|twelve",
  13: "تلا?تاشر|thirteen",
  14: "اربعتاشر|fourteen",
  15: "خمستاشر|fifteen",
  16: "ستاشر|sixteen",
  17: "سبعتاشر|seventeen",
  18: "تما?نتاشر|eighteen",
  19: "تسعتاشر|nineteen",
  20: "عشر[يو]ن|twenty",
  30: "[تث]لا[تث][يو]ن|thirty",
  40: "اربع[يو]ن|forty",
  50: "خمس[يو]ن|fifty",
  60: "ست[يو]ن|sixty",
  70: "سبع[يو]ن|seventy",
  80: "[تث]مان[يو]ن|eighty",
  90: "تسع[يو]ن|ninety",
}

const HUNDRED = "(?:مي[هت]|ما?ئه)"
const LARGE_NUMBERS: Record<string, string> = {
  200: "ميتين|ما?ئتين|meet[ae]+n",
  300: `[تث]لا?[تث]${HUNDRED}`,
  400: `ا?ربع${HUNDRED}`,
  500: `خمس${HUNDRED}`,
  600: `ست${HUNDRED}`,
  700: `سبع${HUNDRED}`,
  800: `[تث]ما?ن${HUNDRED}`,
  900: `تسع${HUNDRED}`,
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

const lookUpValue = createLookup({ ...SMALL_NUMBERS, ...LARGE_NUMBERS })
const lookUpScale = createLookup({ ...SCALES, 1000: `${SCALES[1000]}|k|ك` })
const lookUpFraction = createLookup(FRACTIONS)

const VALUE_WORD = `(?:${joinAlternatives(LARGE_NUMBERS)}|${joinAlternatives(SMALL_NUMBERS)})`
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
