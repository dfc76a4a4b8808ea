import { eq } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import type { Feature } from "#platform/feature.ts"
import { loadAllTrackers } from "./loadTrackers.ts"
import { loadMilestones } from "./milestones.ts"
import { trackerRoutes } from "./routes.ts"
import { milestones, trackers } from "./tables.ts"

export const trackersFeature: Feature = {
  routes: trackerRoutes,

  async exportPersonalData(context, userId) {
    const { lang } = getOnlyRow(
      await context.db.select({ lang: users.lang }).from(users).where(eq(users.id, userId)),
    )
    return {
      trackers: await loadAllTrackers(context, userId, lang),
      milestones: await loadMilestones(context, userId),
    }
  },

  async erasePersonalData({ db }, userId) {
    await db.delete(milestones).where(eq(milestones.userId, userId))
    await db.delete(trackers).where(eq(trackers.userId, userId))
  },
}
