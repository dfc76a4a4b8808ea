import { endpoints } from "@sekka/contract"
import { defineRoute } from "#platform/http/route.ts"
import { listNotifications, summarizeUnread } from "./inbox.ts"
import { markAllNotificationsRead, markNotificationRead } from "./markRead.ts"

export const notificationRoutes = [
  defineRoute(endpoints.listNotifications, (context, { user, query, language }) =>
    listNotifications(context, user.id, language, query.cursor),
  ),

  defineRoute(endpoints.getUnreadNotifications, (context, { user, language }) =>
    summarizeUnread(context, user.id, language),
  ),

  defineRoute(endpoints.markNotificationRead, async (context, { user, params }) => {
    await markNotificationRead(context, user.id, params.id)
    return {}
  }),

  defineRoute(endpoints.markAllNotificationsRead, async (context, { user }) => {
    await markAllNotificationsRead(context, user.id)
    return {}
  }),
]
