import { listQueryChips, removeQueryChip } from "#language/index.ts"
import { normalizeJobQuery } from "#language/query/parseJobQuery.ts"
import type { Intent, Reply, Turn } from "../turn.ts"
import { jobMessages } from "../wording/jobMessages.ts"
import { searchMessages } from "../wording/searchMessages.ts"
import { replyFromAd } from "./adQuestionReply.ts"
import { replyToOutcome, replyWithTrackerChange } from "./checkinReplies.ts"
import {
  declineToAct,
  offerPractice,
  replyToCommonQuestion,
  replyToSmallTalk,
  replyToWorkAbroad,
  replyWithAdvice,
} from "./generalReplies.ts"
import {
  MISSING_JOB_REPLY,
  replyWithBestFit,
  replyWithDetails,
  replyWithFit,
  replyWithPlan,
  replyWithSavedJob,
} from "./jobReplies.ts"
import { replyToUnknown } from "./modelReply.ts"
import { replyWithNextSteps } from "./nextStepsReply.ts"
import { replyToPastedAd } from "./pastedAdReply.ts"
import { replyWithPay } from "./payReply.ts"
import {
  askForKindOfWork,
  replyWithMore,
  replyWithSearch,
  suggestKindsOfWork,
} from "./searchReplies.ts"
import { replyWithSkillsInDemand } from "./skillsReply.ts"
import { NEXT_STEPS, suggestTheseJobs } from "./suggestions.ts"

/** Every intent's handler. None of them can apply, send a message or hire. */
export const composeReply = (turn: Turn, intent: Intent): Reply | Promise<Reply> => {
  switch (intent.type) {
    case "start_search":
      return askForKindOfWork(turn)
    case "search": {
      const query = removeQueryChip(normalizeJobQuery(intent.query), intent.without_chip_id ?? "")
      return listQueryChips(query).length > 0
        ? replyWithSearch(turn, query)
        : askForKindOfWork(turn)
    }
    case "more":
      return replyWithMore(turn)
    case "pay":
      return replyWithPay(turn, normalizeJobQuery(intent.query), intent.job_id)
    case "skills":
      return replyWithSkillsInDemand(turn, intent.query)
    case "details":
      return replyWithDetails(turn, intent.job_id)
    case "fit":
      return replyWithFit(turn, intent.job_id)
    case "save":
      return replyWithSavedJob(turn, intent.job_id)
    case "plan":
      return replyWithPlan(turn, intent.job_id)
    case "missing_job":
      return MISSING_JOB_REPLY
    case "compare":
      return replyWithBestFit(turn)
    case "ad_question":
      return replyFromAd(turn, intent.job_id, intent.topic)
    case "follow":
      return {
        text: searchMessages.offerToFollow,
        query: intent.query,
        suggestions: [suggestTheseJobs(intent.query), NEXT_STEPS],
      }
    case "next_steps":
      return replyWithNextSteps(turn)
    case "outcome":
      return replyToOutcome(turn, intent.outcome, intent.tracker_id)
    case "move_stage":
      return replyWithTrackerChange(turn, intent.tracker_id, { stage: intent.stage })
    case "archive":
      return replyWithTrackerChange(turn, intent.tracker_id, { archived: true })
    case "advice":
      return replyWithAdvice(intent.topic)
    case "small_talk":
      return replyToSmallTalk(intent.topic)
    case "common_question":
      return replyToCommonQuestion(intent.question)
    case "work_abroad":
      return replyToWorkAbroad(intent.query)
    case "act_for_me":
      return declineToAct(intent.job_id)
    case "practice":
      return offerPractice(turn, intent.job_id, intent.role)
    case "pasted_ad":
      return replyToPastedAd(turn)
    case "pasted_cv":
      return { text: jobMessages.cvRead, suggestions: suggestKindsOfWork(turn) }
    case "unknown":
      return replyToUnknown(turn)
  }
}
