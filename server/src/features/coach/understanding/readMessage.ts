import { createJobQuery, type JobQuery } from "@sekka/contract"
import { isEqual, omit } from "es-toolkit"
import { getConcept, hasSubject, parseJobQuery, type Span } from "#language/index.ts"
import { readTerms, type Term } from "#language/query/readTerms.ts"
import { blankSpans } from "#language/text/blankSpans.ts"
import type { CueName } from "./cuePhrases.ts"
import { areOverlapping, findCues } from "./findCues.ts"
import { findListPosition } from "./findListPosition.ts"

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
  const hasCue = (...names: CueName[]) => cues.some((cue) => names.includes(cue.value))
  // The "need" of "what skills do I need" and the "job" of "I got the job" request nothing.
  const isInsideCue = (term: Term) =>
    ["request", "job"].includes(term.type) &&
    cues.some((cue) => cue.value !== "anyWork" && areOverlapping(cue, term))
  const hasTerm = (...types: Term["type"][]) =>
    terms.some((term) => types.includes(term.type) && !isInsideCue(term))
  const listIndex = position?.index ?? null

  return {
    text,
    cues,
    hasCue,
    hasTerm,
    listIndex,
    /** What the message asks for once its cues are taken out. */
    remainder,
    hasCriteria: hasCriteria(remainder) || hasTerm("anywhere"),
    namesWork: remainder.concepts.some((id) => getConcept(id)?.kind !== "skill"),
    /** "Call centre job with an interview this week" asks for jobs, whatever else it mentions. */
    isJobRequest: hasSubject(remainder) || (hasCriteria(remainder) && hasTerm("job", "request")),
    pointsAtJob: listIndex !== null || hasCue("thisJob"),
  }
}

export type MessageReading = ReturnType<typeof readMessage>
