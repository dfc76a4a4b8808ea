import { eq } from "drizzle-orm"
import { getUser } from "#features/accounts/users.ts"
import type { Feature } from "#platform/feature.ts"
import { presentOwnProfile } from "./presentProfile.ts"
import { findProfile } from "./profiles.ts"
import { freelancerRoutes } from "./routes.ts"
import { reindexProfile, reindexStaleProfiles } from "./search/indexProfile.ts"
import { freelancerProfiles } from "./tables.ts"

export const freelancersFeature: Feature = {
  routes: freelancerRoutes,
  sweeps: [{ name: "reindex_stale_profiles", schedule: "* * * * *", run: reindexStaleProfiles }],
  handleUserChange: reindexProfile,

  async exportPersonalData(context, userId) {
    const profile = await findProfile(context, userId)
    const owner = await getUser(context, userId)
    return { freelancer_profile: profile ? await presentOwnProfile(context, profile, owner) : null }
  },

  async erasePersonalData({ db }, userId) {
    await db.delete(freelancerProfiles).where(eq(freelancerProfiles.userId, userId))
  },
}
