import type { LocalizedText } from "@sekka/contract"
import { and, eq, gt, isNull, sql, type SQLWrapper } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import { notifyUser } from "#features/notifications/notifyUser.ts"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { matchParticipant, type ParticipantKey, type peers } from "./access.ts"
import { messages } from "./messages.ts"
import { chatMessages, participants } from "./tables.ts"

interface ConversationNotification {
  kind: "message" | "deal" | "review"
  actorId: string
  body: LocalizedText
}

/**
 * Notifies a participant under the actor's name, replacing the conversation's earlier notification
 * of that kind. Across a block it names nobody, so that it still arrives.
 */
export const notifyParticipant = async (
  context: ServerContext,
  { conversationId, userId }: ParticipantKey,
  { kind, actorId, body }: ConversationNotification,
) => {
  const [actor] = await context.db
    .select({ id: users.id, name: users.name })
    .from(users)
    .where(and(eq(users.id, actorId), isUserVisibleTo(userId, actorId)))
  await notifyUser(
    context,
    {
      userId,
      kind,
      title: actor?.name ? { en: actor.name, ar: actor.name } : messages.unnamedSender,
      body,
      target: { type: "chat", conversation_id: conversationId },
      actorId: actor?.id,
      deduplicationKey: `${kind}:${conversationId}`,
    },
    { onDuplicate: "replace" },
  )
}

/** SQL: the participant is not looking, and has not been told of the current unread run. */
export const isNotificationDue = (
  { isNotified, viewingUntil }: typeof participants | typeof peers,
  now: Date | SQLWrapper,
) => sql<boolean>`(not ${isNotified} and (${viewingUntil} > ${now}) is not true)`

/** Notifies at most once per run of unread messages, however many callers race. */
export const notifyOfUnreadMessages = (context: ServerContext, participant: ParticipantKey) =>
  withTransaction(context, async (transactionContext) => {
    const [claim] = await transactionContext.db
      .update(participants)
      .set({ isNotified: true })
      .from(chatMessages)
      .where(
        and(
          matchParticipant(participant),
          isNotificationDue(participants, context.clock.now()),
          eq(chatMessages.conversationId, participants.conversationId),
          gt(chatMessages.sequence, participants.readSequence),
          isNull(chatMessages.dealEvent),
        ),
      )
      .returning({ actorId: chatMessages.senderId })
    if (!claim) return
    await notifyParticipant(transactionContext, participant, {
      ...claim,
      kind: "message",
      body: messages.newMessage,
    })
  })
