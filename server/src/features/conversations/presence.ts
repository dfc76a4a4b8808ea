import { CONVERSATION_HEARTBEAT_SECONDS } from "@sekka/contract"
import { addSeconds } from "date-fns"
import { and, eq, lte, type SQL } from "drizzle-orm"
import type { DataContext, ServerContext } from "#platform/context.ts"
import type { Sweep } from "#platform/queue/tasks.ts"
import { matchParticipant, type ParticipantKey } from "./access.ts"
import { notifyOfUnreadMessages } from "./notifications.ts"
import { participants } from "./tables.ts"

const PRESENCE_TIMEOUT_SECONDS = 2 * CONVERSATION_HEARTBEAT_SECONDS

export const startViewing = async (
  { db, clock }: DataContext,
  participant: ParticipantKey,
  socketId: string,
) => {
  await db
    .update(participants)
    .set({
      viewerSocketId: socketId,
      viewingUntil: addSeconds(clock.now(), PRESENCE_TIMEOUT_SECONDS),
    })
    .where(matchParticipant(participant))
}

/** A viewer can lose their connection unnoticed, so whatever they left unread is notified now. */
const stopViewingWhere = async (context: ServerContext, condition: SQL | undefined) => {
  const formerViewers = await context.db
    .update(participants)
    .set({ viewerSocketId: null, viewingUntil: null })
    .where(condition)
    .returning({ conversationId: participants.conversationId, userId: participants.userId })
  for (const participant of formerViewers) await notifyOfUnreadMessages(context, participant)
}

/** Does nothing if a newer socket of the same user has joined since. */
export const stopViewing = (
  context: ServerContext,
  participant: ParticipantKey,
  socketId: string,
) =>
  stopViewingWhere(
    context,
    and(matchParticipant(participant), eq(participants.viewerSocketId, socketId)),
  )

export const expiredPresenceSweep: Sweep = {
  name: "expire_chat_presence",
  schedule: "* * * * *",
  run: (context) => stopViewingWhere(context, lte(participants.viewingUntil, context.clock.now())),
}
