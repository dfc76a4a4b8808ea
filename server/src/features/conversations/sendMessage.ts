import {
  findContactsAfter,
  hasAgreedDeal,
  type ChatMessage,
  type OutgoingMessage,
} from "@sekka/contract"
import { subHours } from "date-fns"
import { and, eq, sql } from "drizzle-orm"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import {
  ACCESSED_CONVERSATION_COLUMNS,
  getPeerId,
  hasParticipant,
  matchPeerOf,
  peers,
  ReadOnlyError,
} from "./access.ts"
import { appendMessage } from "./appendMessage.ts"
import { announceMessage } from "./broadcasts.ts"
import { isNotificationDue, notifyOfUnreadMessages } from "./notifications.ts"
import { presentMessage } from "./presentMessage.ts"
import { recordReplyTime } from "./replyTime.ts"
import { chatMessages, conversations, type ChatMessageRow } from "./tables.ts"

// Enough for a mobile number sent one digit at a time, with an answer after each.
const LOOKBACK_MESSAGE_COUNT = 22
const LOOKBACK_HOURS = 1

const getSendStateQuery = definePreparedQuery((db) => {
  const senderId = sql.placeholder("senderId")
  return db
    .select({
      conversation: ACCESSED_CONVERSATION_COLUMNS,
      duplicate: chatMessages,
      isNotificationDue: isNotificationDue(peers, sql.placeholder("now")),
      recentBodies: sql<string[]>`array(
        select recent.body from ${chatMessages} recent
        where recent.conversation_id = ${conversations.id}
          and recent.sequence > ${conversations.lastSequence} - ${LOOKBACK_MESSAGE_COUNT}
          and recent.sender_id = ${senderId} and recent.sent_at > ${sql.placeholder("since")}
        order by recent.sequence)`,
    })
    .from(conversations)
    .innerJoin(peers, matchPeerOf(senderId))
    .leftJoin(
      chatMessages,
      and(
        eq(chatMessages.conversationId, conversations.id),
        eq(chatMessages.senderId, senderId),
        eq(chatMessages.clientId, sql.placeholder("clientId")),
      ),
    )
    .where(and(eq(conversations.id, sql.placeholder("conversationId")), hasParticipant(senderId)))
    .prepare("get_send_state")
})

/** Reads everything that sending depends on from one snapshot. */
const getSendState = async (
  { db, clock }: DataContext,
  senderId: string,
  outgoing: OutgoingMessage,
) => {
  const now = clock.now()
  const [state] = await getSendStateQuery(db).execute({
    senderId,
    conversationId: outgoing.conversation_id,
    clientId: outgoing.client_id ?? null,
    now,
    since: subHours(now, LOOKBACK_HOURS),
  })
  return requireFound(state)
}

type SendState = Awaited<ReturnType<typeof getSendState>>

/** Idempotent, so that a resent message completes what a crash interrupted after storing it. */
const completeSend = async (context: ServerContext, state: SendState, message: ChatMessageRow) => {
  const { conversation } = state
  if (state.isNotificationDue)
    await notifyOfUnreadMessages(context, {
      conversationId: conversation.id,
      userId: getPeerId(conversation, message.senderId),
    })
  await recordReplyTime(context, conversation, message)
}

const deliverMessage = async (
  context: ServerContext,
  senderId: string,
  outgoing: OutgoingMessage,
  state: SendState,
): Promise<ChatMessage> => {
  const { conversation, duplicate } = state
  if (duplicate) {
    await completeSend(context, state, duplicate)
    return presentMessage(duplicate, conversation.dealState)
  }
  if (conversation.isReadOnly) throw new ReadOnlyError()

  const { body, client_id: clientId = null } = outgoing
  const contacts = hasAgreedDeal(conversation.dealState)
    ? []
    : findContactsAfter(state.recentBodies, body)
  const row = await appendMessage(context, conversation, {
    senderId,
    clientId,
    body,
    contacts,
    dealEvent: null,
  })
  if (!row) {
    const newState = await getSendState(context, senderId, outgoing)
    return deliverMessage(context, senderId, outgoing, newState)
  }

  const message = presentMessage(row, conversation.dealState)
  announceMessage(context, conversation, message)
  await completeSend(context, state, row)
  return message
}

/** Stores a message and delivers it. A repeated `client_id` returns the stored message unchanged. */
export const sendMessage = async (
  context: ServerContext,
  senderId: string,
  outgoing: OutgoingMessage,
) => {
  const [state] = await Promise.all([
    getSendState(context, senderId, outgoing),
    context.rateLimiter.consume("chatMessages", senderId),
  ])
  return deliverMessage(context, senderId, outgoing, state)
}
