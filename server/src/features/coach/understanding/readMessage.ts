import { createJobQuery, type JobQuery } from "@sekka/contract"
import { isEqual, omit } from "es-toolkit"
import { getConcept, parseJobQuery, type Span } from "#language/index.ts"
import { readTerms, type Term } from "#language/query/readTerms.ts"
import type { CueName } from "./cuePhrases.ts"
import { areOverlapping, findCues } from "./findCues.ts"
import { findListPosition } from "./findListPosition.ts"

const blankSpans = (text: string, spans: Span[]) =>
  spans.reduce(
    (result, { start, end }) =>
      result.slice(0, start) + " ".repeat(end - start) + result.slice(end),
    text,
  )

const omitWording = (query: JobQuery) => omit(query, ["keywords", "wording"])

/** Whether anything in the query was recognized: work, place, level, pay and so on. */
const hasCriteria = (query: JobQuery) => !isEqual(omitWording(query), omitWording(createJobQuery()))

/** Collects the facts about a message from which its intent is decided. */
export const readMessage = (text: string) => {
  const terms = readTerms(text)
  const foundPosition = findListPosition(text)
  // «التجمع الخامس» and "the first job I had" are not positions in a list.
  const isPartOfName = (span: Span) =>
    terms.some(
      (term) =>
        ["place", "concept"].includes(term.type) &&
        areOverlapping(term, span) &&
        term.end - term.start >= span.end - span.start,
    )
  const position = foundPosition && !isPartOfName(foundPosition) ? foundPosition : null
  const cues = findCues(text, terms).filter((cue) => !position || !areOverlapping(cue, position))
  const remainder = parseJobQuery(blankSpans(text, position ? [...cues, position] : cues))
  const hasTerm = (...types: Term["type"][]) => terms.some((term) => types.includes(term.type))

  return {
    text,
    cues,
    hasCue: (...names: CueName[]) => cues.some((cue) => names.includes(cue.value)),
    hasTerm,
    listIndex: position?.index ?? null,
    /** What the message asks for once its cues are taken out. */
    remainder,
    hasCriteria: hasCriteria(remainder) || hasTerm("anywhere"),
    namesWork: remainder.concepts.some((id) => getConcept(id)?.kind !== "skill"),
  }
}

export type MessageReading = ReturnType<typeof readMessage>
