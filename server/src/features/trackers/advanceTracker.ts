import { hasReachedStage, type Stage } from "@sekka/contract"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { moveTracker } from "./moveTracker.ts"
import { trackers } from "./tables.ts"

export interface TrackerTarget {
  userId: string
  jobId: string
  stage: Stage
}

/** Creates or unarchives the user's tracker for a job, and moves it forward to `stage`, never back. */
export const upsertTracker = (outerContext: DataContext, { userId, jobId, stage }: TrackerTarget) =>
  withTransaction(outerContext, async (context) => {
    const now = context.clock.now()
    const tracker = getOnlyRow(
      await context.db
        .insert(trackers)
        .values({ userId, jobId, createdAt: now, stageChangedAt: now, updatedAt: now })
        .onConflictDoUpdate({
          target: [trackers.userId, trackers.jobId],
          set: { archived: false, updatedAt: now },
        })
        .returning(),
    )
    return hasReachedStage(tracker.stage, stage) ? tracker : moveTracker(context, tracker, stage)
  })

/** `upsertTracker` for other features: it also tells the user's devices once the change commits. */
export const advanceTracker = async (context: ServerContext, target: TrackerTarget) => {
  const tracker = await upsertTracker(context, target)
  context.afterCommit(() =>
    context.realtime.toUser(tracker.userId).emit("tracker:update", { tracker_id: tracker.id }),
  )
  return tracker
}
