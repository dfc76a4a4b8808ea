import { PAGE_SIZE, type Language } from "@sekka/contract"
import { and, eq, isNull, or, sql } from "drizzle-orm"
import { z } from "zod"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import type { DataContext } from "#platform/context.ts"
import { defineKeyset } from "#platform/database/keyset.ts"
import { cursorInstantSchema, toPage } from "#platform/http/cursor.ts"
import { notifications, type NotificationRow } from "./tables.ts"

const keyset = defineKeyset(
  [notifications.createdAt, notifications.sequence],
  z.tuple([cursorInstantSchema, z.int()]),
)

const isInInboxOf = (userId: string) =>
  and(
    eq(notifications.userId, userId),
    or(isNull(notifications.actorId), isUserVisibleTo(userId, notifications.actorId)),
  )

const presentNotification = (row: NotificationRow, language: Language) => ({
  id: row.id,
  kind: row.kind,
  title: row.title[language],
  body: row.body[language],
  target: row.target,
  read: row.readAt !== null,
  created_at: row.createdAt,
})

export const listNotifications = async (
  { db }: DataContext,
  userId: string,
  language: Language,
  cursor: string | undefined,
) => {
  const rows = await db
    .select()
    .from(notifications)
    .where(and(isInInboxOf(userId), keyset.isAfter(cursor)))
    .orderBy(...keyset.ordering)
    .limit(PAGE_SIZE + 1)
  const page = toPage(rows, PAGE_SIZE, (row) => [row.createdAt, row.sequence])
  return { ...page, items: page.items.map((row) => presentNotification(row, language)) }
}

export const summarizeUnread = async ({ db }: DataContext, userId: string, language: Language) => {
  const [row] = await db
    .select({ newest: notifications, count: sql`count(*) over ()`.mapWith(Number) })
    .from(notifications)
    .where(and(isInInboxOf(userId), isNull(notifications.readAt)))
    .orderBy(...keyset.ordering)
    .limit(1)
  if (!row) return { count: 0, newest: null }
  return { count: row.count, newest: presentNotification(row.newest, language) }
}

export const exportNotifications = ({ db }: DataContext, userId: string) =>
  db
    .select({
      kind: notifications.kind,
      title: notifications.title,
      body: notifications.body,
      created_at: notifications.createdAt,
      read_at: notifications.readAt,
    })
    .from(notifications)
    .where(isInInboxOf(userId))
    .orderBy(...keyset.ordering)
