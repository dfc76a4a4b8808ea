import { z } from "zod"
import { createPageSchema, localizedTextSchema, priceSchema } from "../core/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { conceptIdSchema } from "../vocabulary/index.ts"
import { freelancerCardSchema } from "./profile.ts"

/** Counting stops one past this number, which the app shows as "1,000+". */
export const MAX_FREELANCER_COUNT = 1_000

export const MAX_BROWSE_TEXT_LENGTH = 200

export const freelancerSortSchema = z.enum(["match", "rating", "price"])
export type FreelancerSort = z.infer<typeof freelancerSortSchema>

export const browseFiltersSchema = z.object({
  q: z.string().max(MAX_BROWSE_TEXT_LENGTH).optional(),
  skill: conceptIdSchema.optional(),
  city: governorateIdSchema.optional(),
  /** Replaces the governorate by its neighbors, or by everyone who can do the work remotely. */
  area: z.enum(["nearby", "remote"]).optional(),
  /** Prices are compared with the matching service's, or with the rate when none matches. */
  min_price: priceSchema.optional(),
  max_price: priceSchema.optional(),
  min_rating: z.coerce.number<number | string>().min(1).max(5).optional(),
  sort: freelancerSortSchema.optional(),
})
export type BrowseFilters = z.infer<typeof browseFiltersSchema>

/** Work or a place that was recognized in `q` and applied. */
const recognizedFilterSchema = z.object({
  kind: z.enum(["skill", "city"]),
  id: z.string(),
  label: localizedTextSchema,
  /** `q` without the words that named this filter. */
  remaining_text: z.string(),
})
export type RecognizedFilter = z.infer<typeof recognizedFilterSchema>

export const browsePageSchema = createPageSchema(freelancerCardSchema).extend({
  count: z.int(),
  recognized: z.array(recognizedFilterSchema),
  /** The count for each `area`, given when nobody matches in the governorate. */
  alternatives: z
    .object({ city: governorateIdSchema, nearby: z.int(), remote: z.int() })
    .nullable(),
})
export type BrowsePage = z.infer<typeof browsePageSchema>
