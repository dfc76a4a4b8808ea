import { z } from "zod"
import { assistantInputSchema, threadMessageSchema, threadSummarySchema } from "../coach/index.ts"
import { dateSchema, idSchema } from "../core/index.ts"
import { freelancerCardSchema } from "../freelancers/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { conceptSchema } from "../vocabulary/index.ts"

export const MAX_SUGGESTED_FREELANCERS = 10

export const hireFilterSchema = z.enum(["place", "budget", "deadline", "top_rated", "cheapest"])
export type HireFilter = z.infer<typeof hireFilterSchema>

export const hireMessageInputSchema = z.object({
  text: assistantInputSchema,
  thread_id: idSchema.optional(),
  /** Repeats the thread's search without this filter. `text` is then only recorded. */
  removed_filter: hireFilterSchema.optional(),
})
export type HireMessageInput = z.infer<typeof hireMessageInputSchema>

/** A freelancer with one sentence on why they were suggested, made of stored facts only. */
const suggestedFreelancerSchema = freelancerCardSchema
  .extend({ reason: z.string() })
  .meta({ id: "SuggestedFreelancer" })
export type SuggestedFreelancer = z.infer<typeof suggestedFreelancerSchema>

/** The middle half of the prices that `count` freelancers list for a piece of work. */
export const priceRangeSchema = z.object({ min_egp: z.int(), max_egp: z.int(), count: z.int() })
export type PriceRange = z.infer<typeof priceRangeSchema>

/** The answer to one need. A job post can be drafted from each. */
const needGroupSchema = z.object({
  title: z.string(),
  /** Where the search looked, and what it had to relax. */
  note: z.string().nullable(),
  usual_price: priceRangeSchema.nullable(),
  freelancers: z.array(suggestedFreelancerSchema),
})
export type NeedGroup = z.infer<typeof needGroupSchema>

const hireMessageSchema = threadMessageSchema
  .extend({
    groups: z.array(needGroupSchema),
    filters: z.array(z.object({ id: hireFilterSchema, label: z.string() })),
    /** Follow-ups that can be sent as they are. */
    suggestions: z.array(z.string()),
  })
  .meta({ id: "HireMessage" })
export type HireMessage = z.infer<typeof hireMessageSchema>

export const hireReplySchema = hireMessageSchema.extend({
  thread_id: idSchema,
  /** Everyone in `groups`, once each, with the best of every group first. */
  freelancers: z.array(z.object({ user_id: idSchema, reason: z.string() })),
})
export type HireReply = z.infer<typeof hireReplySchema>

export const hireThreadSchema = threadSummarySchema
  .extend({ messages: z.array(hireMessageSchema) })
  .meta({ id: "HireThread" })
export type HireThread = z.infer<typeof hireThreadSchema>

/** Values for the Post job form. Nothing is stored until the hirer posts it. */
export const postDraftSchema = z
  .object({
    title: z.string(),
    description: z.string(),
    concepts: z.array(conceptSchema),
    city: governorateIdSchema.nullable(),
    remote: z.boolean(),
    budget_min: z.number().nullable(),
    budget_max: z.number().nullable(),
    needed_by: dateSchema.nullable(),
    questions: z.array(z.string()),
  })
  .meta({ id: "PostDraft" })
export type PostDraft = z.infer<typeof postDraftSchema>
