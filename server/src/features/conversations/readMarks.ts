import { and, eq, lt, sql } from "drizzle-orm"
import { markTargetRead } from "#features/notifications/markRead.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { matchParticipant, type ParticipantKey } from "./access.ts"
import { toParticipants } from "./broadcasts.ts"
import { conversations, participants } from "./tables.ts"

export const getReadSequence = async ({ db }: DataContext, participant: ParticipantKey) => {
  const rows = await db
    .select({ readSequence: participants.readSequence })
    .from(participants)
    .where(matchParticipant(participant))
  return getOnlyRow(rows).readSequence
}

const getMarkReadQuery = definePreparedQuery((db) => {
  const sequence = sql`least(${sql.placeholder("sequence")}, ${conversations.lastSequence})`
  return db
    .update(participants)
    .set({ readSequence: sequence, isNotified: false })
    .from(conversations)
    .where(
      and(
        eq(participants.conversationId, sql.placeholder("conversationId")),
        eq(participants.userId, sql.placeholder("userId")),
        eq(conversations.id, participants.conversationId),
        lt(participants.readSequence, sequence),
      ),
    )
    .returning({
      sequence: participants.readSequence,
      hirerId: conversations.hirerId,
      freelancerId: conversations.freelancerId,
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
  const [moved] = await getMarkReadQuery(context.db).execute({ conversationId, userId, sequence })
  await markTargetRead(context, userId, { type: "chat", conversation_id: conversationId })
  if (!moved) return

  const position = { conversation_id: conversationId, user_id: userId, sequence: moved.sequence }
  context.afterCommit(() => toParticipants(context, moved).emit("conversation:read", position))
}
