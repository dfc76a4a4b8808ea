import { z } from "zod"
import { createTextSchema, idSchema, LIMITS, timestampSchema } from "../core/index.ts"
import { jobQuerySchema, queryChipSchema, type JobQuery } from "../search/index.ts"

export const MAX_SAVED_SEARCHES = 20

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
    /** The conditions that `label` leaves out. */
    chips: z.array(queryChipSchema),
    text: z.string().nullable(),
    query: jobQuerySchema,
    created_at: timestampSchema,
  })
  .meta({ id: "SavedSearch" })
export type SavedSearch = z.infer<typeof savedSearchSchema>

/** Returns the same string for queries that differ only in order or wording. */
export const toSavedSearchKey = ({ wording: _wording, ...conditions }: JobQuery) => {
  const background = conditions.background.filter((id) => !conditions.concepts.includes(id))
  return Object.entries({ ...conditions, background })
    .flatMap(([field, value]) => [value ?? []].flat().map((item) => `${field}:${item}`))
    .sort()
    .join(" ")
}
