import { z } from "zod"
import { dateSchema, idSchema } from "../core/index.ts"
import { matchedJobSchema } from "../jobs/index.ts"

export const jobTraitIdSchema = z.string().regex(/^[a-z]+:[\w-]{1,80}$/)

/** A job's occupation, employer, place or level. Muting one keeps such jobs out of digests. */
export const jobTraitSchema = z
  .object({ id: jobTraitIdSchema, label: z.string() })
  .meta({ id: "JobTrait" })
export type JobTrait = z.infer<typeof jobTraitSchema>

const digestJobSchema = matchedJobSchema
  .extend({
    /** Whether the person marked the job "Not for me". */
    hidden: z.boolean(),
    traits: z.array(jobTraitSchema),
  })
  .meta({ id: "DigestJob" })
export type DigestJob = z.infer<typeof digestJobSchema>

export const digestSchema = z
  .object({
    id: idSchema,
    sent_on: dateSchema,
    /** As in "Because you follow Accounting in Dakahlia or remote". */
    reason: z.string(),
    jobs: z.array(digestJobSchema),
  })
  .meta({ id: "Digest" })
export type Digest = z.infer<typeof digestSchema>

export const digestSummarySchema = digestSchema
  .omit({ jobs: true })
  .extend({ job_count: z.int() })
  .meta({ id: "DigestSummary" })
export type DigestSummary = z.infer<typeof digestSummarySchema>
