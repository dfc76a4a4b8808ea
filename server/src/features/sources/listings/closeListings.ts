import { and, eq, gte, lte, type SQL, sql } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { jobListings } from "../tables.ts"
import { saveListings, withListingsLock } from "./saveListings.ts"

const BATCH_SIZE = 250

const closeBatch = (outerContext: DataContext, condition: SQL | undefined) =>
  withListingsLock(outerContext, async (context) => {
    const listings = await context.db
      .select()
      .from(jobListings)
      .where(and(eq(jobListings.isOpen, true), condition))
      .limit(BATCH_SIZE)
    await saveListings(
      context,
      listings.map((listing) => ({ ...listing, isOpen: false })),
    )
    return listings.length
  })

/** Returns the number of listings closed. */
const closeListings = async (context: DataContext, condition: SQL | undefined) => {
  let closedCount = 0
  let batchCount
  do {
    batchCount = await closeBatch(context, condition)
    closedCount += batchCount
  } while (batchCount === BATCH_SIZE)
  return closedCount
}

export const closeExpiredListings = (context: DataContext) =>
  closeListings(context, lte(jobListings.expiresAt, context.clock.now()))

export const closeSourceListings = (context: DataContext, sourceId: string) =>
  closeListings(context, eq(jobListings.sourceId, sourceId))

/** Closes the listings that the previous complete feed lacked and that have not come back. */
export const closeMissingListings = (context: DataContext, sourceId: string) =>
  closeListings(context, and(eq(jobListings.sourceId, sourceId), eq(jobListings.isMissing, true)))

/** Marks the open listings posted since `postedSince` whose keys are not in `seenKeys`. */
export const markMissingListings = async (
  { db }: DataContext,
  sourceId: string,
  seenKeys: Set<string>,
  postedSince: Date | null,
) => {
  const openListings = await db
    .select({ key: jobListings.key })
    .from(jobListings)
    .where(
      and(
        eq(jobListings.sourceId, sourceId),
        eq(jobListings.isOpen, true),
        postedSince ? gte(jobListings.postedAt, postedSince) : undefined,
      ),
    )
  const missingKeys = openListings.map(({ key }) => key).filter((key) => !seenKeys.has(key))
  await db
    .update(jobListings)
    .set({ isMissing: true })
    .where(sql`${jobListings.key} = any(${sql.param(missingKeys)})`)
}
