import type { AnswerFeedback, Language, LocalizedText } from "@sekka/contract"
import { difference } from "es-toolkit"
import { splitWords } from "#language/index.ts"
import type { Question } from "../questions/question.ts"
import { findSignals, quoteOpening, type AnswerSignals } from "./findSignals.ts"
import { isReadable } from "./isReadable.ts"
import { CRITERIA, OUTLINES, remarks } from "./messages.ts"
import { createRelevanceJudge, type Relevance } from "./relevance.ts"

const MIN_WORD_COUNT = 12
const MAX_WORD_COUNT = 220

type Criterion = keyof typeof CRITERIA

const CRITERIA_BY_STYLE: Record<Question["style"], Criterion[]> = {
  story: ["example", "ownAction", "result"],
  process: ["sequence", "reason", "example"],
  statement: ["reason", "figure", "example"],
}

/** A story needs all of its parts; the other styles are strong with two. */
const MIN_MET_FOR_STRONG: Record<Question["style"], number> = { story: 3, process: 2, statement: 2 }

interface Assessment {
  verdict: AnswerFeedback["verdict"]
  strengths?: LocalizedText[]
  improve: LocalizedText[]
}

/** Words copied from the question add nothing to an answer. */
const isEcho = ({ text }: Question, words: string[]) =>
  difference(words, splitWords(`${text.en} ${text.ar}`)).length < MIN_WORD_COUNT / 2

const assessSubstance = (
  question: Question,
  answer: string,
  signals: AnswerSignals,
  relevance: Relevance,
): Assessment => {
  const { style } = question
  const words = splitWords(answer)
  const criteria = CRITERIA_BY_STYLE[style]
  const praise = criteria.flatMap(
    (criterion) => signals[criterion]?.slice(0, 1).map(CRITERIA[criterion].praise) ?? [],
  )
  const advice = criteria
    .filter((criterion) => !signals[criterion])
    .map((criterion) => CRITERIA[criterion].advice)

  const isThin = signals.cliche ? praise.length <= 1 : praise.length === 0 && relevance !== "clear"
  if (words.length < MIN_WORD_COUNT || isThin || isEcho(question, words)) {
    return {
      verdict: "vague",
      improve: [remarks.vague(signals.cliche?.[0] ?? quoteOpening(answer)), ...advice],
    }
  }

  const improve = words.length > MAX_WORD_COUNT ? [...advice, remarks.tooLong] : advice
  const isOnTopic = relevance === "clear"
  return {
    verdict: isOnTopic && praise.length >= MIN_MET_FOR_STRONG[style] ? "strong" : "fair",
    strengths: isOnTopic ? [remarks.onTopic(quoteOpening(answer)), ...praise] : praise,
    improve: improve.length > 0 ? improve : [remarks.rehearse],
  }
}

const assessAnswer = (question: Question, answer: string, relevance: Relevance): Assessment => {
  const signals = findSignals(answer)
  const quote = quoteOpening(answer)
  const isShort = splitWords(answer).length < MIN_WORD_COUNT

  if (!isReadable(answer, relevance !== "none" || Boolean(signals.giveUp ?? signals.cliche)))
    return { verdict: "unreadable", improve: [remarks.unreadable(quote)] }
  if (isShort && signals.giveUp)
    return { verdict: "unanswered", improve: [remarks.unanswered(quote)] }
  // An answer of generalities is about no subject at all, which is vagueness rather than a change of subject.
  const hasOwnSubject = !isShort && (!signals.cliche || signals.example !== undefined)
  if (relevance === "none" && hasOwnSubject)
    return { verdict: "off_topic", improve: [remarks.offTopic(quote)] }
  return assessSubstance(
    question,
    answer,
    relevance === "none" ? { cliche: signals.cliche } : signals,
    relevance,
  )
}

/** Reviews each answer against its question. Praise always quotes the words that earned it. */
export const reviewAnswers = (
  questions: Question[],
  answers: string[],
  questionLanguage: Language,
  feedbackLanguage: Language,
): AnswerFeedback[] => {
  const judgeRelevance = createRelevanceJudge(questions)
  const localizeAll = (texts: LocalizedText[]) => texts.map((text) => text[feedbackLanguage])

  return questions.map((question, index) => {
    const answer = answers[index] ?? ""
    const {
      verdict,
      strengths = [],
      improve,
    } = assessAnswer(question, answer, judgeRelevance(question, answer))
    return {
      verdict,
      q: question.text[questionLanguage],
      strengths: localizeAll(strengths),
      improve: localizeAll(improve),
      outline: localizeAll([question.tip, ...OUTLINES[question.style]]),
    }
  })
}
