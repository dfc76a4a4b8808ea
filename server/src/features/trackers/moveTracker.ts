import type { Stage } from "@sekka/contract"
import { eq } from "drizzle-orm"
import { syncPlanWithStage } from "#features/plans/syncPlan.ts"
import type { DataContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { recordMilestone } from "./milestones.ts"
import { trackers, type TrackerRow } from "./tables.ts"

/** The one place where a stage changes. The caller holds the tracker's row lock. */
export const moveTracker = async (context: DataContext, tracker: TrackerRow, stage: Stage) => {
  if (stage === tracker.stage) return tracker
  const moved = getOnlyRow(
    await context.db
      .update(trackers)
      .set({ stage, stageChangedAt: context.clock.now() })
      .where(eq(trackers.id, tracker.id))
      .returning(),
  )
  await recordMilestone(context, moved)
  await syncPlanWithStage(context, moved)
  return moved
}
