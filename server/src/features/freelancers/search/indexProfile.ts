import { eq, gt, inArray, lt, or } from "drizzle-orm"
import { getUser } from "#features/accounts/users.ts"
import { images } from "#features/images/tables.ts"
import { VOCABULARY_VERSION } from "#language/index.ts"
import type { DataContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { lockProfile } from "../lockProfile.ts"
import { freelancerProfiles, freelancerTerms, type ProfileRow } from "../tables.ts"
import { buildIndexEntry } from "./buildIndexEntry.ts"

/** Increment the number when `buildIndexEntry` changes, so that stored profiles are indexed again. */
export const INDEX_VERSION = `1:${VOCABULARY_VERSION}`

const REINDEX_BATCH_SIZE = 2_000

/** Rewrites what search derives from `profile`, whose row the transaction must have locked. */
export const indexProfile = async (context: DataContext, profile: ProfileRow) => {
  const { db } = context
  const { userId, portfolioIds } = profile
  const user = await getUser(context, userId)
  const samples = await db.select().from(images).where(inArray(images.id, portfolioIds))
  const captionsByImageId = Object.fromEntries(samples.map(({ id, caption }) => [id, caption]))
  const { workTags, termRows } = buildIndexEntry(profile, user, captionsByImageId)

  await db
    .update(freelancerProfiles)
    .set({ workTags, indexVersion: INDEX_VERSION })
    .where(eq(freelancerProfiles.userId, userId))
  await db.delete(freelancerTerms).where(eq(freelancerTerms.userId, userId))
  if (termRows.length > 0) await db.insert(freelancerTerms).values(termRows)
}

/** Indexes a user's profile again, if they have one. */
export const reindexProfile = (context: DataContext, userId: string) =>
  withTransaction(context, async (transactionContext) => {
    const profile = await lockProfile(transactionContext, userId)
    if (profile) await indexProfile(transactionContext, profile)
  })

export const reindexStaleProfiles = async (context: DataContext) => {
  const { userId, indexVersion } = freelancerProfiles
  const staleProfiles = await context.db
    .select({ userId })
    .from(freelancerProfiles)
    // Unlike <>, two ranges can use the index.
    .where(or(lt(indexVersion, INDEX_VERSION), gt(indexVersion, INDEX_VERSION)))
    .limit(REINDEX_BATCH_SIZE)
  for (const profile of staleProfiles) await reindexProfile(context, profile.userId)
}
