import { once } from "es-toolkit"
import {
  createPhraseMatcher,
  type PhraseEntry,
  type PhraseMatch,
} from "../matching/phraseMatcher.ts"
import { selectBestMatches } from "../matching/selectMatches.ts"
import { BARE_TOWN_PHRASES, PLACE_PHRASES, type Place } from "../places/placePhrases.ts"
import {
  ARABIC_STOP_WORDS,
  ENGLISH_STOP_WORDS,
  FRANCO_STOP_WORDS,
  isStopWord,
} from "../text/stopWords.ts"
import { splitPhrases, tokenize, type Span, type Token } from "../text/tokenize.ts"
import { CONCEPT_PHRASES, type ConceptSense } from "../vocabulary/conceptPhrases.ts"
import { CUE_PHRASES, type Cue } from "./cues.ts"

type Meaning =
  | Cue
  | ({ type: "concept" } & ConceptSense)
  | { type: "place"; place: Place }
  | { type: "number"; value: number }
  | { type: "stopWord" | "unknown" }

/** A word or phrase of a typed request, with what it means. */
export type Term = Meaning &
  Span & {
    /** The listed phrase that matched, or the folded word when none did. */
    phrase: string
    startsClause: boolean
  }

const PLACE_LEAD_INS = splitPhrases("in, or, near, fel, في, ف, او, جنب")

const listIntroducedTownPhrases = () =>
  BARE_TOWN_PHRASES.flatMap(({ phrase, value }) =>
    PLACE_LEAD_INS.map((leadIn) => ({ phrase: `${leadIn} ${phrase}`, value })),
  )

/** When two meanings match the same words equally well, the one listed first wins. */
const listPhraseEntries = (): PhraseEntry<Meaning>[] => [
  ...CUE_PHRASES,
  ...CONCEPT_PHRASES.map(({ phrase, value }) => ({
    phrase,
    value: { type: "concept" as const, ...value },
  })),
  ...[...PLACE_PHRASES, ...listIntroducedTownPhrases()].map(({ phrase, value }) => ({
    phrase,
    value: { type: "place" as const, place: value },
  })),
  ...[...ENGLISH_STOP_WORDS, ...ARABIC_STOP_WORDS, ...FRANCO_STOP_WORDS].map((phrase) => ({
    phrase,
    value: { type: "stopWord" as const },
  })),
]

const getQueryMatcher = once(() => createPhraseMatcher(listPhraseEntries()))

/** A stop word names a concept ("IT", "Go") only when capitalized or typed on its own. */
const isStopWordAsConcept = (match: PhraseMatch<Meaning>, text: string) => {
  const written = text.slice(match.start, match.end)
  return match.value.type === "concept" && isStopWord(written) && written !== text.trim()
}

const readUnmatchedToken = ({ text: phrase, ...position }: Token): Term =>
  /^[\d.,٫٬]+k?$/.test(phrase)
    ? { type: "number", value: parseFloat(phrase), phrase, ...position }
    : { type: "unknown", phrase, ...position }

/**
 * Reads a typed request as a sequence of terms. Concepts, places, cues and stop words compete in
 * one matcher, so each word gets its single most likely meaning.
 */
export const readTerms = (text: string): Term[] => {
  const tokens = tokenize(text)
  const matches = getQueryMatcher()
    .findMatches(tokens, "query")
    .filter((match) => !isStopWordAsConcept(match, text))

  const terms: Term[] = []
  let nextIndex = 0
  for (const { value, phrase, start, end, startIndex, endIndex } of selectBestMatches(matches)) {
    terms.push(...tokens.slice(nextIndex, startIndex).map(readUnmatchedToken))
    const startsClause = tokens[startIndex]?.startsClause ?? false
    terms.push({ ...value, phrase, start, end, startsClause })
    nextIndex = endIndex
  }
  return [...terms, ...tokens.slice(nextIndex).map(readUnmatchedToken)]
}
