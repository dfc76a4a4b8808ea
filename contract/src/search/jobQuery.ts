import { z } from "zod"
import { localizedTextSchema } from "../core/index.ts"
import { jobLevelSchema, jobTypeSchema } from "../jobs/index.ts"
import { governorateIdSchema } from "../places/index.ts"
import { conceptIdSchema } from "../vocabulary/index.ts"

/** What was understood from a request for work. */
export const jobQuerySchema = z
  .object({
    /** The work asked for. */
    concepts: z.array(conceptIdSchema),
    /** What the person studied, did or knows. It is searched for when `concepts` is empty. */
    background: z.array(conceptIdSchema),
    exclusions: z.array(conceptIdSchema),
    /** Governorates named as a whole. */
    cities: z.array(governorateIdSchema),
    towns: z.array(z.string()),
    excluded_cities: z.array(governorateIdSchema),
    /** True asks for remote work, besides any place named; false rules it out. */
    remote: z.boolean().nullable(),
    level: jobLevelSchema.nullable(),
    experience_years: z.number().nullable(),
    job_types: z.array(jobTypeSchema),
    /** EGP a month. */
    min_pay: z.number().nullable(),
    /** Folded words that the vocabulary does not know. */
    keywords: z.array(z.string()),
    /** The phrases that named the concepts. A title that uses the same words ranks higher. */
    wording: z.array(z.string()),
  })
  .meta({ id: "JobQuery" })
export type JobQuery = z.infer<typeof jobQuerySchema>

export const createJobQuery = (fields: Partial<JobQuery> = {}): JobQuery => ({
  concepts: [],
  background: [],
  exclusions: [],
  cities: [],
  towns: [],
  excluded_cities: [],
  remote: null,
  level: null,
  experience_years: null,
  job_types: [],
  min_pay: null,
  keywords: [],
  wording: [],
  ...fields,
})

/** One removable part of a JobQuery. */
export const queryChipSchema = z
  .object({ id: z.string(), label: localizedTextSchema })
  .meta({ id: "QueryChip" })
export type QueryChip = z.infer<typeof queryChipSchema>
