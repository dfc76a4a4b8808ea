import { z } from "zod"

export const STAGES = ["saved", "applied", "interview", "offer", "hired"] as const
export const stageSchema = z.enum(STAGES)
export type Stage = z.infer<typeof stageSchema>

/** Whether `stage` is `target` or a later one. */
export const hasReachedStage = (stage: Stage, target: Stage) =>
  STAGES.indexOf(stage) >= STAGES.indexOf(target)
