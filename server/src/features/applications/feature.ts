import { eq } from "drizzle-orm"
import type { Feature } from "#platform/feature.ts"
import { presentApplications, selectApplications } from "./applicationRecords.ts"
import { applicationRoutes } from "./routes.ts"
import { applications } from "./tables.ts"

export const applicationsFeature: Feature = {
  routes: applicationRoutes,

  async exportPersonalData(context, userId) {
    const records = await selectApplications(context, eq(applications.freelancerId, userId))
    return { applications: await presentApplications(context, records) }
  },

  async erasePersonalData({ db }, userId) {
    await db.delete(applications).where(eq(applications.freelancerId, userId))
  },
}
