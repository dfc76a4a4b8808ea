import { once } from "es-toolkit"
import type { MatchMode } from "../matching/lexicon.ts"
import { createPhraseMatcher } from "../matching/phraseMatcher.ts"
import { selectBestMatches } from "../matching/selectMatches.ts"
import { readTerms } from "../query/readTerms.ts"
import { tokenize, type Span } from "../text/tokenize.ts"
import { PLACE_PHRASES, type Place } from "./placePhrases.ts"

export interface PlaceMatch extends Place, Span {}

const getPlaceMatcher = once(() => createPhraseMatcher(PLACE_PHRASES))

/**
 * Finds each mention of an Egyptian governorate or town, in order. Use "prose" for the text of an
 * ad, and "query", which accepts any spelling, for typed requests and location fields.
 */
export const findPlaces = (text: string, mode: MatchMode = "prose"): PlaceMatch[] => {
  if (mode === "query") {
    return readTerms(text).flatMap((term) =>
      term.type === "place" ? { ...term.place, start: term.start, end: term.end } : [],
    )
  }
  const matches = selectBestMatches(getPlaceMatcher().findMatches(tokenize(text), mode))
  return matches.map(({ value, start, end }) => ({ ...value, start, end }))
}
