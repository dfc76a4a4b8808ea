import { PAGE_SIZE, type ThreadKind } from "@sekka/contract"
import { and, eq, inArray } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { defineKeyset } from "#platform/database/keyset.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { toPage } from "#platform/http/cursor.ts"
import { threads, type ThreadRow } from "./tables.ts"

const keyset = defineKeyset([threads.updatedAt, threads.id])

const isOwnThread = (userId: string, threadId: string) =>
  and(eq(threads.id, threadId), eq(threads.userId, userId))

/** Throws NotFoundError for a missing thread, another person's, or one that is not of `kinds`. */
export const getOwnThread = async (
  { db }: DataContext,
  userId: string,
  threadId: string,
  kinds?: ThreadKind[],
) => {
  const [thread] = await db
    .select()
    .from(threads)
    .where(and(isOwnThread(userId, threadId), kinds && inArray(threads.kind, kinds)))
  return requireFound(thread)
}

export const deleteOwnThread = async ({ db }: DataContext, userId: string, threadId: string) => {
  const [thread] = await db
    .delete(threads)
    .where(isOwnThread(userId, threadId))
    .returning({ id: threads.id })
  requireFound(thread)
}

export const presentThread = ({ id, userId, kind, title, updatedAt }: ThreadRow) => ({
  id,
  user_id: userId,
  kind,
  title,
  updated_at: updatedAt,
})

/** Most recently used first. */
export const listOwnThreadRows = async (
  { db }: DataContext,
  userId: string,
  kinds: ThreadKind[],
  cursor?: string,
) => {
  const rows = await db
    .select()
    .from(threads)
    .where(and(eq(threads.userId, userId), inArray(threads.kind, kinds), keyset.isAfter(cursor)))
    .orderBy(...keyset.ordering)
    .limit(PAGE_SIZE + 1)
  return toPage(rows, PAGE_SIZE, (thread) => [thread.updatedAt, thread.id])
}

export const listOwnThreads = async (
  context: DataContext,
  userId: string,
  kinds: ThreadKind[],
  cursor?: string,
) => {
  const page = await listOwnThreadRows(context, userId, kinds, cursor)
  return { ...page, items: page.items.map(presentThread) }
}
