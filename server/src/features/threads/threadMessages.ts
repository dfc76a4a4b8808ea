import { and, desc, eq, getTableColumns } from "drizzle-orm"
import { truncate } from "es-toolkit/compat"
import type { DataContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { threadMessages, threads, type ThreadMessageRow, type ThreadRow } from "./tables.ts"

const MAX_TITLE_LENGTH = 80

interface ThreadWrite extends Pick<ThreadRow, "userId" | "kind" | "title" | "state"> {
  /** Absent for a new thread. An existing thread keeps its kind. */
  id?: string
  interviewFeedback?: ThreadRow["interviewFeedback"]
}

type NewMessage = Pick<typeof threadMessages.$inferInsert, "role" | "text" | "attachments">

const writeThread = async (
  { db, clock }: DataContext,
  { id, userId, kind, title, ...fields }: ThreadWrite,
) => {
  const changes = {
    ...fields,
    title: truncate(title.replace(/\s+/g, " "), { length: MAX_TITLE_LENGTH, omission: "…" }),
    updatedAt: clock.now(),
  }
  const [thread] = id
    ? await db
        .update(threads)
        .set(changes)
        .where(and(eq(threads.id, id), eq(threads.userId, userId)))
        .returning({ id: threads.id })
    : await db
        .insert(threads)
        .values({ ...changes, userId, kind })
        .returning({ id: threads.id })
  return requireFound(thread).id
}

/** Creates or updates a thread and appends `messages` to it, atomically. Returns the last message. */
export const saveTurn = (context: DataContext, thread: ThreadWrite, messages: NewMessage[]) =>
  withTransaction(context, async (transactionContext) => {
    const threadId = await writeThread(transactionContext, thread)
    const createdAt = context.clock.now()
    const rows = await transactionContext.db
      .insert(threadMessages)
      .values(messages.map((message) => ({ ...message, threadId, createdAt })))
      .returning()
    return getOnlyRow(rows.slice(-1))
  })

/** Returns the thread's last `limit` messages, oldest first. */
export const listRecentMessages = async ({ db }: DataContext, threadId: string, limit: number) => {
  const rows = await db
    .select()
    .from(threadMessages)
    .where(eq(threadMessages.threadId, threadId))
    .orderBy(desc(threadMessages.position))
    .limit(limit)
  return rows.reverse()
}

/** Returns one assistant reply from any of the user's own threads. */
export const getOwnReply = async ({ db }: DataContext, userId: string, messageId: string) => {
  const [message] = await db
    .select(getTableColumns(threadMessages))
    .from(threadMessages)
    .innerJoin(threads, eq(threads.id, threadMessages.threadId))
    .where(
      and(
        eq(threadMessages.id, messageId),
        eq(threadMessages.role, "assistant"),
        eq(threads.userId, userId),
      ),
    )
  return requireFound(message)
}

export const presentThreadMessage = ({ id, role, text, createdAt }: ThreadMessageRow) => ({
  id,
  role,
  text,
  at: createdAt,
})
