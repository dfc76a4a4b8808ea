import { z } from "zod"
import { createTextSchema, dateSchema, idSchema, LIMITS } from "../core/index.ts"
import { stageSchema } from "./stage.ts"

export const PLAN_LIMITS = {
  stepCount: 30,
  stepTextLength: 200,
  draftLength: LIMITS.messageLength,
} as const

const stepKindSchema = z.enum([
  "verify",
  "show_first",
  "close_gap",
  "research",
  "apply",
  "practice",
  "follow_up",
  "interview",
  "thank_you",
  "review_offer",
  "negotiate",
  "papers",
  "custom",
])
export type StepKind = z.infer<typeof stepKindSchema>

const planStepSchema = z
  .object({
    id: idSchema,
    kind: stepKindSchema,
    /** The stage during which the step is to be done; null for the person's own steps. */
    stage: stageSchema.nullable(),
    text: z.string(),
    detail: z.string().nullable(),
    /** A message to copy, in the posting's language. */
    draft: z.string().nullable(),
    done: z.boolean(),
    due: dateSchema.nullable(),
  })
  .meta({ id: "PlanStep" })
export type PlanStep = z.infer<typeof planStepSchema>

export const planSchema = z
  .object({
    id: idSchema,
    tracker_id: idSchema,
    steps: z.array(planStepSchema),
    /** Whether the server has a language model to reword drafts with. */
    can_improve_drafts: z.boolean(),
  })
  .meta({ id: "Plan" })
export type Plan = z.infer<typeof planSchema>

const stepTextSchema = createTextSchema(PLAN_LIMITS.stepTextLength)

export const newStepSchema = z.object({
  text: stepTextSchema,
  due: dateSchema.nullable().default(null),
})
export type NewStep = z.infer<typeof newStepSchema>

export const stepChangesSchema = z
  .object({
    text: stepTextSchema,
    draft: createTextSchema(PLAN_LIMITS.draftLength),
    done: z.boolean(),
    due: dateSchema.nullable(),
  })
  .partial()
export type StepChanges = z.infer<typeof stepChangesSchema>
