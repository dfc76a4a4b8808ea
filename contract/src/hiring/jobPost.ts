import { z } from "zod"
import { createPublicTextSchema } from "../contacts/index.ts"
import { dateSchema, priceSchema, timestampSchema, withMessage } from "../core/index.ts"
import { personSchema } from "../freelancers/index.ts"
import { jobSchema } from "../jobs/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { conceptIdSchema } from "../vocabulary/index.ts"

export const POST_LIMITS = {
  titleLength: 100,
  descriptionLength: 4_000,
  skillCount: 10,
  questionCount: 5,
  questionLength: 200,
  lifetimeDays: 30,
  /** How long before a post expires its hirer is prompted to renew it. */
  renewalNoticeDays: 3,
} as const

const PLACE_REQUIRED = {
  en: "Choose a governorate, or make the job remote",
  ar: "اختار المحافظة، أو خلّي الشغل من البيت",
}
const BUDGET_REVERSED = {
  en: "This can't be less than the first amount",
  ar: "المبلغ ده مينفعش يقل عن المبلغ الأول",
}

export const jobPostInputSchema = z
  .object({
    title: createPublicTextSchema(POST_LIMITS.titleLength),
    description: createPublicTextSchema(POST_LIMITS.descriptionLength),
    skills: z.array(conceptIdSchema).max(POST_LIMITS.skillCount).default([]),
    city: governorateIdSchema.nullable().default(null),
    remote: z.boolean().default(false),
    /** In EGP for the whole job. One figure fills both. */
    budget_min: priceSchema.nullable().default(null),
    budget_max: priceSchema.nullable().default(null),
    needed_by: dateSchema.nullable().default(null),
    questions: z
      .array(createPublicTextSchema(POST_LIMITS.questionLength))
      .max(POST_LIMITS.questionCount)
      .default([]),
  })
  .refine((post) => post.remote || post.city !== null, {
    path: ["city"],
    ...withMessage(PLACE_REQUIRED),
  })
  .refine((post) => (post.budget_min ?? 0) <= (post.budget_max ?? Infinity), {
    path: ["budget_max"],
    ...withMessage(BUDGET_REVERSED),
  })
export type JobPostInput = z.infer<typeof jobPostInputSchema>

export const newJobPostSchema = jobPostInputSchema.safeExtend({
  /** An idempotency key: requests that repeat it write to one post. */
  client_id: z.string().min(1).max(64).optional(),
})
export type NewJobPost = z.infer<typeof newJobPostSchema>

/** A job as the hirer who posted it sees it. */
export const jobPostSchema = jobSchema
  .extend({
    expires_at: timestampSchema,
    application_counts: z.object({ submitted: z.int(), shortlisted: z.int(), rejected: z.int() }),
    /** The latest few people whose applications await a decision. */
    new_applicants: z.array(personSchema),
  })
  .meta({ id: "JobPost" })
export type JobPost = z.infer<typeof jobPostSchema>
