import { z } from "zod"
import { createOptionalPublicTextSchema } from "../contacts/index.ts"
import { idSchema, timestampSchema } from "../core/index.ts"
import { personSchema } from "../freelancers/index.ts"

export const MAX_STARS = 5
export const REVIEW_COMMENT_LENGTH = 300

/** The side a person takes in a conversation. Ratings are kept apart by it. */
export const dealRoleSchema = z.enum(["freelancer", "hirer"])
export type DealRole = z.infer<typeof dealRoleSchema>

export const newReviewSchema = z.object({
  stars: z.int().min(1).max(MAX_STARS),
  comment: createOptionalPublicTextSchema(REVIEW_COMMENT_LENGTH).default(""),
})
export type NewReview = z.output<typeof newReviewSchema>

export const reviewSchema = z
  .object({
    id: idSchema,
    conversation_id: idSchema,
    author_id: idSchema,
    subject_id: idSchema,
    stars: z.int(),
    comment: z.string(),
    created_at: timestampSchema,
  })
  .meta({ id: "Review" })
export type Review = z.infer<typeof reviewSchema>

export const listedReviewSchema = reviewSchema.omit({ conversation_id: true }).extend({
  /** Null where the viewer may not see the author. The review still counts. */
  author: personSchema.nullable(),
})
export type ListedReview = z.infer<typeof listedReviewSchema>

export const reputationSchema = z
  .object({
    rating_avg: z.number().nullable(),
    review_count: z.int(),
    /** How many reviews gave one star, two stars and so on. */
    star_counts: z.array(z.int()).length(MAX_STARS),
    finished_count: z.int(),
  })
  .meta({ id: "Reputation" })
export type Reputation = z.infer<typeof reputationSchema>
