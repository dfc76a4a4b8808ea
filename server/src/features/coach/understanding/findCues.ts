import { once } from "es-toolkit"
import {
  createPhraseMatcher,
  selectBestMatches,
  splitPhrases,
  tokenize,
  type PhraseMatch,
  type Span,
} from "#language/index.ts"
import { COSTS } from "#language/matching/candidates.ts"
import type { Term } from "#language/query/readTerms.ts"
import { CUE_PHRASES, type CueName } from "./cuePhrases.ts"

export type CueMatch = PhraseMatch<CueName>

const getCueMatcher = once(() =>
  createPhraseMatcher(
    (Object.keys(CUE_PHRASES) as CueName[]).flatMap((name) =>
      splitPhrases(CUE_PHRASES[name]).map((phrase) => ({ phrase, value: name })),
    ),
  ),
)

export const areOverlapping = (first: Span, second: Span) =>
  first.start < second.end && second.start < first.end

/** "CV writer" is an occupation and «عايز» is not a typo, although each resembles a cue. */
const isOutranked = (cue: CueMatch, term: Term) => {
  if (term.type === "unknown" || !areOverlapping(cue, term)) return false
  const isNamedThing = term.type === "concept" || term.type === "place"
  if (isNamedThing && term.end - term.start > cue.end - cue.start) return true
  const isSingleWord = cue.endIndex - cue.startIndex === 1
  return (
    isSingleWord &&
    term.phrase !== cue.phrase &&
    cue.cost > (isNamedThing ? COSTS.derivation : COSTS.prefix)
  )
}

/** Finds the cues in a message, given the `terms` that job search reads in it. */
export const findCues = (text: string, terms: Term[]): CueMatch[] => {
  const matches = getCueMatcher().findMatches(tokenize(text), "query")
  // "How do I write a CV" asks about CVs, although its words also name the occupation.
  const isHowQuestion = matches.some(({ value, startIndex }) => value === "how" && startIndex === 0)
  const rivalTerms = isHowQuestion ? terms.filter(({ type }) => type !== "concept") : terms
  return selectBestMatches(
    matches.filter((cue) => !rivalTerms.some((term) => isOutranked(cue, term))),
  )
}
