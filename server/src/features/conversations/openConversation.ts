import { and, eq, isNull, ne } from "drizzle-orm"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { hasParticipant } from "./access.ts"
import { announceState } from "./broadcasts.ts"
import { conversations, participants } from "./tables.ts"

export interface ConversationKey {
  hirerId: string
  freelancerId: string
  jobId: string | null
}

/** Finds the pair's conversation whichever of the two is its hirer. */
export const findUnfinishedConversation = async (
  { db }: DataContext,
  { hirerId, freelancerId, jobId }: ConversationKey,
) => {
  const [conversation] = await db
    .select()
    .from(conversations)
    .where(
      and(
        hasParticipant(hirerId),
        hasParticipant(freelancerId),
        jobId ? eq(conversations.jobId, jobId) : isNull(conversations.jobId),
        ne(conversations.dealState, "finished"),
      ),
    )
  return conversation
}

const insertConversation = (context: ServerContext, key: ConversationKey) =>
  withTransaction(context, async (transactionContext) => {
    const { db, clock } = transactionContext
    const [conversation] = await db
      .insert(conversations)
      .values({ ...key, updatedAt: clock.now() })
      .onConflictDoNothing()
      .returning()
    if (!conversation) return undefined

    await db.insert(participants).values([
      { conversationId: conversation.id, userId: key.hirerId },
      { conversationId: conversation.id, userId: key.freelancerId },
    ])
    // Without a job, the freelancer learns of a conversation only from its first message.
    if (key.jobId) announceState(transactionContext, { ...conversation, isReadOnly: false })
    return conversation
  })

/**
 * Returns the id of the pair's unfinished conversation for `jobId`, creating it if there is none.
 * The caller checks that the two may talk.
 */
export const openConversation = async (
  context: ServerContext,
  key: ConversationKey,
): Promise<string> => {
  const conversation =
    (await insertConversation(context, key)) ?? (await findUnfinishedConversation(context, key))
  // Both miss only if the existing deal was finished between the two statements.
  return conversation?.id ?? openConversation(context, key)
}
