import { adviceTopicSchema } from "@sekka/contract"
import { getConcept } from "#language/index.ts"
import { AD_TOPICS } from "../cuePhrases.ts"
import { findReferencedJobId } from "../findReferencedJob.ts"
import type { MessageReading } from "../readMessage.ts"
import { readOutcome, UNPROMPTED_OUTCOMES } from "../readOutcome.ts"
import type { IntentRule } from "./intentRule.ts"

export const matchActForMe: IntentRule = async (turn, message) => {
  const isDelegated =
    message.hasCue("apply") && message.hasCue("onMyBehalf") && !message.isJobRequest
  if (!isDelegated && !message.hasCue("actForMe")) return null
  return { type: "act_for_me", job_id: await findReferencedJobId(turn, message) }
}

export const matchOutcome: IntentRule = ({ state }, message) => {
  const outcome = readOutcome(message)
  if (!outcome || message.hasCue("negotiation", "papers", "contract", "scams", "practice"))
    return null
  if (message.isJobRequest && message.hasTerm("request", "job")) return null
  const isAsked = state.pendingQuestion === "job_outcome"
  // "I applied and heard nothing" is about the silence.
  if (outcome === "applied" && !isAsked && message.hasCue("waiting", "no_reply")) return null

  const describesInterview =
    outcome.startsWith("went_") && message.hasCue("interview") && !message.hasCue("how", "question")
  const isNews = isAsked || UNPROMPTED_OUTCOMES.includes(outcome) || describesInterview
  return isNews ? { type: "outcome", outcome } : null
}

export const matchPractice: IntentRule = async (turn, message) => {
  if (!message.hasCue("practice")) return null
  if (!message.namesWork)
    return { type: "practice", job_id: await findReferencedJobId(turn, message) }
  if (message.hasTerm("job") && !message.hasCue("interview")) return null
  return { type: "practice", role: getConcept(message.remainder.concepts[0] ?? "")?.name }
}

export const matchComparison: IntentRule = ({ state }, message) =>
  message.hasCue("compare") && state.listedJobIds.length > 0 && !message.isJobRequest
    ? { type: "compare" }
    : null

export const matchAdQuestion: IntentRule = async (turn, message) => {
  const topic =
    AD_TOPICS.find((name) => message.hasCue(name)) ??
    (message.hasCue("scams") && message.pointsAtJob ? "scams" : null)
  const isFilter =
    message.isJobRequest || message.hasTerm("negation", "only") || message.hasCue("something")
  if (!topic || (isFilter && !message.pointsAtJob)) return null
  const jobId = await findReferencedJobId(turn, message)
  if (jobId) return { type: "ad_question", topic, job_id: jobId }
  return turn.state.query && message.pointsAtJob && topic !== "scams"
    ? { type: "missing_job" }
    : null
}

const findJobAction = (message: MessageReading) => {
  const action = (["plan", "fit", "save", "details"] as const).find((name) => message.hasCue(name))
  if (action) return action
  // A plan holds the drafted application.
  if (message.hasCue("cover_letter") && message.pointsAtJob) return "plan"
  if (message.hasCue("apply") && (message.hasCue("how") || message.pointsAtJob)) return "plan"
  return message.listIndex !== null && !message.hasCriteria && !message.hasCue("pay")
    ? "details"
    : null
}

export const matchJobAction: IntentRule = async (turn, message) => {
  const type = findJobAction(message)
  const isAboutSomethingElse = message.isJobRequest || message.hasCue(...adviceTopicSchema.options)
  if (!type || (isAboutSomethingElse && !message.pointsAtJob)) return null

  const jobId = await findReferencedJobId(turn, message)
  if (jobId) return { type, job_id: jobId }
  return isAboutSomethingElse ? null : { type: "missing_job" }
}

export const matchBackground: IntentRule = ({ state }, message) => {
  const describesSelf =
    message.hasTerm("background", "graduate", "newGraduate", "years", "experience") &&
    !message.hasTerm("request")
  const answersQuestion = state.pendingQuestion === "background" && describesSelf
  return answersQuestion && state.focusJobId ? { type: "fit", job_id: state.focusJobId } : null
}
