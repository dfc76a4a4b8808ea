import { CONVERSATION_HEARTBEAT_SECONDS } from "@sekka/contract"
import { addSeconds } from "date-fns"
import { and, eq, isNotNull, lte, sql, type SQL } from "drizzle-orm"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import type { Sweep } from "#platform/queue/tasks.ts"
import {
  ACCESSED_CONVERSATION_COLUMNS,
  matchParticipant,
  matchPeerOf,
  PARTICIPANT_PLACEHOLDERS,
  peers,
  type ParticipantKey,
} from "./access.ts"
import { ASYNCHRONOUS_COMMIT } from "./asynchronousCommit.ts"
import { notifyOfUnreadMessages } from "./notifications.ts"
import { conversations, participants } from "./tables.ts"

const PRESENCE_TIMEOUT_SECONDS = 2 * CONVERSATION_HEARTBEAT_SECONDS

const getStartViewingQuery = definePreparedQuery((db) =>
  db
    .update(participants)
    .set({
      viewerSocketId: sql`${sql.placeholder("socketId")}`,
      viewingUntil: sql`${sql.placeholder("viewingUntil")}`,
    })
    .from(conversations)
    .innerJoin(peers, matchPeerOf(PARTICIPANT_PLACEHOLDERS.userId))
    .where(
      and(
        matchParticipant(PARTICIPANT_PLACEHOLDERS),
        eq(conversations.id, participants.conversationId),
        ASYNCHRONOUS_COMMIT,
      ),
    )
    .returning({
      conversation: ACCESSED_CONVERSATION_COLUMNS,
      peerReadSequence: peers.readSequence,
    })
    .prepare("start_viewing_conversation"),
)

/** Returns the conversation and the peer's read mark. Throws NotFoundError for a non-participant. */
export const startViewing = async (
  { db, clock }: DataContext,
  participant: ParticipantKey,
  socketId: string,
) => {
  const viewingUntil = addSeconds(clock.now(), PRESENCE_TIMEOUT_SECONDS)
  const [row] = await getStartViewingQuery(db).execute({ ...participant, socketId, viewingUntil })
  return requireFound(row)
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
  run: (context) =>
    stopViewingWhere(
      context,
      and(
        isNotNull(participants.viewerSocketId),
        lte(participants.viewingUntil, context.clock.now()),
      ),
    ),
}
