import { subDays } from "date-fns"
import { eq, lt, or } from "drizzle-orm"
import type { Feature } from "#platform/feature.ts"
import type { Sweep } from "#platform/queue/tasks.ts"
import { exportNotifications } from "./inbox.ts"
import { createMailPagesRouter } from "./mail/mailPagesRouter.ts"
import { notificationRoutes } from "./routes.ts"
import { notifications } from "./tables.ts"

const RETENTION_DAYS = 90

const oldNotificationsSweep: Sweep = {
  name: "delete_old_notifications",
  schedule: "23 * * * *",
  async run({ db, clock }) {
    await db
      .delete(notifications)
      .where(lt(notifications.createdAt, subDays(clock.now(), RETENTION_DAYS)))
  },
}

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  createRouter: createMailPagesRouter,
  sweeps: [oldNotificationsSweep],

  async exportPersonalData(context, userId) {
    return { notifications: await exportNotifications(context, userId) }
  },

  async erasePersonalData({ db }, userId) {
    await db
      .delete(notifications)
      .where(or(eq(notifications.userId, userId), eq(notifications.actorId, userId)))
  },
}
