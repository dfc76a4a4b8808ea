import { once, partition } from "es-toolkit"
import type { MatchMode } from "../matching/lexicon.ts"
import { createPhraseMatcher } from "../matching/phraseMatcher.ts"
import { selectBestMatches } from "../matching/selectMatches.ts"
import { readTerms } from "../query/readTerms.ts"
import { tokenize, type Span } from "../text/tokenize.ts"
import { BARE_TOWN_PHRASES, PLACE_PHRASES, type Place } from "./placePhrases.ts"

export interface PlaceMatch extends Place, Span {}

const getPlaceMatcher = once(() => createPhraseMatcher(PLACE_PHRASES))

/**
 * Finds each mention of an Egyptian governorate or town, in order. Use "prose" for the text of an
 * ad, and "query", which accepts any spelling, for typed requests.
 */
export const findPlaces = (text: string, mode: MatchMode = "prose"): PlaceMatch[] => {
  if (mode === "query") {
    return readTerms(text).flatMap((term) =>
      term.type === "place" ? { ...term.place, start: term.start, end: term.end } : [],
    )
  }
  // Without its article, «الشرقية» is the adjective in «حلويات شرقية».
  const matches = getPlaceMatcher()
    .findMatches(tokenize(text), mode)
    .filter(
      ({ phrase, start, end }) => !phrase.startsWith("ال") || /ال|لل/.test(text.slice(start, end)),
    )
  return selectBestMatches(matches).map(({ value, start, end }) => ({ ...value, start, end }))
}

const getLocationMatcher = once(() => createPhraseMatcher([...PLACE_PHRASES, ...BARE_TOWN_PHRASES]))

/**
 * Reads a field that holds nothing but a location, such as "Obour City, Cairo, Egypt".
 * Governorates that it names come before those that its towns imply.
 */
export const readLocationField = (location: string): Place[] => {
  const matches = getLocationMatcher().findMatches(tokenize(location), "title")
  const places = selectBestMatches(matches).map((match) => match.value)
  return partition(places, (place) => place.townId === null).flat()
}
