import { and, eq, getTableColumns, lte, sql } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { closeSourceListings } from "./listings/closeListings.ts"
import { withListingsLock } from "./listings/saveListings.ts"
import { jobListings, type JobSourceRow, jobSources } from "./tables.ts"

export const DEFAULT_INTERVAL_MINUTES = 180
export const MIN_INTERVAL_MINUTES = 15

type NewSource = Pick<JobSourceRow, "name" | "url"> & Partial<Pick<JobSourceRow, "intervalMinutes">>

/** Returns undefined if a source already has this name or URL. */
export const addSource = async ({ db, clock }: DataContext, source: NewSource) => {
  const [row] = await db
    .insert(jobSources)
    .values({ intervalMinutes: DEFAULT_INTERVAL_MINUTES, ...source, nextPollAt: clock.now() })
    .onConflictDoNothing()
    .returning()
  return row
}

export const findSource = async ({ db }: DataContext, name: string) => {
  const [row] = await db.select().from(jobSources).where(eq(jobSources.name, name))
  return row
}

export const listSources = ({ db }: DataContext) =>
  db
    .select({
      ...getTableColumns(jobSources),
      openCount: db.$count(
        jobListings,
        and(eq(jobListings.sourceId, jobSources.id), eq(jobListings.isOpen, true)),
      ),
    })
    .from(jobSources)
    .orderBy(jobSources.name)

export const updateSource = async (
  { db }: DataContext,
  sourceId: string,
  changes: Partial<JobSourceRow>,
) => {
  await db.update(jobSources).set(changes).where(eq(jobSources.id, sourceId))
}

/** Its jobs close, unless another source lists them too. They stay for those who saved them. */
export const removeSource = (outerContext: DataContext, sourceId: string) =>
  withListingsLock(outerContext, async (context) => {
    await closeSourceListings(context, sourceId)
    await context.db.delete(jobSources).where(eq(jobSources.id, sourceId))
  })

/** Moves each due source's next poll forward, so that only one of several processes gets it. */
export const claimDueSources = ({ db, clock }: DataContext) =>
  db
    .update(jobSources)
    .set({
      nextPollAt: sql`${clock.now()}::timestamptz + make_interval(mins => ${jobSources.intervalMinutes})`,
    })
    .where(and(eq(jobSources.isPaused, false), lte(jobSources.nextPollAt, clock.now())))
    .returning({ name: jobSources.name })
