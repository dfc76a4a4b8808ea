import { hasAgreedDeal } from "@sekka/contract"
import { and, desc, eq, sql } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { loadPeople } from "#features/freelancers/loadPeople.ts"
import { jobs } from "#features/jobs/tables.ts"
import { presentReview } from "#features/reviews/presentReview.ts"
import { reviews } from "#features/reviews/tables.ts"
import type { ServerContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import {
  ACCESSED_CONVERSATION_COLUMNS,
  getRole,
  matchPeerOf,
  peers,
  type ParticipantKey,
} from "./access.ts"
import { presentDeal } from "./presentDeal.ts"
import { presentMessage } from "./presentMessage.ts"
import { CONTACT_COLUMNS } from "./revealedContacts.ts"
import { chatMessages, conversations, participants } from "./tables.ts"

const VIEWER_ID = sql.placeholder("viewerId")

const getConversationsQuery = definePreparedQuery((db) =>
  db
    .select({
      conversation: ACCESSED_CONVERSATION_COLUMNS,
      readSequence: participants.readSequence,
      peerId: peers.userId,
      peerReadSequence: peers.readSequence,
      peerContacts: CONTACT_COLUMNS,
      jobTitle: jobs.title,
      lastMessage: chatMessages,
      ownReview: reviews,
    })
    .from(conversations)
    .innerJoin(
      participants,
      and(eq(participants.conversationId, conversations.id), eq(participants.userId, VIEWER_ID)),
    )
    .innerJoin(peers, matchPeerOf(VIEWER_ID))
    .innerJoin(users, eq(users.id, peers.userId))
    .leftJoin(jobs, eq(jobs.id, conversations.jobId))
    .leftJoin(
      chatMessages,
      and(
        eq(chatMessages.conversationId, conversations.id),
        eq(chatMessages.sequence, conversations.lastSequence),
      ),
    )
    .leftJoin(
      reviews,
      and(eq(reviews.conversationId, conversations.id), eq(reviews.authorId, VIEWER_ID)),
    )
    .where(sql`${conversations.id} = any(${sql.placeholder("conversationIds")})`)
    .orderBy(desc(conversations.updatedAt), desc(conversations.id))
    .prepare("load_conversations"),
)

/** Presents those of `conversationIds` in which the viewer takes part, latest first. */
export const loadConversations = async (
  context: ServerContext,
  viewerId: string,
  conversationIds: string[],
) => {
  const rows = await getConversationsQuery(context.db).execute({ viewerId, conversationIds })
  const getPerson = await loadPeople(
    context,
    rows.map(({ peerId }) => peerId),
  )

  return rows.map(({ conversation, lastMessage, ownReview, ...row }) => ({
    id: conversation.id,
    participant_ids: [conversation.hirerId, conversation.freelancerId],
    role: getRole(conversation, viewerId),
    peer: getPerson(row.peerId),
    job_id: conversation.jobId,
    // An erased hirer's post has an empty title.
    job_title: row.jobTitle || null,
    service: conversation.service,
    deal: presentDeal(conversation),
    deal_state: conversation.dealState,
    is_read_only: conversation.isReadOnly,
    contacts:
      hasAgreedDeal(conversation.dealState) && !conversation.isReadOnly ? row.peerContacts : null,
    own_review: ownReview && presentReview(ownReview),
    last_message: lastMessage && presentMessage(lastMessage, conversation.dealState),
    unread_count: conversation.lastSequence - row.readSequence,
    peer_read_sequence: conversation.isReadOnly ? 0 : row.peerReadSequence,
    updated_at: conversation.updatedAt,
  }))
}

export const loadConversation = async (
  context: ServerContext,
  { conversationId, userId }: ParticipantKey,
) => {
  const [conversation] = await loadConversations(context, userId, [conversationId])
  return requireFound(conversation)
}
