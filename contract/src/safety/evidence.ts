import { z } from "zod"
import { chatMessageSchema, requestedServiceSchema } from "../conversations/index.ts"

/** A copy of the reported item's text, as it was when the report was made. */
export const evidenceSchema = z
  .discriminatedUnion("type", [
    z.object({
      type: z.literal("profile"),
      name: z.string().nullable(),
      headline: z.string(),
      bio: z.string(),
      services: z.array(requestedServiceSchema),
    }),
    z.object({
      type: z.literal("chat"),
      deal_scope: z.string().nullable(),
      messages: z.array(chatMessageSchema.pick({ sender_id: true, body: true, sent_at: true })),
    }),
    z.object({
      type: z.literal("application"),
      job_title: z.string(),
      price_egp: z.int(),
      note: z.string(),
      answers: z.array(z.object({ question: z.string(), answer: z.string() })),
    }),
    z.object({
      type: z.literal("job"),
      title: z.string(),
      company: z.string().nullable(),
      description: z.string(),
      questions: z.array(z.string()),
      original_url: z.string().nullable(),
    }),
    z.object({ type: z.literal("review"), stars: z.int(), comment: z.string() }),
    z.object({ type: z.literal("coach_reply"), text: z.string() }),
  ])
  .meta({ id: "Evidence" })
export type Evidence = z.infer<typeof evidenceSchema>
