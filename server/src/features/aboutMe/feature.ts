import { eq } from "drizzle-orm"
import type { Feature } from "#platform/feature.ts"
import { loadAboutMe } from "./aboutMeRecords.ts"
import { aboutMeRoutes } from "./routes.ts"
import { aboutMeRecords } from "./tables.ts"

export const aboutMeFeature: Feature = {
  routes: aboutMeRoutes,

  async exportPersonalData(context, userId) {
    return { about_me: await loadAboutMe(context, userId) }
  },

  async erasePersonalData({ db }, userId) {
    await db.delete(aboutMeRecords).where(eq(aboutMeRecords.userId, userId))
  },
}
