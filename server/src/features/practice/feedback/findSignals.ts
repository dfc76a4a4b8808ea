import { toLatinDigits } from "@sekka/contract"
import { once } from "es-toolkit"
import { isFranco } from "#features/coach/understanding/colloquialMatcher.ts"
import { excerptClause } from "#features/requirements/clauses.ts"
import { createPhraseMatcher, splitPhrases, tokenize } from "#language/index.ts"
import { SIGNAL_PHRASES, type Signal } from "./signalPhrases.ts"

const MAX_QUOTE_LENGTH = 80
const MAX_SPELLING_COST = 0.45
const SENTENCE_BREAK = /[.!?؟؛](?:\s+|$)|\n+/

/** Signals that grammar shows, whatever the words. */
const SIGNAL_PATTERNS: [Signal, RegExp][] = [
  [
    "ownAction",
    /\bI (?:then |also |once |personally )?(?!(?:need|want|lik|lov|work|graduat|studi|us)ed\b|need\b)[a-z]+ed\b/i,
  ],
  // A past verb that opens a clause, where its subject is the speaker: «وجربت».
  ["ownAction", /(?:^| و)(?!ال|كان|كنت)\p{Script=Arabic}{2,5}[^او ]ت(?:ل?ه[ام]?)? /u],
  ["figure", /(?<![a-z\d])\d+k?(?![a-z\d])/i],
  ["result", /\d ?[%٪]|(?:from|من) \d+\S* (?:\S+ )?(?:to|لـ?|إلى) ?\d/i],
  ["example", /\b(?:[Ll]ast|[Dd]uring|[Aa]t) [A-Z]|\b[Ii]n 20\d\d/],
  // Three actions in a row are steps, even without "first" and "then".
  ["sequence", /^(?:[^,،]{8,}[,،] ){2}|^[^,]{8,}, [^,]{8,} and /],
  ["sequence", /^(?:.*? و[اأبه](?!ل)\p{L}{3}){2}/u],
]

const getSignalMatcher = once(() =>
  createPhraseMatcher(
    (Object.keys(SIGNAL_PHRASES) as Signal[]).flatMap((signal) =>
      splitPhrases(SIGNAL_PHRASES[signal]).map((phrase) => ({ phrase, value: signal })),
    ),
  ),
)

export type AnswerSignals = Partial<Record<Signal, string[]>>

export const quoteOpening = (answer: string) =>
  excerptClause(answer.split(SENTENCE_BREAK).find(Boolean) ?? answer, 0, MAX_QUOTE_LENGTH)

/** Returns, for each signal, a verbatim quote of every place where the answer shows it. */
export const findSignals = (answer: string) => {
  // Tense carries the meaning here ("saved" against "save"), so word families must not match.
  const mode = isFranco(answer) ? "query" : "prose"
  const signals: AnswerSignals = {}
  for (const sentence of answer.split(SENTENCE_BREAK)) {
    const addSignal = (signal: Signal, index: number) => {
      if (index >= 0)
        (signals[signal] ??= []).push(excerptClause(sentence, index, MAX_QUOTE_LENGTH))
    }
    for (const { value, start, cost } of getSignalMatcher().findMatches(tokenize(sentence), mode))
      if (cost <= MAX_SPELLING_COST) addSignal(value, start)
    for (const [signal, pattern] of SIGNAL_PATTERNS)
      addSignal(signal, toLatinDigits(sentence).search(pattern))
  }
  return signals
}
