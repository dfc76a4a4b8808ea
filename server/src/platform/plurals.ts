import { formatNumber, type LocalizedText } from "@sekka/contract"

/** `#` stands for the number. A missing Arabic form falls back to `other`. */
export interface PluralForms {
  en: { one: string; other: string }
  ar: { zero?: string; one: string; two: string; few: string; many?: string; other: string }
}

const arabicPluralRules = new Intl.PluralRules("ar")

/** Words a count in both languages: "2 jobs" and «وظيفتين». */
export const formatCount = (count: number, { en, ar }: PluralForms): LocalizedText => ({
  en: (count === 1 ? en.one : en.other).replace("#", formatNumber(count)),
  ar: (ar[arabicPluralRules.select(count)] ?? ar.other).replace("#", formatNumber(count)),
})
