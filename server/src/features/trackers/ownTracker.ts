import { and, eq } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { trackers, type TrackerRow } from "./tables.ts"

/** A tracker is only ever addressed together with its owner. */
export interface TrackerKey {
  userId: string
  trackerId: string
}

export const toTrackerKey = ({
  user,
  params,
}: {
  user: { id: string }
  params: { id: string }
}): TrackerKey => ({
  userId: user.id,
  trackerId: params.id,
})

export const isOwnTracker = ({ userId, trackerId }: TrackerKey) =>
  and(eq(trackers.id, trackerId), eq(trackers.userId, userId))

/**
 * Runs `change` in a transaction, with the tracker locked and marked as updated.
 * Throws NotFoundError unless the tracker is the user's.
 */
export const withOwnTracker = <Result>(
  outerContext: DataContext,
  key: TrackerKey,
  change: (context: DataContext, tracker: TrackerRow) => Promise<Result>,
) =>
  withTransaction(outerContext, async (context) => {
    const [tracker] = await context.db
      .update(trackers)
      .set({ updatedAt: context.clock.now() })
      .where(isOwnTracker(key))
      .returning()
    return change(context, requireFound(tracker))
  })
