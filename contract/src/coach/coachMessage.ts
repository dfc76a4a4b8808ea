import { z } from "zod"
import { languageSchema, type LocalizedText } from "../core/index.ts"
import { matchedJobSchema } from "../jobs/index.ts"
import { jobQuerySchema, queryChipSchema } from "../search/index.ts"
import { aboutMeSchema } from "../trackers/index.ts"
import { suggestionSchema } from "./suggestion.ts"
import { interviewFeedbackSchema, threadMessageSchema, threadSummarySchema } from "./thread.ts"

export const COACH_BUSY_MESSAGE: LocalizedText = {
  en: "Coach is busy, try again",
  ar: "الكوتش مشغول، جرّب تاني",
}

export const coachMessageSchema = threadMessageSchema
  .extend({
    /** The language of a reply, which follows the question rather than the interface. */
    lang: languageSchema.nullable(),
    jobs: z.array(matchedJobSchema),
    /** The search behind `jobs`, and its removable parts. */
    query: jobQuerySchema.nullable(),
    chips: z.array(queryChipSchema),
    suggestions: z.array(suggestionSchema),
    /** Facts read from the conversation, which are stored only if the person confirms them. */
    about_me: aboutMeSchema.nullable(),
  })
  .meta({ id: "CoachMessage" })
export type CoachMessage = z.infer<typeof coachMessageSchema>

export const coachThreadSchema = threadSummarySchema
  .extend({
    messages: z.array(coachMessageSchema),
    interview_feedback: z.array(interviewFeedbackSchema).nullable(),
  })
  .meta({ id: "CoachThread" })
export type CoachThread = z.infer<typeof coachThreadSchema>
