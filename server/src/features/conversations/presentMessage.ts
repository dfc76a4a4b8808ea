import { hasAgreedDeal, maskContacts, type ChatMessage, type DealState } from "@sekka/contract"
import type { ChatMessageRow } from "./tables.ts"

/** Both participants get the same message, so a sender sees exactly what was hidden. */
export const presentMessage = (message: ChatMessageRow, dealState: DealState): ChatMessage => {
  const { text, masks } = maskContacts(
    message.body,
    hasAgreedDeal(dealState) ? [] : message.contacts,
  )
  return {
    id: message.id,
    conversation_id: message.conversationId,
    sequence: message.sequence,
    sender_id: message.senderId,
    client_id: message.clientId,
    body: text,
    hidden_contacts: masks,
    deal_event: message.dealEvent,
    sent_at: message.sentAt.toISOString(),
  }
}
