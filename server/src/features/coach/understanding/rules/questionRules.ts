import type { AdviceTopic } from "@sekka/contract"
import { hasSubject } from "#language/index.ts"
import type { SmallTalkTopic } from "../../turn.ts"
import type { CueName } from "../cuePhrases.ts"
import { findReferencedJobId } from "../findReferencedJob.ts"
import type { MessageReading } from "../readMessage.ts"
import type { IntentRule } from "./intentRule.ts"

/** Broad topics come last, so that "negotiate in the interview" is about negotiating. */
const ADVICE_PRIORITY: AdviceTopic[] = [
  "scams",
  "negotiation",
  "papers",
  "contract",
  "cover_letter",
  "rejection",
  "no_reply",
  "cv",
  "interview",
  "no_experience",
]

/** How many unknown words a message may have and still be only about that topic. */
const SMALL_TALK_KEYWORD_LIMITS: [SmallTalkTopic & CueName, number][] = [
  ["discouraged", Infinity],
  ["farewell", 1],
  ["thanks", 1],
  ["capabilities", 0],
  ["greeting", 1],
]

export const matchAboutSekka: IntentRule = (_turn, message) => {
  if (message.hasCue("hiring")) return { type: "small_talk", topic: "hiring" }
  return message.hasCue("cost") && !message.namesWork ? { type: "small_talk", topic: "cost" } : null
}

export const matchSkillsQuestion: IntentRule = ({ state }, message) => {
  const query = hasSubject(message.remainder) ? message.remainder : state.query
  const asksForSkills = message.hasCue("skills") && !message.hasTerm("job", "request")
  return asksForSkills && query && hasSubject(query) ? { type: "skills", query } : null
}

export const matchAdvice: IntentRule = (_turn, message) => {
  const isOnlyWaiting =
    message.hasCue("waiting") && !message.hasCriteria && !message.hasTerm("job", "newGraduate")
  const topic =
    ADVICE_PRIORITY.find((name) => message.hasCue(name)) ?? (isOnlyWaiting ? "no_reply" : null)
  if (!topic) return null

  const isQuestion = message.hasCue("how", "question", "nextSteps")
  // Without a question, "no experience" describes the jobs requested.
  if (topic === "no_experience")
    return isQuestion && !message.isJobRequest ? { type: "advice", topic } : null
  const asksForJobs = message.isJobRequest && (message.hasTerm("job") || message.namesWork)
  return isQuestion || !asksForJobs ? { type: "advice", topic } : null
}

const isPayQuestion = ({ hasCue, hasTerm, remainder }: MessageReading) => {
  if (remainder.min_pay !== null || !hasCue("pay")) return false
  // "Accountant salary" is a question; "accountant job with a good salary" is a search.
  const isBareTopic =
    !hasTerm("job", "request") && !hasCue("went_well", "more") && remainder.keywords.length === 0
  return hasCue("howMuch") || isBareTopic
}

export const matchPay: IntentRule = async (turn, message) => {
  const { state } = turn
  const { remainder } = message
  const answersQuestion = state.pendingQuestion === "pay_subject" && hasSubject(remainder)
  if (!answersQuestion && !isPayQuestion(message)) return null
  if (hasSubject(remainder)) return { type: "pay", query: remainder }

  const isAboutOneJob = message.listIndex !== null || state.focusJobId !== null
  const jobId = isAboutOneJob ? await findReferencedJobId(turn, message) : undefined
  return { type: "pay", query: state.query ?? remainder, job_id: jobId }
}

export const matchNextSteps: IntentRule = (_turn, message) =>
  message.hasCue("nextSteps") ? { type: "next_steps" } : null

export const matchSmallTalk: IntentRule = (_turn, { hasCue, remainder }) => {
  const match = SMALL_TALK_KEYWORD_LIMITS.find(
    ([topic, limit]) => hasCue(topic) && remainder.keywords.length <= limit,
  )
  if (match) return { type: "small_talk", topic: match[0] }
  return hasCue("went_well") && remainder.keywords.length === 0
    ? { type: "small_talk", topic: "thanks" }
    : null
}
