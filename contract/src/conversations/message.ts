import { z } from "zod"
import { contactRangeSchema } from "../contacts/index.ts"
import { createTextSchema, idSchema, LIMITS, timestampSchema } from "../core/index.ts"
import { DEAL_ACTIONS } from "./deal.ts"

/** A step of the deal, recorded in the conversation between its text messages. */
export const dealEventSchema = z.object({
  action: z.enum(DEAL_ACTIONS),
  version: z.int(),
  price_egp: z.int(),
})
export type DealEvent = z.infer<typeof dealEventSchema>

export const chatMessageSchema = z
  .object({
    id: idSchema,
    conversation_id: idSchema,
    /** Counts from 1 within the conversation, without gaps. */
    sequence: z.int(),
    sender_id: idSchema,
    client_id: z.string().nullable(),
    /** Empty for a deal event. */
    body: z.string(),
    /** Where `body` holds a mask in place of a contact. */
    hidden_contacts: z.array(contactRangeSchema),
    deal_event: dealEventSchema.nullable(),
    sent_at: timestampSchema,
  })
  .meta({ id: "Message" })
export type ChatMessage = z.infer<typeof chatMessageSchema>

export const outgoingMessageSchema = z.object({
  conversation_id: idSchema,
  body: createTextSchema(LIMITS.messageLength),
  /** A message is stored once, however often its sender repeats it with the same value. */
  client_id: z.string().min(1).max(100).optional(),
})
export type OutgoingMessage = z.infer<typeof outgoingMessageSchema>
