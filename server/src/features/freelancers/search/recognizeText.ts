import { GOVERNORATE_NAMES, type Concept, type RecognizedFilter } from "@sekka/contract"
import { uniqBy } from "es-toolkit"
import {
  findConcepts,
  splitWords,
  suggestConceptIds,
  toConcepts,
  type Span,
} from "#language/index.ts"
import { readTerms } from "#language/query/readTerms.ts"
import { listTypicalServiceIds } from "./workConcepts.ts"

const MAX_SKILL_COUNT = 3
const MIN_COMPLETION_LENGTH = 3

const removeSpan = (text: string, { start, end }: Span) =>
  `${text.slice(0, start).trim()} ${text.slice(end).trim()}`.trim()

const toSkillFilter = ({ id, name }: Concept, remainingText: string): RecognizedFilter => ({
  kind: "skill",
  id,
  label: name,
  remaining_text: remainingText,
})

/** "Logo designer" asks for anyone who sells logos, whatever they call themselves. */
const findNamedService = (occupationId: string, phrase: string) => {
  const serviceIds = listTypicalServiceIds(occupationId)
  const namedIds = splitWords(phrase).flatMap((word) =>
    findConcepts(word, "title").map(({ id }) => id),
  )
  return toConcepts(namedIds.filter((id) => serviceIds.includes(id)))[0]
}

/** Splits the text of a search into the work and the place that it names, and its other words. */
export const recognizeText = (text: string) => {
  const terms = readTerms(text)
  const skillFilters = terms
    .filter((term) => term.type === "concept")
    .map((term) =>
      toSkillFilter(
        findNamedService(term.entry.id, term.phrase) ?? term.entry,
        removeSpan(text, term),
      ),
    )
  const placeTerm = terms.find((term) => term.type === "place")
  return {
    skillFilters: uniqBy(skillFilters, ({ id }) => id).slice(0, MAX_SKILL_COUNT),
    cityFilter: placeTerm && {
      kind: "city" as const,
      id: placeTerm.place.governorateId,
      label: GOVERNORATE_NAMES[placeTerm.place.governorateId],
      remaining_text: removeSpan(text, placeTerm),
    },
    unknownText: terms.flatMap((term) => (term.type === "unknown" ? term.phrase : [])).join(" "),
  }
}

/** Returns the work that half-typed text most likely means, as a list of at most one filter. */
export const completeText = (text: string) =>
  text.length < MIN_COMPLETION_LENGTH
    ? []
    : toConcepts(suggestConceptIds(text).slice(0, 1)).map((concept) => toSkillFilter(concept, ""))
