import { eq } from "drizzle-orm"
import { getUser } from "#features/accounts/users.ts"
import type { Feature } from "#platform/feature.ts"
import { loadAllTrackers } from "./loadTrackers.ts"
import { loadMilestones } from "./milestones.ts"
import { trackerRoutes } from "./routes.ts"
import { milestones, trackers } from "./tables.ts"

export const trackersFeature: Feature = {
  routes: trackerRoutes,

  async exportPersonalData(context, userId) {
    const { lang } = await getUser(context, userId)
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
