import type { DealRole } from "@sekka/contract"
import { and, eq, getTableColumns, sql, type SQLWrapper } from "drizzle-orm"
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

export const matchParticipant = ({ conversationId, userId }: ParticipantKey) =>
  and(eq(participants.conversationId, conversationId), eq(participants.userId, userId))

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
        eq(conversations.id, sql.placeholder("conversationId")),
        hasParticipant(sql.placeholder("userId")),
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
