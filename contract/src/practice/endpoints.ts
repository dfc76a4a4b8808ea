import { z } from "zod"
import { assistantInputSchema } from "../coach/index.ts"
import { createPageSchema, defineEndpoint, idParamsSchema, pageQuerySchema } from "../core/index.ts"
import { newPracticeSchema, practiceSchema } from "./practice.ts"

export const practiceEndpoints = {
  startPractice: defineEndpoint({
    method: "POST",
    path: "/coach/interviews",
    summary: "Start interview practice for a job or a named role",
    access: "member",
    body: newPracticeSchema,
    output: practiceSchema,
  }),
  answerPracticeQuestion: defineEndpoint({
    method: "POST",
    path: "/coach/interviews/:id/answers",
    summary: "Answer the next question, or the one at `index`, which makes a retry safe",
    access: "member",
    params: idParamsSchema,
    body: z.object({ text: assistantInputSchema, index: z.int().nonnegative().optional() }),
    output: practiceSchema,
  }),
  getPractice: defineEndpoint({
    method: "GET",
    path: "/coach/interviews/:id",
    summary: "Read one of my practices",
    access: "member",
    params: idParamsSchema,
    output: practiceSchema,
  }),
  listPractices: defineEndpoint({
    method: "GET",
    path: "/coach/interviews",
    summary: "List my practices",
    access: "member",
    query: pageQuerySchema,
    output: createPageSchema(
      practiceSchema
        .pick({ thread_id: true, title: true, total: true, updated_at: true })
        .extend({ answered_count: z.int() }),
    ),
  }),
}
