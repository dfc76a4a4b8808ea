import {
  createJobQuery,
  type AdviceTopic,
  type JobQuery,
  type LocalizedText,
} from "@sekka/contract"
import type { Reply, ReplySuggestion, SmallTalkTopic, Turn } from "../turn.ts"
import { ADVICE } from "../wording/advice.ts"
import type { CommonQuestion } from "../wording/commonQuestion.ts"
import { jobMessages } from "../wording/jobMessages.ts"
import { SMALL_TALK } from "../wording/smallTalk.ts"
import {
  FIND_JOBS,
  NEXT_STEPS,
  OPEN_ABOUT_ME,
  OPEN_HIRE_ASSISTANT,
  PASTE_JOB,
  suggestAdvice,
  suggestOpenJob,
  suggestPlan,
  suggestPractice,
  suggestSearch,
} from "./suggestions.ts"

export const GENERAL_SUGGESTIONS = [FIND_JOBS, NEXT_STEPS, suggestPractice()]

const SUGGESTIONS_AFTER_ADVICE: Record<AdviceTopic, ReplySuggestion[]> = {
  cv: [OPEN_ABOUT_ME, suggestAdvice("cover_letter"), FIND_JOBS],
  cover_letter: [NEXT_STEPS, suggestAdvice("cv")],
  interview: [suggestPractice(), suggestAdvice("negotiation")],
  negotiation: [suggestAdvice("contract"), NEXT_STEPS],
  rejection: [suggestAdvice("cv"), suggestPractice(), FIND_JOBS],
  no_reply: [NEXT_STEPS, FIND_JOBS],
  papers: [suggestAdvice("contract"), NEXT_STEPS],
  contract: [suggestAdvice("papers"), suggestAdvice("negotiation")],
  no_experience: [
    suggestSearch(
      { en: "Jobs for beginners", ar: "وظايف للمبتدئين" },
      createJobQuery({ level: "entry" }),
    ),
    suggestAdvice("cv"),
  ],
  scams: [PASTE_JOB, FIND_JOBS],
}

export const replyWithAdvice = (topic: AdviceTopic): Reply => {
  const { en, ar } = ADVICE[topic].lines
  return {
    text: { en: en.join("\n• "), ar: ar.join("\n• ") },
    suggestions: SUGGESTIONS_AFTER_ADVICE[topic],
  }
}

export const replyToSmallTalk = (topic: SmallTalkTopic): Reply => ({
  text: SMALL_TALK[topic],
  suggestions: topic === "hiring" ? [OPEN_HIRE_ASSISTANT, FIND_JOBS] : GENERAL_SUGGESTIONS,
})

export const replyToCommonQuestion = ({ answer, relatedTopic }: CommonQuestion): Reply => ({
  text: answer,
  suggestions: [
    relatedTopic === "interview" ? suggestPractice() : FIND_JOBS,
    relatedTopic ? suggestAdvice(relatedTopic) : NEXT_STEPS,
  ],
})

/** Keeps the kind of work, so that "then in Alexandria" continues from it. */
export const replyToWorkAbroad = (query: JobQuery): Reply => ({
  text: SMALL_TALK.abroad,
  suggestions: [
    suggestSearch({ en: "This work in Egypt", ar: "نفس الشغل في مصر" }, query),
    suggestAdvice("scams"),
  ],
  state: { query, nextCursor: null },
})

export const declineToAct = (jobId?: string): Reply => ({
  text: jobMessages.tapIsYours,
  jobs: jobId ? [{ id: jobId }] : [],
  suggestions: jobId ? [suggestPlan(jobId), suggestOpenJob(jobId)] : [FIND_JOBS, NEXT_STEPS],
})

export const offerPractice = ({ language }: Turn, jobId?: string, role?: LocalizedText): Reply => ({
  text: jobMessages.practiceOffer,
  suggestions: [
    suggestPractice({ job_id: jobId, role: role?.[language] }),
    suggestAdvice("interview"),
  ],
})
