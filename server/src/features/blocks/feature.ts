import { eq, or } from "drizzle-orm"
import type { Feature } from "#platform/feature.ts"
import { blockRoutes } from "./routes.ts"
import { blocks } from "./tables.ts"

export const blocksFeature: Feature = {
  routes: blockRoutes,

  exportPersonalData: async ({ db }, userId) => ({
    blocks: await db
      .select({ blocked_id: blocks.blockedId, created_at: blocks.createdAt })
      .from(blocks)
      .where(eq(blocks.blockerId, userId)),
  }),

  async erasePersonalData({ db }, userId) {
    await db.delete(blocks).where(or(eq(blocks.blockerId, userId), eq(blocks.blockedId, userId)))
  },
}
