import { z } from "zod"
import {
  createPageSchema,
  createTextSchema,
  defineEndpoint,
  emptyOutputSchema,
  idParamsSchema,
  idSchema,
  LIMITS,
  pageQuerySchema,
} from "../core/index.ts"
import { coachMessageSchema, coachThreadSchema } from "./coachMessage.ts"
import { coachCommandSchema } from "./suggestion.ts"
import { threadSummarySchema } from "./thread.ts"

const coachReplySchema = coachMessageSchema.extend({ thread_id: idSchema })

export const coachEndpoints = {
  sendCoachMessage: defineEndpoint({
    method: "POST",
    path: "/coach/messages",
    summary: "Ask the coach. Only a pasted ad or CV may be longer than 2,000 characters",
    access: "member",
    body: z.object({
      text: createTextSchema(LIMITS.pastedTextLength),
      thread_id: idSchema.nullish(),
      command: coachCommandSchema.optional(),
    }),
    output: coachReplySchema,
  }),
  startCheckin: defineEndpoint({
    method: "POST",
    path: "/coach/checkins",
    summary: "Start a thread in which the coach asks about one of my jobs",
    access: "member",
    body: z.object({ tracker_id: idSchema }),
    output: coachReplySchema,
  }),
  listCoachThreads: defineEndpoint({
    method: "GET",
    path: "/coach/threads",
    summary: "List my conversations with the coach",
    access: "member",
    query: pageQuerySchema,
    output: createPageSchema(threadSummarySchema),
  }),
  getCoachThread: defineEndpoint({
    method: "GET",
    path: "/coach/threads/:id",
    summary: "Read one of my threads, of any kind",
    access: "member",
    params: idParamsSchema,
    output: coachThreadSchema,
  }),
  deleteCoachThread: defineEndpoint({
    method: "DELETE",
    path: "/coach/threads/:id",
    summary: "Delete one of my threads, of any kind",
    access: "member",
    params: idParamsSchema,
    output: emptyOutputSchema,
  }),
}
