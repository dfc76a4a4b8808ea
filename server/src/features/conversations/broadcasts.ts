import type { ChatMessage, ConversationState } from "@sekka/contract"
import { and } from "drizzle-orm"
import type { ServerContext } from "#platform/context.ts"
import { getUserRoom } from "#platform/realtime/realtime.ts"
import {
  ACCESSED_CONVERSATION_COLUMNS,
  hasParticipant,
  type AccessedConversation,
} from "./access.ts"
import { presentDeal } from "./presentDeal.ts"
import { conversations, type ConversationRow } from "./tables.ts"

/** Holds the sockets that have a writable conversation open. It carries only typing signals. */
export const getConversationRoom = (conversationId: string) => `conversation:${conversationId}`

/** Addresses every device of both participants, so that their lists and counts stay current too. */
export const toParticipants = (
  { realtime }: ServerContext,
  conversation: Pick<ConversationRow, "hirerId" | "freelancerId">,
) => realtime.io.to([getUserRoom(conversation.hirerId), getUserRoom(conversation.freelancerId)])

export const presentState = (conversation: AccessedConversation): ConversationState => ({
  conversation_id: conversation.id,
  deal_state: conversation.dealState,
  is_read_only: conversation.isReadOnly,
  last_sequence: conversation.lastSequence,
})

export const announceMessage = (
  context: ServerContext,
  conversation: ConversationRow,
  message: ChatMessage,
) => context.afterCommit(() => toParticipants(context, conversation).emit("message:new", message))

export const announceState = (context: ServerContext, conversation: AccessedConversation) =>
  context.afterCommit(() => {
    const room = getConversationRoom(conversation.id)
    if (conversation.isReadOnly) context.realtime.io.in(room).socketsLeave(room)
    toParticipants(context, conversation).emit("conversation:state", presentState(conversation))
  })

export const announceDeal = (context: ServerContext, conversation: ConversationRow) =>
  context.afterCommit(() =>
    toParticipants(context, conversation).emit("deal:update", {
      conversation_id: conversation.id,
      deal_state: conversation.dealState,
      deal: presentDeal(conversation),
    }),
  )

/**
 * Updates open chats after a block or unblock between two users, or, without `otherUserId`, after
 * an account was suspended, reinstated, or marked or unmarked for deletion.
 */
export const announceAccessChange = async (
  context: ServerContext,
  userId: string,
  otherUserId?: string,
) => {
  const affectedConversations = await context.db
    .select(ACCESSED_CONVERSATION_COLUMNS)
    .from(conversations)
    .where(and(hasParticipant(userId), otherUserId ? hasParticipant(otherUserId) : undefined))
  for (const conversation of affectedConversations) announceState(context, conversation)
}
