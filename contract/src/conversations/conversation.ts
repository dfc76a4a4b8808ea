import { z } from "zod"
import { contactDetailsSchema } from "../contacts/index.ts"
import { idSchema, timestampSchema } from "../core/index.ts"
import { personSchema } from "../freelancers/index.ts"
import { dealSchema, dealStateSchema } from "./deal.ts"
import { chatMessageSchema } from "./message.ts"
import { dealRoleSchema, reviewSchema } from "./review.ts"

/** A copy of the service that the hirer asked about, as it was offered at the time. */
export const requestedServiceSchema = z.object({ name: z.string(), price_egp: z.int() })
export type RequestedService = z.infer<typeof requestedServiceSchema>

/** A conversation as one of its two participants sees it. */
export const conversationSchema = z
  .object({
    id: idSchema,
    participant_ids: z.array(idSchema).length(2),
    /** The viewer's side. */
    role: dealRoleSchema,
    peer: personSchema,
    job_id: idSchema.nullable(),
    job_title: z.string().nullable(),
    service: requestedServiceSchema.nullable(),
    deal: dealSchema.nullable(),
    deal_state: dealStateSchema,
    /** True after a block in either direction, or while the peer's account is not active. */
    is_read_only: z.boolean(),
    /** The peer's, once the deal is agreed. */
    contacts: contactDetailsSchema.nullable(),
    own_review: reviewSchema.nullable(),
    last_message: chatMessageSchema.nullable(),
    unread_count: z.int(),
    peer_read_sequence: z.int(),
    updated_at: timestampSchema,
  })
  .meta({ id: "Conversation" })
export type Conversation = z.infer<typeof conversationSchema>
