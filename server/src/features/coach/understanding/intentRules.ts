import { adviceTopicSchema, createJobQuery, type AdviceTopic } from "@sekka/contract"
import { getConcept, hasSubject, mergeFollowUp } from "#language/index.ts"
import type { Intent, SmallTalkTopic, Turn } from "../turn.ts"
import { findReferencedJobId } from "./findReferencedJob.ts"
import type { MessageReading } from "./readMessage.ts"
import { readOutcome, UNPROMPTED_OUTCOMES } from "./readOutcome.ts"

type IntentRule = (turn: Turn, message: MessageReading) => Intent | null | Promise<Intent | null>

/** Longer runs of unknown words are a sentence about something else, not a company or a title. */
const MAX_BARE_KEYWORDS = 3

const SMALL_TALK_TOPICS: SmallTalkTopic[] = [
  "discouraged",
  "capabilities",
  "farewell",
  "greeting",
  "thanks",
]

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

/** "Call centre job with an interview this week" asks for jobs, whatever else it mentions. */
const isJobRequest = (message: MessageReading) =>
  message.hasCriteria &&
  (message.namesWork || message.hasTerm("job", "request") || hasSubject(message.remainder))

const matchHiring: IntentRule = (_turn, message) =>
  message.hasCue("hiring") ? { type: "small_talk", topic: "hiring" } : null

const matchActForMe: IntentRule = async (turn, message) => {
  const isDelegated =
    message.hasCue("apply") && message.hasCue("onMyBehalf") && !isJobRequest(message)
  if (!isDelegated && !message.hasCue("actForMe")) return null
  return { type: "act_for_me", job_id: await findReferencedJobId(turn, message) }
}

const matchOutcome: IntentRule = ({ state }, message) => {
  const outcome = readOutcome(message)
  if (!outcome || message.hasCue("negotiation", "papers", "contract", "scams", "practice"))
    return null
  if (isJobRequest(message) && message.hasTerm("request", "job")) return null
  const isExpected =
    state.pendingQuestion === "job_outcome" || UNPROMPTED_OUTCOMES.includes(outcome)
  return isExpected ? { type: "outcome", outcome } : null
}

const matchPractice: IntentRule = async (turn, message) => {
  if (!message.hasCue("practice")) return null
  if (!message.namesWork)
    return { type: "practice", job_id: await findReferencedJobId(turn, message) }
  if (message.hasTerm("job") && !message.hasCue("interview")) return null
  return { type: "practice", role: getConcept(message.remainder.concepts[0] ?? "")?.name }
}

const findJobAction = (message: MessageReading) => {
  const action = (["plan", "fit", "save", "details"] as const).find((name) => message.hasCue(name))
  if (action) return action
  if (message.hasCue("apply") && (message.hasCue("how", "thisJob") || message.listIndex !== null))
    return "plan"
  return message.listIndex !== null && !message.hasCriteria ? "details" : null
}

const matchJobAction: IntentRule = async (turn, message) => {
  const type = findJobAction(message)
  if (!type) return null
  const pointsAtJob = message.listIndex !== null || message.hasCue("thisJob")
  const isAboutSomethingElse = isJobRequest(message) || message.hasCue(...adviceTopicSchema.options)
  if (isAboutSomethingElse && !pointsAtJob) return null

  const jobId = await findReferencedJobId(turn, message)
  if (jobId) return { type, job_id: jobId }
  return isAboutSomethingElse ? null : { type: "missing_job" }
}

const matchSkillsQuestion: IntentRule = ({ state }, message) => {
  const query = hasSubject(message.remainder) ? message.remainder : state.query
  const asksForSkills = message.hasCue("skills") && !message.hasTerm("job", "request")
  return asksForSkills && query && hasSubject(query) ? { type: "skills", query } : null
}

const matchAdvice: IntentRule = (_turn, message) => {
  const topic = ADVICE_PRIORITY.find((name) => message.hasCue(name))
  if (!topic)
    return message.hasCue("waiting") &&
      !message.hasCriteria &&
      !message.hasTerm("job", "newGraduate")
      ? { type: "advice", topic: "no_reply" }
      : null
  const isQuestion = message.hasCue("how", "question", "nextSteps")
  // Without a question, "no experience" describes the jobs wanted.
  if (topic === "no_experience")
    return isQuestion && !isJobRequest(message) ? { type: "advice", topic } : null
  const asksForJobs = isJobRequest(message) && (message.hasTerm("job") || message.namesWork)
  return isQuestion || !asksForJobs ? { type: "advice", topic } : null
}

