import type { AnswerFeedback, Language, LocalizedText } from "@sekka/contract"
import { intersection, minBy, union, uniq } from "es-toolkit"
import { splitWords } from "#language/index.ts"
import type { Question } from "../questions/question.ts"
import { assessAnswer, type Assessment } from "./assessAnswer.ts"
import { quoteOpening } from "./findSignals.ts"
import { OUTLINES, remarks } from "./messages.ts"
import { createRelevanceJudge, type Relevance } from "./relevance.ts"

const MIN_REPEATED_WORD_SHARE = 0.8
const RELEVANCE_ORDER: Relevance[] = ["clear", "partial", "unknown", "other"]
const ACCEPTED_VERDICTS: Assessment["verdict"][] = ["strong", "fair", "unrated"]

const isSameAnswer = (first: string, second: string) => {
  const [firstWords, secondWords] = [uniq(splitWords(first)), splitWords(second)]
  return (
    intersection(firstWords, secondWords).length >=
    union(firstWords, secondWords).length * MIN_REPEATED_WORD_SHARE
  )
}

/** An answer given to several questions is credited only to the one that it fits best. */
const assessAnswers = (questions: Question[], answers: string[]) => {
  const judgeRelevance = createRelevanceJudge(questions)
  const responses = questions.map((question, index) => {
    const answer = answers[index] ?? ""
    return { question, answer, relevance: judgeRelevance(question, answer) }
  })

  return responses.map(({ question, answer, relevance }): Assessment & { question: Question } => {
    const assessment = assessAnswer(question, answer, relevance)
    const bestFit = minBy(
      responses.filter((response) => isSameAnswer(response.answer, answer)),
      (response) => RELEVANCE_ORDER.indexOf(response.relevance),
    )
    return ACCEPTED_VERDICTS.includes(assessment.verdict) && bestFit?.question !== question
      ? { question, verdict: "off_topic", improve: [remarks.repeated(quoteOpening(answer))] }
      : { question, ...assessment }
  })
}

/** Reviews each answer against its question. Praise always quotes the words that earned it. */
export const reviewAnswers = (
  questions: Question[],
  answers: string[],
  questionLanguage: Language,
  feedbackLanguage: Language,
): AnswerFeedback[] => {
  const localizeAll = (texts: LocalizedText[]) => texts.map((text) => text[feedbackLanguage])

  return assessAnswers(questions, answers).map(
    ({ question, verdict, strengths = [], improve }) => ({
      verdict,
      q: question.text[questionLanguage],
      strengths: localizeAll(strengths),
      improve: localizeAll(improve),
      outline: localizeAll([question.tip, ...OUTLINES[question.style]]),
    }),
  )
}
