import type { AnswerFeedback, LocalizedText } from "@sekka/contract"
import { difference } from "es-toolkit"
import { listContentStems, splitWords } from "#language/index.ts"
import type { Question } from "../questions/question.ts"
import { findSignals, quoteOpening, type AnswerSignals } from "./findSignals.ts"
import { isReadable } from "./isReadable.ts"
import { CRITERIA, remarks } from "./messages.ts"
import type { Relevance } from "./relevance.ts"

const MIN_WORD_COUNT = 12
const MAX_WORD_COUNT = 220
const MIN_OWN_STEM_COUNT = 3
const OPENING_WORD_COUNT = 7

/** An answer that is clearly on topic may be shorter, down to a salary range. */
const MIN_ON_TOPIC_WORD_COUNTS: Record<Question["style"], number> = {
  story: 10,
  process: 8,
  statement: 5,
}

const CRITERIA_BY_STYLE: Record<Question["style"], (keyof typeof CRITERIA)[]> = {
  story: ["example", "ownAction", "result"],
  process: ["sequence", "reason", "example"],
  statement: ["reason", "figure", "example"],
}

/** A story needs all of its parts; the other styles are strong with two. */
const MIN_MET_FOR_STRONG: Record<Question["style"], number> = { story: 3, process: 2, statement: 2 }

export interface Assessment {
  verdict: AnswerFeedback["verdict"]
  strengths?: LocalizedText[]
  improve: LocalizedText[]
}

/** Words copied from the question add nothing to an answer. */
const isEcho = ({ text }: Question, answer: string) =>
  difference(listContentStems(answer), listContentStems(`${text.en} ${text.ar}`)).length <
  MIN_OWN_STEM_COUNT

/** "I've never used it" is no answer, unless it goes on: "but I would start with…". */
const opensWithIgnorance = (words: string[], signals: AnswerSignals) =>
  !signals.recovery && "ignorance" in findSignals(words.slice(0, OPENING_WORD_COUNT).join(" "))

const assessSubstance = (
  question: Question,
  answer: string,
  signals: AnswerSignals,
  relevance: Relevance,
): Assessment => {
  const { style } = question
  const quote = quoteOpening(answer)
  const wordCount = splitWords(answer).length
  const isOnTopic = relevance === "clear"
  const criteria = CRITERIA_BY_STYLE[style]
  const praise = criteria.flatMap(
    (criterion) => signals[criterion]?.slice(0, 1).map(CRITERIA[criterion].praise) ?? [],
  )
  const advice = criteria
    .filter((criterion) => !signals[criterion])
    .map((criterion) => CRITERIA[criterion].advice)

  const [cliche] = signals.cliche ?? []
  if (cliche && praise.length <= 1)
    return { verdict: "vague", improve: [remarks.vague(cliche), ...advice] }
  if (wordCount < (isOnTopic ? MIN_ON_TOPIC_WORD_COUNTS[style] : MIN_WORD_COUNT))
    return { verdict: "vague", improve: [remarks.tooShort(quote), ...advice] }
  if (relevance === "unknown")
    return { verdict: "unrated", improve: [remarks.unrated(quote), remarks.nameSubject] }
  // A story in which nothing happens is only a claim: "I work well under pressure".
  const isBareClaim =
    style === "story"
      ? !signals.ownAction && praise.length < 2
      : style === "statement" && praise.length === 0 && wordCount < MIN_WORD_COUNT
  if (isBareClaim || (isEcho(question, answer) && !signals.figure))
    return { verdict: "vague", improve: [remarks.vague(quote), ...advice] }

  const improve = [
    ...(isOnTopic ? [] : [remarks.nameSubject]),
    ...advice.slice(0, Math.max(0, MIN_MET_FOR_STRONG[style] - praise.length)),
    ...(wordCount > MAX_WORD_COUNT ? [remarks.tooLong] : []),
  ]
  return {
    verdict: isOnTopic && praise.length >= MIN_MET_FOR_STRONG[style] ? "strong" : "fair",
    strengths: isOnTopic ? [remarks.onTopic(quote), ...praise] : praise,
    improve: improve.length > 0 ? improve : [remarks.rehearse],
  }
}

export const assessAnswer = (
  question: Question,
  answer: string,
  relevance: Relevance,
): Assessment => {
  const signals = findSignals(answer)
  const quote = quoteOpening(answer)
  const words = splitWords(answer)
  const isShort = words.length < MIN_WORD_COUNT

  if (!isReadable(answer, relevance !== "unknown" || Boolean(signals.giveUp ?? signals.cliche)))
    return { verdict: "unreadable", improve: [remarks.unreadable(quote)] }
  if ((isShort && signals.giveUp && relevance !== "clear") || opensWithIgnorance(words, signals))
    return { verdict: "unanswered", improve: [remarks.unanswered(quote)] }
  if (signals.misconduct?.[0] && !signals.refusal)
    return { verdict: "risky", improve: [remarks.misconduct(signals.misconduct[0])] }

  const isUnaskedStory =
    relevance === "unknown" &&
    question.style !== "story" &&
    CRITERIA_BY_STYLE.story.every((criterion) => signals[criterion])
  if (relevance === "other" || isUnaskedStory)
    return { verdict: "off_topic", improve: [remarks.offTopic(quote)] }
  return assessSubstance(question, answer, signals, relevance)
}
