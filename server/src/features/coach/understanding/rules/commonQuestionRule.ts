import { maxBy, once } from "es-toolkit"
import { splitPhrases } from "#language/index.ts"
import { CAREER_QUESTIONS } from "../../wording/careerQuestions.ts"
import { INTERVIEW_QUESTIONS } from "../../wording/interviewQuestions.ts"
import { SEARCH_QUESTIONS } from "../../wording/searchQuestions.ts"
import { createColloquialMatcher } from "../colloquialMatcher.ts"
import { readMessage, type MessageReading } from "../readMessage.ts"
import type { IntentRule } from "./intentRule.ts"

/** The person complained about is not the work requested. */
const COLLEAGUE = /(?:my|the) (?:manager|supervisor)|مدير(?:ت?ي|نا)|المدير|المشرف|mode+ry/i
const PERMISSION_QUESTION = /ينفع|\b(?:can i|ye?nfa3)\b/i

const getMatcher = once(() =>
  createColloquialMatcher(
    [...INTERVIEW_QUESTIONS, ...CAREER_QUESTIONS, ...SEARCH_QUESTIONS].flatMap((question) =>
      splitPhrases(question.phrases).map((phrase) => ({ phrase, value: question })),
    ),
  ),
)

/** "I was laid off and need a driving job" is a search, whatever else it mentions. */
const asksForWork = (message: MessageReading, isFirstSearch: boolean) => {
  const { hasCue, hasTerm, hasCriteria, isJobRequest } = message
  if (hasTerm("job") && (hasTerm("request") || isJobRequest)) return true
  if (hasCue("how", "howMuch", "question", "nextSteps", "interview", "invited", "offered"))
    return false
  return hasCriteria || (hasTerm("job") && isFirstSearch && !PERMISSION_QUESTION.test(message.text))
}

export const matchCommonQuestion: IntentRule = ({ text, state }, { hasCue, namesWork }) => {
  if (state.pendingQuestion === "job_outcome" || hasCue("practice", "scams", "contract"))
    return null
  const matches = getMatcher()(text).filter(
    ({ value }) => state.query !== null || !SEARCH_QUESTIONS.includes(value),
  )
  const match = maxBy(matches, ({ startIndex, endIndex }) => endIndex - startIndex)
  if (!match) return null

  const otherWords = readMessage(
    (text.slice(0, match.start) + text.slice(match.end)).replace(COLLEAGUE, ""),
  )
  const isPartOfJobTitle =
    namesWork && !otherWords.namesWork && !hasCue("how", "howMuch", "question")
  return isPartOfJobTitle || asksForWork(otherWords, state.query === null)
    ? null
    : { type: "common_question", question: match.value }
}
