import type { GovernorateId, RecognizedFilter } from "@sekka/contract"
import { isEqual, uniqWith } from "es-toolkit"
import { findConcepts } from "#language/index.ts"
import { completeText, recognizeText } from "./recognizeText.ts"
import { listFullNameTerms, listNameTerms, listWordTerms } from "./terms.ts"

const MAX_WORD_COUNT = 4

/** One way to read the text of a search. */
export interface Interpretation {
  conceptIds: string[]
  /** Index terms for the names or plain words in the text. */
  textTerms: string[]
  city?: GovernorateId
  recognized: RecognizedFilter[]
}

const interpretAsName = (textTerms: string[]): Interpretation[] => {
  const couldBeName = textTerms.length > 0 && textTerms.length <= MAX_WORD_COUNT
  return couldBeName ? [{ conceptIds: [], textTerms, city: undefined, recognized: [] }] : []
}

/**
 * Lists the readings of `text` from the strictest to the loosest; the first that anyone matches is
 * used. A word may be a name, as in «كريم النجار», or noise, as in "logo for my pharmacy".
 */
export const interpretText = (text: string): Interpretation[] => {
  const { skillFilters, cityFilter, unknownText } = recognizeText(text)
  const interpretAs = (filters: RecognizedFilter[], textTerms: string[] = []): Interpretation => ({
    conceptIds: filters.map((filter) => filter.id),
    textTerms: textTerms.slice(0, MAX_WORD_COUNT),
    city: cityFilter?.id,
    recognized: cityFilter ? [...filters, cityFilter] : filters,
  })

  const withUnknownWords = [listNameTerms(unknownText), listWordTerms(unknownText)]
    .filter((textTerms) => textTerms.length > 0)
    .map((textTerms) => interpretAs(skillFilters, textTerms))
  const asName = interpretAsName(listNameTerms(text))
  const asAllWork = interpretAs(skillFilters)
  const asFirstWork = interpretAs(skillFilters.slice(0, 1))

  const listCandidates = () => {
    const hasWork = skillFilters.length > 0
    if (unknownText === "" && !hasWork) return [...asName, asAllWork]
    if (unknownText === "") {
      // As Franco, "Sayed" could be a fisherman and "Naggar" a carpenter. Only given names win.
      const isWorkGuessed = findConcepts(text, "title").length === 0
      const asGivenName = isWorkGuessed ? interpretAsName(listFullNameTerms(text)) : []
      return [...asGivenName, asAllWork, asFirstWork, ...asName]
    }
    const looseReadings = hasWork
      ? [asAllWork, asFirstWork]
      : completeText(text).map((filter) => interpretAs([filter]))
    return [...withUnknownWords, ...asName, ...looseReadings]
  }
  return uniqWith(listCandidates(), isEqual)
}
