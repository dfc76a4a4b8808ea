import { and, desc, eq, getTableColumns, sql, type SQLWrapper } from "drizzle-orm"
import { truncate } from "es-toolkit/compat"
import type { DataContext } from "#platform/context.ts"
import type { Database } from "#platform/database/connection.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { threadMessages, threads, type ThreadMessageRow, type ThreadRow } from "./tables.ts"

const MAX_TITLE_LENGTH = 80

interface ThreadWrite extends Pick<ThreadRow, "userId" | "kind" | "title" | "state"> {
  /** Absent for a new thread. An existing thread keeps its kind. */
  id?: string
  interviewFeedback?: ThreadRow["interviewFeedback"]
}

type NewMessage = Pick<typeof threadMessages.$inferInsert, "role" | "text" | "attachments">

/** A placeholder that Drizzle passes on without its column's encoding. */
const toParameter = (name: string) => sql`${sql.placeholder(name)}`

const THREAD_CHANGES = {
  title: toParameter("title"),
  state: toParameter("state"),
  interviewFeedback: toParameter("interviewFeedback"),
  updatedAt: toParameter("now"),
}

/** Appends the messages to the thread that `threadWrite` returns, or nothing if it returns none. */
const buildTurnQuery = (db: Database, threadWrite: SQLWrapper) => {
  const thread = db.$with("thread", { id: threads.id }).as(threadWrite.getSQL())
  const appended = db.$with("appended", getTableColumns(threadMessages)).as(sql`
    insert into ${threadMessages} (thread_id, role, text, attachments, created_at)
    select thread.id, message.*, ${sql.placeholder("now")}::timestamptz
    from thread, jsonb_to_recordset(${sql.placeholder("messages")})
      as message (role text, text text, attachments jsonb)
    returning *`)
  return db.with(thread, appended).select().from(appended).orderBy(desc(appended.position)).limit(1)
}

const getFirstTurnQuery = definePreparedQuery((db) => {
  const values = { ...THREAD_CHANGES, userId: toParameter("userId"), kind: toParameter("kind") }
  const insertion = db.insert(threads).values(values).returning({ id: threads.id })
  return buildTurnQuery(db, insertion).prepare("save_first_turn")
})

const getLaterTurnQuery = definePreparedQuery((db) => {
  const update = db
    .update(threads)
    .set(THREAD_CHANGES)
    .where(
      and(eq(threads.id, sql.placeholder("id")), eq(threads.userId, sql.placeholder("userId"))),
    )
    .returning({ id: threads.id })
  return buildTurnQuery(db, update).prepare("save_later_turn")
})

/** Creates or updates a thread and appends `messages`, in one statement. Returns the last message. */
export const saveTurn = async (
  { db, clock }: DataContext,
  thread: ThreadWrite,
  messages: NewMessage[],
): Promise<ThreadMessageRow> => {
  const getQuery = thread.id ? getLaterTurnQuery : getFirstTurnQuery
  const [lastMessage] = await getQuery(db).execute({
    ...thread,
    title: truncate(thread.title.replace(/\s+/g, " "), { length: MAX_TITLE_LENGTH, omission: "…" }),
    state: JSON.stringify(thread.state),
    interviewFeedback: thread.interviewFeedback ? JSON.stringify(thread.interviewFeedback) : null,
    messages: JSON.stringify(messages),
    now: clock.now(),
  })
  return requireFound(lastMessage)
}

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
