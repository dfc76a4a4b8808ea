import type { DealRole } from "@sekka/contract"
import { and, eq, getTableColumns, sql, type SQLWrapper } from "drizzle-orm"
import { alias } from "drizzle-orm/pg-core"
import { isActiveUser, isUserVisibleTo } from "#features/blocks/visibility.ts"
import type { DataContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { ApiError, requireFound } from "#platform/http/apiErrors.ts"
import { messages } from "./messages.ts"
import { conversations, participants, type ConversationRow } from "./tables.ts"

/** One user's side of one conversation. */
export interface ParticipantKey {
  conversationId: string
  userId: string
}

export interface ConversationRequest {
  user: { id: string }
  params: { id: string }
}

export const toParticipantKey = ({ user, params }: ConversationRequest): ParticipantKey => ({
  conversationId: params.id,
  userId: user.id,
})

export interface AccessedConversation extends ConversationRow {
  isReadOnly: boolean
}

export class ReadOnlyError extends ApiError {
  constructor() {
    super(403, "conversation_read_only", messages.readOnly)
  }
}

export const hasParticipant = (userId: string | SQLWrapper) =>
  sql<boolean>`(${conversations.hirerId} = ${userId} or ${conversations.freelancerId} = ${userId})`

/** Stands for a ParticipantKey in a prepared query. */
export const PARTICIPANT_PLACEHOLDERS = {
  conversationId: sql.placeholder("conversationId"),
  userId: sql.placeholder("userId"),
}

export const matchParticipant = ({
  conversationId,
  userId,
}: ParticipantKey | typeof PARTICIPANT_PLACEHOLDERS) =>
  and(eq(participants.conversationId, conversationId), eq(participants.userId, userId))

export const peers = alias(participants, "peer")

/** Joins `peers` to `conversations`. The whole primary key tells the planner to expect one row. */
export const matchPeerOf = (userId: string | SQLWrapper) =>
  sql`${peers.conversationId} = ${conversations.id} and ${peers.userId} =
    case when ${conversations.hirerId} = ${userId}
      then ${conversations.freelancerId} else ${conversations.hirerId} end`

/** Selects an AccessedConversation. */
export const ACCESSED_CONVERSATION_COLUMNS = {
  ...getTableColumns(conversations),
  isReadOnly: sql<boolean>`not (${isActiveUser(conversations.hirerId)}
    and ${isUserVisibleTo(conversations.hirerId, conversations.freelancerId)})`,
}

export const getRole = (conversation: ConversationRow, userId: string): DealRole =>
  conversation.hirerId === userId ? "hirer" : "freelancer"

export const getPeerId = ({ hirerId, freelancerId }: ConversationRow, userId: string) =>
  hirerId === userId ? freelancerId : hirerId

const getOwnConversationQuery = definePreparedQuery((db) =>
  db
    .select(ACCESSED_CONVERSATION_COLUMNS)
    .from(conversations)
    .where(
      and(
        eq(conversations.id, PARTICIPANT_PLACEHOLDERS.conversationId),
        hasParticipant(PARTICIPANT_PLACEHOLDERS.userId),
      ),
    )
    .prepare("get_own_conversation"),
)

/** Throws NotFoundError unless `userId` is one of the two participants. */
export const getOwnConversation = async (
  { db }: DataContext,
  { conversationId, userId }: ParticipantKey,
): Promise<AccessedConversation> => {
  const [conversation] = await getOwnConversationQuery(db).execute({ conversationId, userId })
  return requireFound(conversation)
}
