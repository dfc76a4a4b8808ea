import { withOwnTracker, type TrackerKey } from "#features/trackers/ownTracker.ts"
import type { DataContext } from "#platform/context.ts"
import { INITIAL_STAGES, syncPlan } from "./syncPlan.ts"
import { plans } from "./tables.ts"

/** Makes a tracker's plan. A tracker that has one keeps it. */
export const createPlan = (outerContext: DataContext, key: TrackerKey) =>
  withOwnTracker(outerContext, key, async (context, tracker) => {
    const [plan] = await context.db
      .insert(plans)
      .values({ trackerId: tracker.id, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning()
    if (plan) await syncPlan(context, tracker, [...INITIAL_STAGES, tracker.stage])
  })
