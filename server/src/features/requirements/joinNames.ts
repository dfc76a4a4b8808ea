import type { LocalizedText } from "@sekka/contract"

const ENGLISH_LIST_FORMATS = {
  and: new Intl.ListFormat("en-GB", { type: "conjunction" }),
  or: new Intl.ListFormat("en-GB", { type: "disjunction" }),
}

/** "Excel, SQL and Odoo". Arabic «و» attaches to the next word unless that word is Latin. */
export const joinNames = (names: LocalizedText[], conjunction: "and" | "or"): LocalizedText => ({
  en: ENGLISH_LIST_FORMATS[conjunction].format(names.map(({ en }) => en)),
  ar: names
    .map(({ ar }) => ar)
    .join(conjunction === "and" ? " و" : " أو ")
    .replace(/ و(?=[A-Za-z.])/g, " و "),
})
