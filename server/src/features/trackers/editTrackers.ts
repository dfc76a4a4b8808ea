import { TRACKER_LIMITS, type TrackerChanges } from "@sekka/contract"
import { and, eq, ne } from "drizzle-orm"
import { getVisibleJob } from "#features/jobs/visibleJobs.ts"
import { syncPlan } from "#features/plans/syncPlan.ts"
import type { DataContext } from "#platform/context.ts"
import { ApiError, requireFound } from "#platform/http/apiErrors.ts"
import { upsertTracker, type TrackerTarget } from "./advanceTracker.ts"
import { messages } from "./messages.ts"
import { moveTracker } from "./moveTracker.ts"
import { isOwnTracker, withOwnTracker, type TrackerKey } from "./ownTracker.ts"
import { trackers } from "./tables.ts"

/** Saves a job at the user's own request, checking that they may see it and have room for it. */
export const saveJob = async (context: DataContext, target: TrackerTarget) => {
  const { userId, jobId } = target
  await getVisibleJob(context, userId, jobId)
  const otherTrackerCount = await context.db.$count(
    trackers,
    and(eq(trackers.userId, userId), ne(trackers.jobId, jobId)),
  )
  if (otherTrackerCount >= TRACKER_LIMITS.trackerCount)
    throw new ApiError(422, "too_many_trackers", messages.tooManyTrackers)
  return upsertTracker(context, target)
}

export const updateTracker = (
  outerContext: DataContext,
  key: TrackerKey,
  changes: TrackerChanges,
) =>
  withOwnTracker(outerContext, key, async (context, tracker) => {
    const {
      stage = tracker.stage,
      note = tracker.note,
      archived = tracker.archived,
      interview_date: interviewDate = tracker.interviewDate,
    } = changes
    const values = { note, archived, interviewDate }
    await context.db.update(trackers).set(values).where(eq(trackers.id, tracker.id))

    const updated = { ...tracker, ...values }
    if (stage !== tracker.stage) await moveTracker(context, updated, stage)
    else if (interviewDate !== tracker.interviewDate) await syncPlan(context, updated)
  })

export const deleteTracker = async ({ db }: DataContext, key: TrackerKey) => {
  const [deleted] = await db
    .delete(trackers)
    .where(isOwnTracker(key))
    .returning({ id: trackers.id })
  requireFound(deleted)
}
