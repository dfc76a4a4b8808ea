import { formatNumber, type Job, type LocalizedText } from "@sekka/contract"
import { compact } from "es-toolkit"

export const joinTexts = (
  parts: (LocalizedText | null | undefined | false)[],
  separator = " ",
): LocalizedText => ({
  en: compact(parts)
    .map(({ en }) => en)
    .join(separator),
  ar: compact(parts)
    .map(({ ar }) => ar)
    .join(separator),
})

/** For text that is already in the reply's language, or that is a name. */
export const toUntranslatedText = (text: string): LocalizedText => ({ en: text, ar: text })

export const formatJobName = ({ title, company }: Pick<Job, "title" | "company">): LocalizedText =>
  company
    ? { en: `${title} at ${company}`, ar: `وظيفة ${title} في ${company}` }
    : { en: title, ar: `وظيفة ${title}` }

export const appendCount = (label: LocalizedText, count: number) =>
  joinTexts([label, toUntranslatedText(`(${formatNumber(count)})`)])
