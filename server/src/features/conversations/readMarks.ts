import type { NotificationTarget } from "@sekka/contract"
import { and, eq, lt, sql } from "drizzle-orm"
import { markTargetRead } from "#features/notifications/markRead.ts"
import { notifications } from "#features/notifications/tables.ts"
import type { ServerContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import {
  ACCESSED_CONVERSATION_COLUMNS,
  matchParticipant,
  PARTICIPANT_PLACEHOLDERS,
  type ParticipantKey,
} from "./access.ts"
import { ASYNCHRONOUS_COMMIT } from "./asynchronousCommit.ts"
import { toParticipants } from "./broadcasts.ts"
import { conversations, participants } from "./tables.ts"

const getMarkReadQuery = definePreparedQuery((db) => {
  const sequence = sql`least(${sql.placeholder("sequence")}, ${conversations.lastSequence})`
  return db
    .update(participants)
    .set({ readSequence: sequence, isNotified: false })
    .from(conversations)
    .where(
      and(
        matchParticipant(PARTICIPANT_PLACEHOLDERS),
        eq(conversations.id, participants.conversationId),
        lt(participants.readSequence, sequence),
        ASYNCHRONOUS_COMMIT,
      ),
    )
    .returning({
      sequence: participants.readSequence,
      isReadOnly: ACCESSED_CONVERSATION_COLUMNS.isReadOnly,
      hirerId: conversations.hirerId,
      freelancerId: conversations.freelancerId,
      hasUnreadNotification: sql<boolean>`exists (
        select from ${notifications}
        where ${notifications.userId} = ${PARTICIPANT_PLACEHOLDERS.userId}
          and ${notifications.readAt} is null
          and ${notifications.target} = ${sql.placeholder("target")})`,
    })
    .prepare("mark_conversation_read")
})

/** Moves a participant's read mark forwards, at most to the last message. */
export const markRead = async (
  context: ServerContext,
  participant: ParticipantKey,
  sequence: number,
) => {
  const { conversationId, userId } = participant
  const target: NotificationTarget = { type: "chat", conversation_id: conversationId }
  const [moved] = await getMarkReadQuery(context.db).execute({ ...participant, sequence, target })
  // A review notifies without adding a message, so its notification leaves no mark to move.
  if (!moved || moved.hasUnreadNotification) await markTargetRead(context, userId, target)
  if (!moved) return

  const position = { conversation_id: conversationId, user_id: userId, sequence: moved.sequence }
  const audience = moved.isReadOnly
    ? context.realtime.toUser(userId)
    : toParticipants(context, moved)
  context.afterCommit(() => audience.emit("conversation:read", position))
}
