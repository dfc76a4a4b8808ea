import { z } from "zod"
import { createTextSchema, idSchema, LIMITS, timestampSchema } from "../core/index.ts"

const threadKindSchema = z.enum(["search", "plan", "interview", "hire"])
export type ThreadKind = z.infer<typeof threadKindSchema>

export const threadSummarySchema = z
  .object({
    id: idSchema,
    user_id: idSchema,
    kind: threadKindSchema,
    title: z.string(),
    updated_at: timestampSchema,
  })
  .meta({ id: "ThreadSummary" })
export type ThreadSummary = z.infer<typeof threadSummarySchema>

export const threadMessageSchema = z.object({
  id: idSchema,
  role: z.enum(["user", "assistant"]),
  text: z.string(),
  at: timestampSchema,
})
export type ThreadMessage = z.infer<typeof threadMessageSchema>

export const assistantInputSchema = createTextSchema(LIMITS.messageLength)

export const interviewFeedbackSchema = z.object({
  q: z.string(),
  strengths: z.array(z.string()),
  improve: z.array(z.string()),
})
export type InterviewFeedback = z.infer<typeof interviewFeedbackSchema>
