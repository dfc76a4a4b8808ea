import { withOwnTracker, type TrackerKey } from "#features/trackers/ownTracker.ts"
import type { DataContext } from "#platform/context.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { generatePlanSteps, insertGeneratedSteps } from "./generatedSteps.ts"
import { loadPlanBrief } from "./loadPlanBrief.ts"
import { plans } from "./tables.ts"

/** Makes a tracker's plan and returns its rows, or returns null if the tracker already has one. */
export const createPlan = (outerContext: DataContext, key: TrackerKey) =>
  withOwnTracker(outerContext, key, async (context, tracker) => {
    const [plan] = await context.db
      .insert(plans)
      .values({ trackerId: tracker.id, createdAt: context.clock.now() })
      .onConflictDoNothing()
      .returning()
    if (!plan) return null

    const brief = requireFound(await loadPlanBrief(context, tracker))
    const steps = generatePlanSteps(brief, { plan, tracker, rows: [] }, [tracker.stage])
    return { ...plan, steps: await insertGeneratedSteps(context, tracker, steps) }
  })
