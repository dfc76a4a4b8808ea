import { toLatinDigits } from "@sekka/contract"
import { once } from "es-toolkit"
import { excerptClause } from "#features/requirements/clauses.ts"
import { createPhraseMatcher, splitPhrases, tokenize } from "#language/index.ts"
import { isFranco, matchAnswer } from "./matchAnswer.ts"
import { SIGNAL_PHRASES, type Signal } from "./signalPhrases.ts"

const MAX_QUOTE_LENGTH = 80
const SENTENCE_BREAK = /[.!?؟،؛](?:\s+|$)|\n+/
const ENGLISH_PAST_ACTION =
  /\bI (?:then |also |personally )?(?!(?:need|want|lik|lov|work|graduat|studi|us)ed\b|need\b)[a-z]+ed\b/i

const getSignalMatcher = once(() =>
  createPhraseMatcher(
    (Object.keys(SIGNAL_PHRASES) as Signal[]).flatMap((signal) =>
      splitPhrases(SIGNAL_PHRASES[signal]).map((phrase) => ({ phrase, value: signal })),
    ),
  ),
)

export type AnswerSignals = Partial<Record<Signal | "figure", string[]>>

export const quoteOpening = (answer: string) => excerptClause(answer, 0, MAX_QUOTE_LENGTH)

/** Returns, for each signal, a verbatim quote of every place where the answer shows it. */
export const findSignals = (answer: string) => {
  const isFrancoAnswer = isFranco(answer)
  const signals: AnswerSignals = {}
  for (const sentence of answer.split(SENTENCE_BREAK)) {
    const addSignal = (signal: keyof AnswerSignals, index: number) => {
      if (index >= 0)
        (signals[signal] ??= []).push(excerptClause(sentence, index, MAX_QUOTE_LENGTH))
    }
    // Tense carries the meaning here ("saved" against "save"), so word families must not match.
    const matches = isFrancoAnswer
      ? matchAnswer(getSignalMatcher(), sentence, true)
      : getSignalMatcher().findMatches(tokenize(sentence), "prose")
    for (const { value, start } of matches) addSignal(value, start)
    addSignal("ownAction", sentence.search(ENGLISH_PAST_ACTION))
    addSignal("figure", toLatinDigits(sentence).search(/(?<![a-z\d])\d+(?![a-z\d])/i))
  }
  return signals
}
