import { detectMainScript } from "@sekka/contract"
import { maxBy } from "es-toolkit"
import type { FieldReader } from "./fieldReader.ts"
import { toPlainText } from "./plainText.ts"

const SECTIONS = [
  { field: "responsibilities", heading: { en: "Responsibilities", ar: "المهام" } },
  { field: "requirements", heading: { en: "Requirements", ar: "المتطلبات" } },
  { field: "benefits", heading: { en: "Benefits", ar: "المميزات" } },
  { field: "contact", heading: { en: "How to apply", ar: "للتقديم" } },
] as const

const readLongestText = (texts: string[]) =>
  maxBy(texts.map(toPlainText), ({ length }) => length) ?? ""

/** Joins the description with the sections that some sources keep in fields of their own. */
export const readDescription = ({ getTexts }: FieldReader) => {
  const body = readLongestText([...getTexts("description"), ...getTexts("summary")])
  const sections = SECTIONS.flatMap(({ field, heading }) => {
    const items = getTexts(field).map(toPlainText)
    const text = items.length > 1 ? items.map((item) => `• ${item}`).join("\n") : items[0]
    if (!text || body.includes(text)) return []
    return { field, text: `${heading[detectMainScript(body || text) ?? "en"]}:\n${text}` }
  })
  if (!body && sections.every(({ field }) => field === "contact")) return ""
  return [body, ...sections.map(({ text }) => text)].join("\n\n").trim()
}
