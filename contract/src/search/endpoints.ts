import { z } from "zod"
import { createPageSchema, defineEndpoint, pageQuerySchema } from "../core/index.ts"
import { matchedJobSchema } from "../jobs/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { conceptIdSchema } from "../vocabulary/index.ts"
import { jobQuerySchema, queryChipSchema } from "./jobQuery.ts"

export const MAX_SEARCH_TEXT_LENGTH = 200

/** A filter left blank, as in `?city=&remote=`, is no filter. */
const createFilterSchema = <Schema extends z.ZodType>(schema: Schema) =>
  z.union([z.literal("").transform(() => undefined), schema]).optional()

const chipIdSchema = z.string().max(250)
const flagSchema = z.union([z.boolean(), z.stringbool()])

export const jobFiltersSchema = z.object({
  q: z.string().max(MAX_SEARCH_TEXT_LENGTH).optional(),
  /** Ids of chips to drop from what `q` says. */
  without: z
    .union([chipIdSchema.transform((id) => [id]), z.array(chipIdSchema).max(20)])
    .optional(),
  skill: createFilterSchema(conceptIdSchema),
  city: createFilterSchema(governorateIdSchema),
  remote: createFilterSchema(flagSchema),
  fits_rate: createFilterSchema(flagSchema),
})
export type JobFilters = z.infer<typeof jobFiltersSchema>

export const jobResultsSchema = createPageSchema(matchedJobSchema).extend({
  /** On the first page, how many jobs are the work asked for. Related work follows them. */
  count: z.number(),
  /** Whether there may be more than were counted. */
  is_count_capped: z.boolean(),
  /** What was understood from `q`. */
  chips: z.array(queryChipSchema),
  /** The text and the filters together, for following the search. */
  query: jobQuerySchema,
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
