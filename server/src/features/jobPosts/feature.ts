import { eq } from "drizzle-orm"
import { presentJob } from "#features/jobs/presentJob.ts"
import { jobs } from "#features/jobs/tables.ts"
import { saveJobs } from "#features/jobs/writeJobs.ts"
import type { Feature } from "#platform/feature.ts"
import { isPostedBy } from "./ownPosts.ts"
import { expirePosts } from "./postLifecycle.ts"
import { jobPostRoutes } from "./routes.ts"
import { jobPostKeys } from "./tables.ts"

export const jobPostsFeature: Feature = {
  routes: jobPostRoutes,
  sweeps: [{ name: "expire_job_posts", schedule: "13 * * * *", run: expirePosts }],

  async exportPersonalData({ db }, userId) {
    const posts = await db.select().from(jobs).where(isPostedBy(userId))
    return { job_posts: posts.map((post) => presentJob(post, { ownerName: null, rateEgp: null })) }
  },

  // Other people's applications and chats refer to the rows, so they stay, emptied.
  async erasePersonalData(context, userId) {
    await context.db.delete(jobPostKeys).where(eq(jobPostKeys.hirerId, userId))
    const posts = await context.db.select().from(jobs).where(isPostedBy(userId))
    await saveJobs(
      context,
      posts.map(({ id, source, ownerId }) => ({
        id,
        source,
        ownerId,
        status: "closed",
        title: "",
        description: "",
      })),
    )
  },
}