const isPayQuestion = ({ hasCue, hasTerm, remainder }: MessageReading) => {
  if (remainder.min_pay !== null) return false
  if (hasCue("pay") && hasCue("howMuch")) return true
  // "Accountant salary" is a question; "accountant job with a good salary" is a search.
  const isBareTopic =
    !hasTerm("job", "request") && !hasCue("went_well", "more") && remainder.keywords.length === 0
  return hasCue("pay") && isBareTopic
}

const matchPay: IntentRule = async (turn, message) => {
  const { state } = turn
  const { remainder } = message
  const answersQuestion = state.pendingQuestion === "pay_subject" && hasSubject(remainder)
  if (!answersQuestion && !isPayQuestion(message)) return null
  if (hasSubject(remainder)) return { type: "pay", query: remainder }

  const isAboutOneJob = message.listIndex !== null || state.focusJobId !== null
  const jobId = isAboutOneJob ? await findReferencedJobId(turn, message) : undefined
  return { type: "pay", query: state.query ?? remainder, job_id: jobId }
}

const matchBackground: IntentRule = ({ state }, message) => {
  const describesSelf =
    message.hasTerm("background", "graduate", "newGraduate", "years", "experience") &&
    !message.hasTerm("request")
  const answersQuestion = state.pendingQuestion === "background" && describesSelf
  return answersQuestion && state.focusJobId ? { type: "fit", job_id: state.focusJobId } : null
}

const matchSearch: IntentRule = ({ state, text }, message) => {
  const { remainder } = message
  if (!message.hasCriteria && !message.hasTerm("level", "newGraduate")) return null
  // "What's the weather in Cairo?" names a place, and "how do I cook rice?" an occupation.
  const isOtherQuestion =
    message.hasCue("how") ||
    (message.hasCue("howMuch") && !hasSubject(remainder) && !/available|open/i.test(text))
  if (isOtherQuestion && !message.hasTerm("job", "request") && !/^how about/i.test(text))
    return null
  return { type: "search", query: mergeFollowUp(state.query ?? createJobQuery(), text) }
}

const matchNextSteps: IntentRule = (_turn, message) =>
  message.hasCue("nextSteps") ? { type: "next_steps" } : null

const matchMore: IntentRule = ({ state }, message) =>
  state.query && message.hasCue("more") && message.remainder.keywords.length === 0
    ? { type: "more" }
    : null

const matchVagueRequest: IntentRule = (_turn, message) =>
  message.hasTerm("job") &&
  message.remainder.keywords.length === 0 &&
  !message.hasCue("discouraged", "capabilities")
    ? { type: "start_search" }
    : null

const matchSmallTalk: IntentRule = (_turn, message) => {
  const topic =
    SMALL_TALK_TOPICS.find((name) => message.hasCue(name)) ??
    (message.hasCue("went_well") ? "thanks" : null)
  const maxKeywordCount = topic === "discouraged" ? Infinity : topic === "greeting" ? 1 : 0
  return topic && message.remainder.keywords.length <= maxKeywordCount
    ? { type: "small_talk", topic }
    : null
}

const matchKeywordSearch: IntentRule = (_turn, message) => {
  const { keywords } = message.remainder
  const isBareName =
    keywords.length <= MAX_BARE_KEYWORDS &&
    message.cues.length === 0 &&
    !message.hasTerm("stopWord")
  return keywords.length > 0 && (isBareName || message.hasTerm("job"))
    ? { type: "search", query: message.remainder }
    : null
}

/** The first rule that matches decides. */
export const INTENT_RULES: IntentRule[] = [
  matchHiring,
  matchActForMe,
  matchOutcome,
  matchPractice,
  matchJobAction,
  matchSkillsQuestion,
  matchAdvice,
  matchPay,
  matchBackground,
  matchSearch,
  matchNextSteps,
  matchMore,
  matchVagueRequest,
  matchSmallTalk,
  matchKeywordSearch,
]
