import { z } from "zod"
import { createPageSchema, defineEndpoint, pageQuerySchema } from "../core/index.ts"
import { matchedJobSchema } from "../jobs/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { conceptIdSchema } from "../vocabulary/index.ts"
import { queryChipSchema } from "./jobQuery.ts"

export const MAX_SEARCH_TEXT_LENGTH = 200

/** A filter left blank, as in `?city=&remote=`, is no filter. */
const createFilterSchema = <Schema extends z.ZodType>(schema: Schema) =>
  z.union([z.literal("").transform(() => undefined), schema]).optional()

const flagSchema = z.union([z.boolean(), z.stringbool()])

export const jobFiltersSchema = z.object({
  q: z.string().max(MAX_SEARCH_TEXT_LENGTH).optional(),
  skill: createFilterSchema(conceptIdSchema),
  city: createFilterSchema(governorateIdSchema),
  remote: createFilterSchema(flagSchema),
  fits_rate: createFilterSchema(flagSchema),
})
export type JobFilters = z.infer<typeof jobFiltersSchema>

export const jobResultsSchema = createPageSchema(matchedJobSchema).extend({
  /** The number of matches. It is meaningful on the first page. */
  count: z.number(),
  /** Whether there may be more than `count`. */
  is_count_capped: z.boolean(),
  /** What was understood from `q`. */
  chips: z.array(queryChipSchema),
})
export type JobResults = z.infer<typeof jobResultsSchema>

export const searchEndpoints = {
  searchJobs: defineEndpoint({
    method: "GET",
    path: "/jobs",
    summary: "Search open jobs: best match first, or newest first without a subject",
    access: "member",
    query: jobFiltersSchema.extend(pageQuerySchema.shape),
    output: jobResultsSchema,
  }),
}
