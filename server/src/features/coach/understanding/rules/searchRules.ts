import { createJobQuery } from "@sekka/contract"
import { hasSubject, mergeFollowUp, parseJobQuery } from "#language/index.ts"
import { AD_TOPICS } from "../cuePhrases.ts"
import type { IntentRule } from "./intentRule.ts"

/** Longer runs of unknown words are a sentence about something else, not a company or a title. */
const MAX_BARE_KEYWORDS = 3

/** The work that someone is leaving: "switch from teaching to HR", «أحول من المبيعات للتسويق». */
const FORMER_WORK =
  /(?:switch|mov|chang|shift|transition)\w* (?:careers? )?from (?:\S+ ){1,3}?(?=(?:in)?to )|[اأ](?:حول|تنقل|نقل|غير) من (?:\S+ ){1,3}?(?=ل|[اإ]ل[ىي] )/i

/** Remote work for a foreign firm, or past work abroad, is an ordinary search. */
export const matchWorkAbroad: IntentRule = (_turn, { hasCue, hasTerm, namesWork, remainder }) => {
  if (!hasCue("abroad") || hasTerm("remote", "negation", "background", "place")) return null
  return namesWork
    ? { type: "work_abroad", query: createJobQuery({ concepts: remainder.concepts }) }
    : { type: "small_talk", topic: "abroad" }
}

export const matchFollow: IntentRule = ({ state }, { hasCue, hasCriteria, remainder }) => {
  if (!hasCue("follow")) return null
  const query = hasCriteria ? { ...remainder, keywords: [] } : state.query
  return query ? { type: "follow", query } : { type: "start_search" }
}

export const matchSearch: IntentRule = ({ state, text }, message) => {
  if (!message.hasCriteria && !message.hasTerm("level", "newGraduate")) return null
  // "What's the weather in Cairo?" names a place, and "how do I cook rice?" an occupation.
  const isOtherQuestion =
    message.hasCue("how") || (message.hasCue("howMuch") && !message.isJobRequest)
  if (isOtherQuestion && !message.hasTerm("job", "request") && !message.hasCue("availability"))
    return null
  const request = text.replace(FORMER_WORK, "")
  return { type: "search", query: mergeFollowUp(state.query ?? createJobQuery(), request) }
}

export const matchMore: IntentRule = ({ state }, message) =>
  state.query && message.hasCue("more") && message.remainder.keywords.length === 0
    ? { type: "more" }
    : null

export const matchBackToResults: IntentRule = ({ state: { query } }, { hasCue }) => {
  if (!hasCue("backToResults")) return null
  return query ? { type: "search", query } : { type: "start_search" }
}

/** Asking again what work they want would ignore the answer "anything". */
export const matchAnyWork: IntentRule = ({ user: { city } }, { hasCue, remainder }) =>
  city && hasCue("anyWork") && remainder.keywords.length === 0
    ? { type: "search", query: createJobQuery({ cities: [city] }) }
    : null

export const matchVagueRequest: IntentRule = (_turn, { hasCue, hasTerm, remainder }) => {
  const asksForAnyJob =
    (hasTerm("job") || hasCue("anyWork")) &&
    remainder.keywords.length === 0 &&
    !hasCue("discouraged", "capabilities")
  return asksForAnyJob || hasCue("startOver") ? { type: "start_search" } : null
}

export const matchUnsupportedFilter: IntentRule = ({ state }, { hasCue, hasTerm, remainder }) => {
  const namesCondition =
    hasCue(...AD_TOPICS, "something") ||
    (remainder.keywords.length === 1 && hasTerm("negation", "only"))
  return state.query && namesCondition ? { type: "small_talk", topic: "unsupportedFilter" } : null
}

/** A cue that no earlier rule acted on may be the work itself, as "medical insurance" is. */
export const matchCueAsWork: IntentRule = ({ text }, { hasCue }) => {
  const query = parseJobQuery(text)
  return hasSubject(query) && !hasCue("how", "howMuch") ? { type: "search", query } : null
}

export const matchKeywordSearch: IntentRule = (_turn, { cues, hasTerm, remainder }) => {
  const { keywords } = remainder
  const isBareName =
    keywords.length <= MAX_BARE_KEYWORDS && cues.length === 0 && !hasTerm("stopWord")
  return keywords.length > 0 && (isBareName || hasTerm("job"))
    ? { type: "search", query: remainder }
    : null
}
