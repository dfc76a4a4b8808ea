import type { Language } from "@sekka/contract"
import { and, eq, isNull } from "drizzle-orm"
import { notifications } from "#features/notifications/tables.ts"
import type { DataContext } from "#platform/context.ts"

export const findUnreadWarning = async (
  { db }: DataContext,
  userId: string,
  language: Language,
) => {
  const [warning] = await db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, userId),
        eq(notifications.kind, "warning"),
        isNull(notifications.readAt),
      ),
    )
    .orderBy(notifications.createdAt, notifications.sequence)
    .limit(1)
  if (!warning) return null
  return { id: warning.id, title: warning.title[language], body: warning.body[language] }
}
