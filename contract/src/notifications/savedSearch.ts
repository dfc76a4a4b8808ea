import { z } from "zod"
import { createTextSchema, idSchema, LIMITS, timestampSchema } from "../core/index.ts"
import { jobQuerySchema, queryChipSchema } from "../search/index.ts"

export const MAX_SAVED_SEARCHES = 10

/** A search in the person's words, or as already understood. `query` wins when both are given. */
export const savedSearchInputSchema = z.object({
  text: createTextSchema(LIMITS.messageLength).optional(),
  query: jobQuerySchema.optional(),
})
export type SavedSearchInput = z.infer<typeof savedSearchInputSchema>

export const savedSearchSchema = z
  .object({
    id: idSchema,
    /** The work and the place, as in "Accounting in Dakahlia or remote". */
    label: z.string(),
    text: z.string().nullable(),
    query: jobQuerySchema,
    chips: z.array(queryChipSchema),
    created_at: timestampSchema,
  })
  .meta({ id: "SavedSearch" })
export type SavedSearch = z.infer<typeof savedSearchSchema>
