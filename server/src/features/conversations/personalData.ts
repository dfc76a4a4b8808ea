import { findContacts, maskContacts, mergeContactRanges } from "@sekka/contract"
import { and, eq, inArray, isNull, sql } from "drizzle-orm"
import { groupBy } from "es-toolkit"
import { users } from "#features/accounts/tables.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { hasParticipant } from "./access.ts"
import { loadConversations } from "./loadConversations.ts"
import { chatMessages, conversations } from "./tables.ts"

const selectConversationIds = ({ db }: DataContext, userId: string) =>
  db.select({ id: conversations.id }).from(conversations).where(hasParticipant(userId))

const listSentMessages = (context: DataContext, userId: string) =>
  context.db
    .select()
    .from(chatMessages)
    .where(
      and(
        inArray(chatMessages.conversationId, selectConversationIds(context, userId)),
        eq(chatMessages.senderId, userId),
        isNull(chatMessages.dealEvent),
      ),
    )
    .orderBy(chatMessages.sequence)

/** Holds what the user wrote, as typed. What the other side wrote, and their contacts, are theirs. */
export const exportConversations = async (context: ServerContext, userId: string) => {
  const conversationIds = (await selectConversationIds(context, userId)).map(({ id }) => id)
  const ownConversations = await loadConversations(context, userId, conversationIds)
  const sentMessages = groupBy(
    await listSentMessages(context, userId),
    (message) => message.conversationId,
  )
  return {
    conversations: ownConversations
      .filter(({ last_message }) => last_message !== null)
      .map(({ id, role, peer, job_title, deal, deal_state }) => ({
        role,
        peer_name: peer.name,
        job_title,
        deal,
        deal_state,
        sent_messages: (sentMessages[id] ?? []).map(({ body, sentAt }) => ({
          body,
          sent_at: sentAt,
        })),
      })),
  }
}

/** The other side keeps the conversation, without the user's contacts. If nobody is left, it goes. */
export const eraseConversations = async (context: DataContext, userId: string) => {
  const hasRemainingPeer = sql`exists (
    select from ${users}
    where ${users.id} in (${conversations.hirerId}, ${conversations.freelancerId})
      and ${users.id} <> ${userId} and ${users.erasedAt} is null)`
  await context.db
    .delete(conversations)
    .where(and(hasParticipant(userId), sql`not ${hasRemainingPeer}`))

  for (const message of await listSentMessages(context, userId)) {
    const contacts = mergeContactRanges([...message.contacts, ...findContacts(message.body)])
    if (contacts.length === 0) continue
    const { text, masks } = maskContacts(message.body, contacts)
    await context.db
      .update(chatMessages)
      .set({ body: text, contacts: masks })
      .where(
        and(
          eq(chatMessages.conversationId, message.conversationId),
          eq(chatMessages.sequence, message.sequence),
        ),
      )
  }
}
