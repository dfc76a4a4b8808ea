import { hasReachedStage, STAGES, type Stage } from "@sekka/contract"
import { and, desc, eq, inArray } from "drizzle-orm"
import { isEqual } from "es-toolkit"
import { trackers, type TrackerRow } from "#features/trackers/tables.ts"
import type { DataContext } from "#platform/context.ts"
import { generatePlanSteps, INITIAL_STAGES, insertGeneratedSteps } from "./generatedSteps.ts"
import { loadPlanBrief } from "./loadPlanBrief.ts"
import { loadStepRows } from "./loadPlans.ts"
import { plans, planSteps } from "./tables.ts"

/** Bounds the work of saving About me. An older plan is refreshed when it next changes. */
const REFRESHED_PLAN_COUNT = 20

/**
 * Brings a plan's generated steps in line with its tracker and About me, and adds the steps of
 * `stagesToAdd`. Ticks, edits, removals and the steps of past stages stay as they are.
 */
export const syncPlan = async (
  context: DataContext,
  tracker: TrackerRow,
  stagesToAdd: Stage[] = [],
) => {
  const [plan] = await context.db.select().from(plans).where(eq(plans.trackerId, tracker.id))
  const brief = plan && (await loadPlanBrief(context, tracker))
  if (!brief) return

  const rows = await loadStepRows(context, [tracker.id])
  const steps = generatePlanSteps(brief, { plan, tracker, rows }, STAGES)

  for (const row of rows) {
    const step = steps.find(({ templateKey }) => templateKey === row.templateKey)
    if (!step || row.done || !hasReachedStage(step.stage, tracker.stage)) continue
    const { text, detail, draft } = row.isWordingEdited ? row : step
    const due = row.isDueEdited || step.stage === "saved" ? row.due : step.due
    const values = { text, detail, draft, due }
    if (isEqual(row, { ...row, ...values })) continue
    await context.db.update(planSteps).set(values).where(eq(planSteps.id, row.id))
  }

  const newSteps = steps.filter(({ stage }) => stagesToAdd.includes(stage))
  await insertGeneratedSteps(context, tracker, newSteps)
}

/** Updates the plan of a tracker whose stage has just changed. */
export const syncPlanWithStage = async (context: DataContext, tracker: TrackerRow) => {
  const isOwnStep = eq(planSteps.trackerId, tracker.id)
  await context.db
    .update(planSteps)
    .set({ done: tracker.stage !== "saved" })
    .where(and(isOwnStep, eq(planSteps.kind, "apply")))

  const unreachedStages = STAGES.filter(
    (stage) => !INITIAL_STAGES.includes(stage) && !hasReachedStage(tracker.stage, stage),
  )
  const isUntouched = and(eq(planSteps.done, false), eq(planSteps.isWordingEdited, false))
  await context.db
    .delete(planSteps)
    .where(and(isOwnStep, inArray(planSteps.stage, unreachedStages), isUntouched))

  await syncPlan(context, tracker, INITIAL_STAGES.includes(tracker.stage) ? [] : [tracker.stage])
}

/** Rewrites the plans of jobs not yet applied for, after About me has changed. */
export const refreshUnsentPlans = async (context: DataContext, userId: string) => {
  const rows = await context.db
    .select({ tracker: trackers })
    .from(trackers)
    .innerJoin(plans, eq(plans.trackerId, trackers.id))
    .where(
      and(eq(trackers.userId, userId), eq(trackers.stage, "saved"), eq(trackers.archived, false)),
    )
    .orderBy(desc(trackers.updatedAt))
    .limit(REFRESHED_PLAN_COUNT)
    .for("no key update", { of: trackers })
  for (const { tracker } of rows) await syncPlan(context, tracker)
}
