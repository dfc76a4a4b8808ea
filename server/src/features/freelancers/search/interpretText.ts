import { GOVERNORATE_NAMES, type GovernorateId, type RecognizedFilter } from "@sekka/contract"
import { uniqBy } from "es-toolkit"
import type { Span } from "#language/index.ts"
import { readTerms } from "#language/query/readTerms.ts"
import { listNameTerms, listWordTerms } from "./terms.ts"

const MAX_CONCEPT_COUNT = 3
const MAX_WORD_COUNT = 4

/** One way to read the text of a search. */
export interface Interpretation {
  conceptIds: string[]
  /** Index terms for the names or plain words in the text. */
  textTerms: string[]
  city?: GovernorateId
  recognized: RecognizedFilter[]
}

const removeSpan = (text: string, { start, end }: Span) =>
  `${text.slice(0, start).trim()} ${text.slice(end).trim()}`.trim()

const readText = (text: string) => {
  const terms = readTerms(text)
  const conceptTerms = uniqBy(
    terms.filter((term) => term.type === "concept"),
    (term) => term.entry.id,
  )
  const placeTerm = terms.find((term) => term.type === "place")
  return {
    skillFilters: conceptTerms.slice(0, MAX_CONCEPT_COUNT).map((term) => ({
      kind: "skill" as const,
      id: term.entry.id,
      label: term.entry.name,
      remaining_text: removeSpan(text, term),
    })),
    cityFilter: placeTerm && {
      kind: "city" as const,
      id: placeTerm.place.governorateId,
      label: GOVERNORATE_NAMES[placeTerm.place.governorateId],
      remaining_text: removeSpan(text, placeTerm),
    },
    unknownText: terms.flatMap((term) => (term.type === "unknown" ? term.phrase : [])).join(" "),
  }
}

/**
 * Lists the readings of `text` from the strictest to the loosest; the first that anyone matches is
 * used. A word may be a name, as in «كريم النجار», or noise, as in "logo for my pharmacy".
 */
export const interpretText = (text: string): Interpretation[] => {
  const { skillFilters, cityFilter, unknownText } = readText(text)
  const interpretAs = (filters: RecognizedFilter[], textTerms: string[] = []): Interpretation => ({
    conceptIds: filters.map((filter) => filter.id),
    textTerms: textTerms.slice(0, MAX_WORD_COUNT),
    city: cityFilter?.id,
    recognized: cityFilter ? [...filters, cityFilter] : filters,
  })

  const withUnknownWords = [listNameTerms(unknownText), listWordTerms(unknownText)]
    .filter((textTerms) => textTerms.length > 0)
    .map((textTerms) => interpretAs(skillFilters, textTerms))

  const nameTerms = listNameTerms(text)
  const couldBeName = nameTerms.length > 0 && nameTerms.length <= MAX_WORD_COUNT
  const asName = couldBeName ? [{ conceptIds: [], textTerms: nameTerms, recognized: [] }] : []

  const canIgnoreUnknownWords = skillFilters.length > 0 || withUnknownWords.length === 0
  const asWork = canIgnoreUnknownWords
    ? [interpretAs(skillFilters), interpretAs(skillFilters.slice(0, 1))]
    : []

  const isOnlyWork = skillFilters.length > 0 && withUnknownWords.length === 0
  const interpretations = isOnlyWork ? asWork : [...withUnknownWords, ...asName, ...asWork]
  return uniqBy(interpretations, (interpretation) => JSON.stringify(interpretation))
}
