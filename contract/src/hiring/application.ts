import { z } from "zod"
import { createOptionalPublicTextSchema, createPublicTextSchema } from "../contacts/index.ts"
import { idSchema, LIMITS, priceSchema, timestampSchema } from "../core/index.ts"
import { personSchema, portfolioItemSchema } from "../freelancers/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { POST_LIMITS } from "./jobPost.ts"

export const APPLICATION_LIMITS = {
  noteLength: 500,
  sampleCount: 3,
  answerLength: LIMITS.messageLength,
} as const

export const applicationStatusSchema = z.enum(["submitted", "shortlisted", "rejected", "withdrawn"])
export type ApplicationStatus = z.infer<typeof applicationStatusSchema>

export const applicationSortSchema = z.enum(["newest", "price", "rating"])
export type ApplicationSort = z.infer<typeof applicationSortSchema>

export const applicationInputSchema = z.object({
  price_egp: priceSchema,
  note: createOptionalPublicTextSchema(APPLICATION_LIMITS.noteLength).default(""),
  portfolio_ids: z.array(idSchema).min(1).max(APPLICATION_LIMITS.sampleCount),
  answers: z
    .array(createPublicTextSchema(APPLICATION_LIMITS.answerLength))
    .max(POST_LIMITS.questionCount)
    .default([]),
  /** The questions that `answers` reply to. If the post now asks others, the response is 409. */
  questions: z.array(z.string()).max(POST_LIMITS.questionCount).optional(),
})
export type ApplicationInput = z.infer<typeof applicationInputSchema>

const applicantSchema = personSchema.extend({
  headline: z.string(),
  city: governorateIdSchema.nullable(),
  rating_avg: z.number().nullable(),
  review_count: z.int(),
  has_public_profile: z.boolean(),
})

export const applicationSchema = z
  .object({
    id: idSchema,
    job_id: idSchema,
    job_title: z.string(),
    freelancer_id: idSchema,
    freelancer: applicantSchema,
    price_egp: z.int(),
    note: z.string(),
    portfolio_ids: z.array(idSchema),
    /** The chosen samples, including any since removed from the portfolio. */
    portfolio: z.array(portfolioItemSchema),
    /** The questions as they were asked, in the order of `answers`. */
    questions: z.array(z.string()),
    answers: z.array(z.string()),
    status: applicationStatusSchema,
    /** Set by the first shortlisting. */
    conversation_id: idSchema.nullable(),
    /** Whether that conversation has an agreed deal, which makes `status` final. */
    has_deal: z.boolean(),
    created_at: timestampSchema,
  })
  .meta({ id: "Application" })
export type Application = z.infer<typeof applicationSchema>
