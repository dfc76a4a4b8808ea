import type { JobQuery, Language } from "@sekka/contract"
import { compact, difference } from "es-toolkit"
import { listQueryChips } from "#language/index.ts"
import { messages } from "./messages.ts"

/** Words a query as "Accounting in Dakahlia or remote", and lists the chips that this leaves out. */
export const describeQuery = (query: JobQuery, language: Language) => {
  const chips = listQueryChips(query)
  const getChips = (...fields: (keyof JobQuery)[]) =>
    chips.filter(({ id }) => fields.some((field) => id.startsWith(field)))

  const workChips =
    query.concepts.length > 0 ? getChips("concepts") : getChips("background", "keywords")
  const placeChips = getChips("towns", "cities")
  const remoteChips = query.remote ? getChips("remote") : []

  const comma = messages.listSeparator[language]
  const work =
    workChips.map(({ label }) => label[language]).join(comma) || messages.anyWork[language]
  const places = compact([
    ...placeChips.map(({ label }) => label[language]),
    query.remote && messages.remote[language],
  ]).join(` ${messages.or[language]} `)
  const separator = placeChips.length > 0 ? ` ${messages.inPlace[language]} ` : comma

  return {
    label: compact([work, places]).join(separator),
    chips: difference(chips, [...workChips, ...placeChips, ...remoteChips]),
  }
}
