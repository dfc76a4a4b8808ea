import { z } from "zod"
import { idSchema, type ErrorBody } from "../core/index.ts"
import type { Deal, DealState } from "./deal.ts"
import type { ChatMessage, OutgoingMessage } from "./message.ts"

/** How often an open chat repeats `conversation:join`. */
export const CONVERSATION_HEARTBEAT_SECONDS = 20

export const conversationReferenceSchema = z.object({ conversation_id: idSchema })
type ConversationReference = z.infer<typeof conversationReferenceSchema>

export const readPositionSchema = conversationReferenceSchema.extend({
  sequence: z.int32().positive(),
})
export type ReadPosition = z.infer<typeof readPositionSchema>

export interface ConversationState extends ConversationReference {
  deal_state: DealState
  is_read_only: boolean
  last_sequence: number
}

/** The answer to `conversation:join`: enough to tell whether the client has missed anything. */
export interface ConversationSnapshot extends ConversationState {
  deal_version: number
  peer_read_sequence: number
}

export interface DealUpdate extends ConversationReference {
  deal_state: DealState
  deal: Deal | null
}

/** A refusal has the status and body that the same refusal has over HTTP. */
export type Acknowledgement<Result> =
  ({ ok: true } & Result) | ({ ok: false; status: number } & ErrorBody)

type Request<Payload, Result> = (
  payload: Payload,
  acknowledge: (acknowledgement: Acknowledgement<Result>) => void,
) => void

export interface ConversationClientEvents {
  /** Says that the user is looking at the conversation, until `leave` or a missed heartbeat. */
  "conversation:join": Request<ConversationReference, ConversationSnapshot>
  "conversation:leave": (payload: ConversationReference) => void
  "conversation:typing": (payload: ConversationReference) => void
  "conversation:read": (position: ReadPosition) => void
  /** Acknowledged once the message is stored. */
  "message:send": Request<OutgoingMessage, { message: ChatMessage }>
}

export interface ConversationServerEvents {
  "message:new": (message: ChatMessage) => void
  "deal:update": (update: DealUpdate) => void
  "conversation:state": (state: ConversationState) => void
  "conversation:read": (position: ReadPosition & { user_id: string }) => void
  "conversation:typing": (payload: ConversationReference & { user_id: string }) => void
}
