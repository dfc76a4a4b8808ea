import { and, lt } from "drizzle-orm"
import { markTargetRead } from "#features/notifications/markRead.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { getOwnConversation, matchParticipant, type ParticipantKey } from "./access.ts"
import { toParticipants } from "./broadcasts.ts"
import { participants } from "./tables.ts"

export const getReadSequence = async ({ db }: DataContext, participant: ParticipantKey) => {
  const rows = await db
    .select({ readSequence: participants.readSequence })
    .from(participants)
    .where(matchParticipant(participant))
  return getOnlyRow(rows).readSequence
}

/** Moves a participant's read mark forwards, at most to the last message. */
export const markRead = async (
  context: ServerContext,
  participant: ParticipantKey,
  requestedSequence: number,
) => {
  const { conversationId, userId } = participant
  const conversation = await getOwnConversation(context, participant)
  const sequence = Math.min(requestedSequence, conversation.lastSequence)
  const { rowCount } = await context.db
    .update(participants)
    .set({ readSequence: sequence, isNotified: false })
    .where(and(matchParticipant(participant), lt(participants.readSequence, sequence)))
  await markTargetRead(context, userId, { type: "chat", conversation_id: conversationId })
  if (!rowCount) return

  const position = { conversation_id: conversationId, user_id: userId, sequence }
  context.afterCommit(() =>
    toParticipants(context, conversation).emit("conversation:read", position),
  )
}
