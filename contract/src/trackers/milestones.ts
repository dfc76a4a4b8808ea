import { z } from "zod"
import { idSchema, timestampSchema } from "../core/index.ts"
import { stageSchema } from "./stage.ts"

export const milestoneStageSchema = stageSchema.exclude(["saved"])
export type MilestoneStage = z.infer<typeof milestoneStageSchema>

export const milestonesSchema = z
  .object({
    user_id: idSchema,
    first_applied: timestampSchema.nullable(),
    first_interview: timestampSchema.nullable(),
    first_offer: timestampSchema.nullable(),
    first_hired: timestampSchema.nullable(),
    /** Milestones that no device has celebrated yet, oldest first. */
    pending_celebrations: z.array(z.object({ stage: milestoneStageSchema, tracker_id: idSchema })),
  })
  .meta({ id: "Milestones" })
export type Milestones = z.infer<typeof milestonesSchema>
