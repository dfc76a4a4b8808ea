import type { NotificationTarget } from "@sekka/contract"
import { and, eq, isNull, type SQL } from "drizzle-orm"
import type { ServerContext } from "#platform/context.ts"
import { NotFoundError } from "#platform/http/apiErrors.ts"
import { notifications } from "./tables.ts"

const markReadWhere = async (context: ServerContext, userId: string, condition?: SQL) => {
  const { rowCount } = await context.db
    .update(notifications)
    .set({ readAt: context.clock.now() })
    .where(and(eq(notifications.userId, userId), isNull(notifications.readAt), condition))
  if (rowCount) context.afterCommit(() => context.realtime.toUser(userId).emit("notification:read"))
}

export const markAllNotificationsRead = (context: ServerContext, userId: string) =>
  markReadWhere(context, userId)

/** For when the user has seen `target`, however they reached it. */
export const markTargetRead = (
  context: ServerContext,
  userId: string,
  target: NotificationTarget,
) => markReadWhere(context, userId, eq(notifications.target, target))

export const markNotificationRead = async (
  context: ServerContext,
  userId: string,
  notificationId: string,
) => {
  const isRequested = and(eq(notifications.id, notificationId), eq(notifications.userId, userId))
  if ((await context.db.$count(notifications, isRequested)) === 0) throw new NotFoundError()
  await markReadWhere(context, userId, isRequested)
}
