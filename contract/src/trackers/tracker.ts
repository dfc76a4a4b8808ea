import { z } from "zod"
import { dateSchema, idSchema, timestampSchema } from "../core/index.ts"
import { jobSchema } from "../jobs/index.ts"
import { planSchema } from "./plan.ts"
import { stageSchema } from "./stage.ts"

export const TRACKER_LIMITS = { trackerCount: 300, noteLength: 1_000 } as const

export const trackerSchema = z
  .object({
    id: idSchema,
    user_id: idSchema,
    job_id: idSchema,
    stage: stageSchema,
    note: z.string(),
    interview_date: dateSchema.nullable(),
    archived: z.boolean(),
    stage_changed_at: timestampSchema,
    updated_at: timestampSchema,
    // Both are embedded so that one response is enough to work offline.
    job: jobSchema,
    plan: planSchema.nullable(),
  })
  .meta({ id: "Tracker" })
export type Tracker = z.infer<typeof trackerSchema>

export const trackerChangesSchema = z
  .object({
    stage: stageSchema,
    note: z.string().trim().max(TRACKER_LIMITS.noteLength),
    interview_date: dateSchema.nullable(),
    archived: z.boolean(),
  })
  .partial()
export type TrackerChanges = z.infer<typeof trackerChangesSchema>
