import { formatNumber, type Job, type LocalizedText } from "@sekka/contract"

/** Joins sentences in both languages, leaving out those that do not apply. */
export const joinSentences = (
  ...sentences: (LocalizedText | null | undefined | false)[]
): LocalizedText => {
  const present = sentences.filter((sentence) => typeof sentence === "object" && sentence !== null)
  return {
    en: present
      .map(({ en }) => en)
      .join(" ")
      .trim(),
    ar: present
      .map(({ ar }) => ar)
      .join(" ")
      .trim(),
  }
}

/** Wraps text in a bidirectional isolate, so that it keeps its order inside the other script. */
export const isolateText = (text: string) => `\u2068${text}\u2069`

export const quoteAd = (quote: string): LocalizedText => ({
  en: `The ad says: “${isolateText(quote)}”.`,
  ar: `الإعلان بيقول: «${isolateText(quote)}».`,
})

/** "The ad says EGP 8,000 to 10,000.", or null unless the pay is stated in pounds. */
export const describeStatedPay = ({
  budget_min: min,
  budget_max: max,
  currency,
}: Job): LocalizedText | null => {
  if (currency !== "EGP" || min === null || max === null) return null
  const [low, high] = [formatNumber(min), formatNumber(max)]
  return min === max
    ? { en: `The ad says EGP ${low}.`, ar: `الإعلان كاتب ${low} جنيه.` }
    : { en: `The ad says EGP ${low} to ${high}.`, ar: `الإعلان كاتب من ${low} لحد ${high} جنيه.` }
}
