import { inArray, sql } from "drizzle-orm"
import { groupBy, unionBy, uniq } from "es-toolkit"
import { saveJobs } from "#features/jobs/writeJobs.ts"
import type { DataContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { jobListings, type Listing } from "../tables.ts"
import { mergeListings } from "./mergeListings.ts"

/** Runs `work` in a transaction that excludes other writers, so a vacancy is never added twice. */
export const withListingsLock = <Result>(
  outerContext: DataContext,
  work: (context: DataContext) => Promise<Result>,
) =>
  withTransaction(outerContext, async (context) => {
    await context.db.execute(sql`select pg_advisory_xact_lock(hashtext('job_listings'))`)
    return work(context)
  })

/** Stores listings, replacing those with the same keys, and brings their jobs up to date. */
export const saveListings = async (context: DataContext, listings: Listing[]) => {
  if (listings.length === 0) return
  const { db } = context
  const jobIds = uniq(listings.map(({ jobId }) => jobId))
  const storedListings = await db
    .select()
    .from(jobListings)
    .where(inArray(jobListings.jobId, jobIds))
  const allListings = unionBy(listings, storedListings, ({ key }) => key)

  await saveJobs(
    context,
    Object.values(groupBy(allListings, ({ jobId }) => jobId)).map(mergeListings),
  )
  await db.delete(jobListings).where(
    inArray(
      jobListings.key,
      listings.map(({ key }) => key),
    ),
  )
  await db.insert(jobListings).values(listings)
}
