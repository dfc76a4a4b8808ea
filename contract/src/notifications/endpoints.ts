import { z } from "zod"
import {
  createPageSchema,
  defineEndpoint,
  emptyOutputSchema,
  idParamsSchema,
  pageQuerySchema,
} from "../core/index.ts"
import { notificationSchema } from "./notification.ts"

export const notificationEndpoints = {
  listNotifications: defineEndpoint({
    method: "GET",
    path: "/notifications",
    summary: "List the inbox, newest first",
    access: "member",
    query: pageQuerySchema,
    output: createPageSchema(notificationSchema),
  }),
  getUnreadNotifications: defineEndpoint({
    method: "GET",
    path: "/notifications/unread",
    summary: "Count the unread notifications and read the newest of them",
    access: "member",
    output: z.object({ count: z.int(), newest: notificationSchema.nullable() }),
  }),
  markNotificationRead: defineEndpoint({
    method: "POST",
    path: "/notifications/:id/read",
    summary: "Mark one notification as read",
    access: "member",
    params: idParamsSchema,
    output: emptyOutputSchema,
  }),
  markAllNotificationsRead: defineEndpoint({
    method: "POST",
    path: "/notifications/read",
    summary: "Mark the whole inbox as read",
    access: "member",
    output: emptyOutputSchema,
  }),
}
