import type { LocalizedText, NotificationKind, NotificationTarget } from "@sekka/contract"
import { and, eq, sql } from "drizzle-orm"
import { hasBlockBetween } from "#features/blocks/visibility.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { getUserRoom } from "#platform/realtime/realtime.ts"
import { notifications } from "./tables.ts"

export type NotifierContext = DataContext & Pick<ServerContext, "realtime">

export interface NewNotification {
  userId: string
  kind: NotificationKind
  /** `title` and `body` can show on a lock screen, so they must never hold chat text. */
  title: LocalizedText
  body: LocalizedText
  target: NotificationTarget | null
  /** The user whom the text names. A block hides the notification, and erasure deletes it. */
  actorId?: string
  /** A recipient's inbox holds at most one notification with a given key; repeats are dropped. */
  deduplicationKey?: string
}

/** The bulk form of `notifyUser`: one statement and one broadcast for the whole list. */
export const notifyUsers = async (
  context: NotifierContext,
  newNotifications: NewNotification[],
) => {
  if (newNotifications.length === 0) return
  const { rows } = await context.db.execute<{ user_id: string }>(sql`
    insert into notifications
      (user_id, actor_id, kind, title, body, target, deduplication_key, created_at)
    select draft.*, ${context.clock.now()}::timestamptz
    from jsonb_to_recordset(${JSON.stringify(newNotifications)}::jsonb) as draft (
      "userId" uuid, "actorId" uuid, kind text, title jsonb, body jsonb, target jsonb,
      "deduplicationKey" text)
    join users recipient on recipient.id = draft."userId"
    where recipient.erased_at is null
      and (draft.kind <> 'message' or recipient.chat_notifications_on)
      and (draft."actorId" is null or not ${hasBlockBetween(sql`recipient.id`, sql`draft."actorId"`)})
    on conflict do nothing
    returning user_id`)

  const rooms = rows.map((row) => getUserRoom(row.user_id))
  // Socket.IO treats an empty room list as every connected socket.
  if (rooms.length === 0) return
  context.afterCommit(() => context.realtime.io.to(rooms).emit("notification:new"))
}

/**
 * Adds a notification to a user's inbox, and signals their devices once the caller's transaction
 * commits. It is dropped if a block stands between the user and the actor, or if it is a `message`
 * and the user turned chat notifications off.
 */
export const notifyUser = async (
  context: NotifierContext,
  notification: NewNotification,
  { onDuplicate }: { onDuplicate: "skip" | "replace" } = { onDuplicate: "skip" },
) => {
  const { userId, deduplicationKey } = notification
  if (onDuplicate === "replace" && deduplicationKey) {
    await context.db
      .delete(notifications)
      .where(
        and(eq(notifications.userId, userId), eq(notifications.deduplicationKey, deduplicationKey)),
      )
  }
  await notifyUsers(context, [notification])
}
