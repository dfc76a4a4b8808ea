import { z } from "zod"
import { idSchema } from "../core/index.ts"
import { jobQuerySchema } from "../search/index.ts"
import { stageSchema } from "../trackers/index.ts"

export const adviceTopicSchema = z.enum([
  "cv",
  "cover_letter",
  "interview",
  "negotiation",
  "rejection",
  "no_reply",
  "papers",
  "contract",
  "no_experience",
  "scams",
])
export type AdviceTopic = z.infer<typeof adviceTopicSchema>

/** What a person can report about one of their jobs. */
export const jobOutcomeSchema = z.enum([
  "not_applied",
  "applied",
  "waiting",
  "invited",
  "postponed",
  "went_well",
  "went_badly",
  "offered",
  "hired",
  "rejected",
  "lost_interest",
])
export type JobOutcome = z.infer<typeof jobOutcomeSchema>

/** What a tap asks of the coach. Sent with a message, it replaces reading the message's text. */
export const coachCommandSchema = z
  .discriminatedUnion("type", [
    z.object({ type: z.literal("start_search") }),
    z.object({
      type: z.literal("search"),
      query: jobQuerySchema,
      without_chip_id: z.string().max(200).optional(),
    }),
    z.object({ type: z.literal("more") }),
    z.object({ type: z.literal("pay"), query: jobQuerySchema, job_id: idSchema.optional() }),
    z.object({ type: z.literal("plan"), job_id: idSchema }),
    z.object({ type: z.literal("fit"), job_id: idSchema }),
    z.object({ type: z.literal("next_steps") }),
    z.object({ type: z.literal("advice"), topic: adviceTopicSchema }),
    z.object({
      type: z.literal("outcome"),
      outcome: jobOutcomeSchema,
      tracker_id: idSchema.optional(),
    }),
    z.object({ type: z.literal("move_stage"), tracker_id: idSchema, stage: stageSchema }),
    z.object({ type: z.literal("archive"), tracker_id: idSchema }),
  ])
  .meta({ id: "CoachCommand" })
export type CoachCommand = z.infer<typeof coachCommandSchema>

const suggestionActionSchema = z.discriminatedUnion("type", [
  z.object({ type: z.literal("send"), command: coachCommandSchema }),
  z.object({ type: z.literal("open_job"), job_id: idSchema }),
  z.object({ type: z.literal("open_plan"), tracker_id: idSchema }),
  z.object({ type: z.literal("open_my_jobs") }),
  z.object({ type: z.literal("open_about_me") }),
  z.object({ type: z.literal("open_hire_assistant") }),
  z.object({ type: z.literal("paste_job") }),
  z.object({ type: z.literal("edit_pasted_job"), job_id: idSchema }),
  z.object({
    type: z.literal("practice"),
    job_id: idSchema.optional(),
    role: z.string().optional(),
  }),
])
export type SuggestionAction = z.infer<typeof suggestionActionSchema>

export const suggestionSchema = z
  .object({ label: z.string(), action: suggestionActionSchema })
  .meta({ id: "Suggestion" })
export type Suggestion = z.infer<typeof suggestionSchema>
