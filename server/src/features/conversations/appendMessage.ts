import { and, eq, sql } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import {
  chatMessages,
  conversations,
  participants,
  type ChatMessageRow,
  type ConversationRow,
} from "./tables.ts"

type NewMessage = Pick<ChatMessageRow, "senderId" | "clientId" | "body" | "contacts" | "dealEvent">

const getAppendQuery = definePreparedQuery((db) => {
  const inserted = db.$with("inserted").as(
    db
      .insert(chatMessages)
      .values({
        conversationId: sql.placeholder("conversationId"),
        sequence: sql.placeholder("sequence"),
        senderId: sql.placeholder("senderId"),
        clientId: sql.placeholder("clientId"),
        body: sql.placeholder("body"),
        contacts: sql.placeholder("contacts"),
        // Drizzle would encode a bare placeholder's null as JSON null rather than SQL null.
        dealEvent: sql`${sql.placeholder("dealEvent")}`,
        sentAt: sql.placeholder("sentAt"),
      })
      .onConflictDoNothing()
      .returning(),
  )
  const advanced = db
    .$with("advanced")
    .as(
      db
        .update(conversations)
        .set({ lastSequence: inserted.sequence, updatedAt: inserted.sentAt })
        .from(inserted)
        .where(eq(conversations.id, inserted.conversationId)),
    )
  const markedRead = db.$with("marked_read").as(
    db
      .update(participants)
      .set({ readSequence: inserted.sequence, isNotified: false })
      .from(inserted)
      .where(
        and(
          eq(participants.conversationId, inserted.conversationId),
          eq(participants.userId, inserted.senderId),
        ),
      ),
  )
  return db.with(inserted, advanced, markedRead).select().from(inserted).prepare("append_message")
})

/**
 * Stores `message` under the next sequence number, in one statement. Every change to a conversation
 * appends a message, so the primary key is an optimistic lock: the result is undefined if
 * `conversation` has changed since it was read, and the caller must read it again and retry.
 */
export const appendMessage = async (
  { db, clock }: DataContext,
  conversation: ConversationRow,
  message: NewMessage,
): Promise<ChatMessageRow | undefined> => {
  const [row] = await getAppendQuery(db).execute({
    ...message,
    conversationId: conversation.id,
    sequence: conversation.lastSequence + 1,
    sentAt: clock.now(),
  })
  return row
}
