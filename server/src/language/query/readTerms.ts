import { once } from "es-toolkit"
import {
  createPhraseMatcher,
  type PhraseEntry,
  type PhraseMatch,
} from "../matching/phraseMatcher.ts"
import { selectBestMatches } from "../matching/selectMatches.ts"
import { BARE_TOWN_PHRASES, PLACE_PHRASES, type Place } from "../places/placePhrases.ts"
import { isArabicWord } from "../text/fold.ts"
import { FRANCO_STOP_WORDS, isPlainlyFranco, isStopWord, STOP_WORDS } from "../text/stopWords.ts"
import { splitPhrases, tokenize, type Span, type Token } from "../text/tokenize.ts"
import { CONCEPT_PHRASES, type ConceptSense } from "../vocabulary/conceptPhrases.ts"
import { CUE_PHRASES, type Cue } from "./cues.ts"

type CommonMeaning =
  | ({ type: "concept" } & ConceptSense)
  | { type: "place"; place: Place }
  | { type: "number"; value: number }
  | { type: "stopWord" | "unknown" }

/** A word or phrase of a typed request, with what it means. */
export type Term<CueMeaning = Cue> = (CueMeaning | CommonMeaning) &
  Span & {
    /** The listed phrase that matched, or the folded word when none did. */
    phrase: string
    startsClause: boolean
  }

const PLACE_LEAD_INS = splitPhrases("in, or, near, fel, في, ف, او, جنب")

const listCommonPhrases = (): PhraseEntry<CommonMeaning>[] => {
  const introducedTowns = BARE_TOWN_PHRASES.flatMap((entry) =>
    PLACE_LEAD_INS.map((leadIn) => ({ ...entry, phrase: `${leadIn} ${entry.phrase}` })),
  )
  return [
    ...CONCEPT_PHRASES.map((entry) => ({
      ...entry,
      value: { type: "concept" as const, ...entry.value },
    })),
    ...[...PLACE_PHRASES, ...introducedTowns].map((entry) => ({
      ...entry,
      value: { type: "place" as const, place: entry.value },
    })),
    ...[...STOP_WORDS].map((phrase) => ({ phrase, value: { type: "stopWord" as const } })),
  ]
}

/** A stop word names a concept ("IT", "Go") only when capitalized or typed on its own. */
const isStopWordAsConcept = (
  match: PhraseMatch<{ type: string }>,
  text: string,
  tokens: Token[],
) => {
  const written = text.slice(match.start, match.end)
  if (match.value.type !== "concept" || written === text.trim()) return false
  const word = match.start === 0 && /^[A-Z][a-z]+$/.test(written) ? written.toLowerCase() : written
  // "law" means "if" only in Franco.
  const isFranco = tokens.some((token) => token.text !== word && isPlainlyFranco(token.text))
  return FRANCO_STOP_WORDS.includes(word) ? isFranco : isStopWord(word)
}

/** Every place has its Arabic name listed, so «إجازة» is never a way to write "Agoza". */
const isPlaceAsLoanWord = ({ value, phrase, end }: PhraseMatch<{ type: string }>, text: string) =>
  value.type === "place" && /[a-z]$/i.test(phrase) && isArabicWord(text.charAt(end - 1))

const readUnmatchedToken = ({ text: phrase, ...position }: Token): Term<never> =>
  /^[\d.,٫٬]+k?$/.test(phrase)
    ? { type: "number", value: parseFloat(phrase), phrase, ...position }
    : { type: "unknown", phrase, ...position }

/**
 * Creates a function that reads a typed request as a sequence of terms. `cuePhrases`, concepts,
 * places and stop words compete in one matcher, so each word gets its single most likely meaning.
 * They win ties in that order.
 */
export const createTermReader = <CueMeaning extends { type: string }>(
  cuePhrases: PhraseEntry<CueMeaning>[],
) => {
  const getMatcher = once(() =>
    createPhraseMatcher<CueMeaning | CommonMeaning>([...cuePhrases, ...listCommonPhrases()]),
  )

  return (text: string): Term<CueMeaning>[] => {
    const tokens = tokenize(text)
    const matches = getMatcher()
      .findMatches(tokens, "query")
      .filter(
        (match) => !isStopWordAsConcept(match, text, tokens) && !isPlaceAsLoanWord(match, text),
      )

    const terms: Term<CueMeaning>[] = []
    let nextIndex = 0
    for (const { value, phrase, start, end, startIndex, endIndex } of selectBestMatches(matches)) {
      terms.push(...tokens.slice(nextIndex, startIndex).map(readUnmatchedToken))
      const startsClause = tokens[startIndex]?.startsClause ?? false
      terms.push({ ...value, phrase, start, end, startsClause })
      nextIndex = endIndex
    }
    return [...terms, ...tokens.slice(nextIndex).map(readUnmatchedToken)]
  }
}

export const readTerms = createTermReader(CUE_PHRASES)
