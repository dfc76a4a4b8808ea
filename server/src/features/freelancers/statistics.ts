import { eq } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { lockProfile } from "./lockProfile.ts"
import { upsertProfile } from "./profiles.ts"
import { getRatingColumns } from "./search/buildIndexEntry.ts"
import { freelancerTerms, type ProfileRow } from "./tables.ts"

type FreelancerStatistics = Pick<
  ProfileRow,
  "ratingAverage" | "reviewCount" | "clientCount" | "finishedJobCount" | "usualReplySeconds"
>

/**
 * Stores the statistics that `compute` returns, and ranks the profile by them. `compute` runs with
 * the profile locked, so of two concurrent reviews the later one counts both.
 */
export const updateFreelancerStatistics = (
  context: DataContext,
  userId: string,
  compute: (context: DataContext) => Promise<Partial<FreelancerStatistics>>,
) =>
  withTransaction(context, async (transactionContext) => {
    const previous = await lockProfile(transactionContext, userId)
    // An erased freelancer's deal can still be finished and reviewed.
    if (!previous) return
    const profile = await upsertProfile(
      transactionContext,
      userId,
      await compute(transactionContext),
    )
    const isRankUnchanged =
      profile.ratingAverage === previous.ratingAverage &&
      profile.clientCount === previous.clientCount
    if (isRankUnchanged) return
    await transactionContext.db
      .update(freelancerTerms)
      .set(getRatingColumns(profile))
      .where(eq(freelancerTerms.userId, userId))
  })
