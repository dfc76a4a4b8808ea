import { eq } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { listMutedTraits } from "./feedback.ts"
import { digestLog, digests, hiddenJobs, mutedTraits, savedSearches } from "./tables.ts"

export const exportDigestData = async (context: DataContext, userId: string) => ({
  saved_searches: await context.db
    .select({
      text: savedSearches.text,
      query: savedSearches.query,
      created_at: savedSearches.createdAt,
    })
    .from(savedSearches)
    .where(eq(savedSearches.userId, userId)),
  digests: await context.db
    .select({ sent_on: digests.sentOn, job_ids: digests.jobIds, queries: digests.queries })
    .from(digests)
    .where(eq(digests.userId, userId))
    .orderBy(digests.sentOn),
  hidden_jobs: await context.db
    .select({ job_id: hiddenJobs.jobId, created_at: hiddenJobs.createdAt })
    .from(hiddenJobs)
    .where(eq(hiddenJobs.userId, userId)),
  muted_job_traits: await listMutedTraits(context, userId),
})

export const eraseDigestData = async ({ db }: DataContext, userId: string) => {
  for (const table of [savedSearches, digests, digestLog, hiddenJobs, mutedTraits]) {
    await db.delete(table).where(eq(table.userId, userId))
  }
}
