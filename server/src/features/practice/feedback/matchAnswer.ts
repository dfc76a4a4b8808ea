import { detectMainScript } from "@sekka/contract"
import { detectLanguage, tokenize, type createPhraseMatcher } from "#language/index.ts"
import { COSTS } from "#language/matching/candidates.ts"

const MAX_FRANCO_COST = 0.45

export const isFranco = (answer: string) =>
  detectMainScript(answer) === "en" && detectLanguage(answer) === "ar"

/** Matches word families, but not typos: in a long answer, a guessed spelling is usually wrong. */
export const matchAnswer = <Value>(
  matcher: ReturnType<typeof createPhraseMatcher<Value>>,
  text: string,
  isFrancoText: boolean,
) =>
  isFrancoText
    ? matcher.findMatches(tokenize(text), "query").filter(({ cost }) => cost <= MAX_FRANCO_COST)
    : matcher.findMatches(tokenize(text), "title").filter(({ cost }) => cost <= COSTS.derivation)
