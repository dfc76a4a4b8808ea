import type { ChatMessage, Conversation, ConversationSnapshot } from "@sekka/contract"
import { clamp } from "es-toolkit"

export const getLastSequence = (conversation: Conversation) =>
  conversation.last_message?.sequence ?? 0

export const applyReadMark = (
  conversation: Conversation,
  readerId: string,
  sequence: number,
): Conversation =>
  readerId === conversation.peer.id
    ? { ...conversation, peer_read_sequence: Math.max(conversation.peer_read_sequence, sequence) }
    : {
        ...conversation,
        unread_count: clamp(getLastSequence(conversation) - sequence, 0, conversation.unread_count),
      }

/** Events can arrive twice or out of order. As on the server, sending counts as reading. */
export const applyMessage = (conversation: Conversation, message: ChatMessage): Conversation => {
  const addedCount = message.sequence - getLastSequence(conversation)
  const extended =
    addedCount > 0
      ? {
          ...conversation,
          last_message: message,
          updated_at: message.sent_at,
          unread_count: conversation.unread_count + addedCount,
        }
      : conversation
  return applyReadMark(extended, message.sender_id, message.sequence)
}

export const matchesSnapshot = (conversation: Conversation, snapshot: ConversationSnapshot) =>
  getLastSequence(conversation) >= snapshot.last_sequence &&
  conversation.peer_read_sequence >= snapshot.peer_read_sequence &&
  conversation.deal_state === snapshot.deal_state &&
  (conversation.deal?.version ?? snapshot.deal_version) === snapshot.deal_version &&
  conversation.is_read_only === snapshot.is_read_only
