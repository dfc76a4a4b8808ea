import {
  getStageAfterTick,
  isStepPending,
  PLAN_LIMITS,
  type NewStep,
  type StepChanges,
} from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { moveTracker } from "#features/trackers/moveTracker.ts"
import { withOwnTracker, type TrackerKey } from "#features/trackers/ownTracker.ts"
import type { TrackerRow } from "#features/trackers/tables.ts"
import type { DataContext } from "#platform/context.ts"
import { InvalidInputError, requireFound } from "#platform/http/apiErrors.ts"
import { loadStepRows } from "./loadPlans.ts"
import { messages } from "./messages.ts"
import { syncPlan } from "./syncPlan.ts"
import { plans, planSteps, type PlanStepRow } from "./tables.ts"

export type StepKey = TrackerKey & { stepId: string }

/** A person's own step goes before the first pending step that is due later, or else last. */
const findPosition = (rows: PlanStepRow[], tracker: TrackerRow, due: string | null) => {
  const nextIndex = rows.findIndex(
    (row) => isStepPending(row, tracker.stage) && due !== null && row.due !== null && row.due > due,
  )
  const next = rows[nextIndex]
  if (!next) return (rows.at(-1)?.position ?? 0) + 1
  return ((rows[nextIndex - 1]?.position ?? next.position - 1) + next.position) / 2
}

export const addStep = (outerContext: DataContext, key: TrackerKey, { text, due }: NewStep) =>
  withOwnTracker(outerContext, key, async (context, tracker) => {
    const [plan] = await context.db.select().from(plans).where(eq(plans.trackerId, tracker.id))
    const rows = await loadStepRows(context, [requireFound(plan).trackerId])
    if (rows.length >= PLAN_LIMITS.stepCount)
      throw new InvalidInputError({ text: messages.tooManySteps }, "too_many_steps")

    const position = findPosition(rows, tracker, due)
    await context.db.insert(planSteps).values({
      trackerId: tracker.id,
      kind: "custom",
      text: { en: text, ar: text },
      due,
      position,
    })
  })

const toWordingValues = (row: PlanStepRow, { text, draft }: StepChanges): Partial<PlanStepRow> => {
  const hasNewText = text !== undefined && text !== row.text.en && text !== row.text.ar
  const hasNewDraft = draft !== undefined && draft !== row.draft
  return {
    text: hasNewText ? { en: text, ar: text } : row.text,
    draft: draft ?? row.draft,
    isWordingEdited: row.isWordingEdited || hasNewText || hasNewDraft,
  }
}

export const updateStep = (outerContext: DataContext, key: StepKey, changes: StepChanges) =>
  withOwnTracker(outerContext, key, async (context, tracker) => {
    const rows = await loadStepRows(context, [tracker.id])
    const row = requireFound(rows.find(({ id }) => id === key.stepId))
    const { done = row.done, due = row.due } = changes
    const isRescheduled = due !== row.due
    const position =
      isRescheduled && row.kind === "custom"
        ? findPosition(
            rows.filter((other) => other !== row),
            tracker,
            due,
          )
        : row.position

    await context.db
      .update(planSteps)
      .set({
        ...toWordingValues(row, changes),
        done,
        due,
        position,
        isDueEdited: row.isDueEdited || isRescheduled,
      })
      .where(eq(planSteps.id, row.id))

    const stage = getStageAfterTick(tracker.stage, { kind: row.kind, done })
    if (stage !== tracker.stage) await moveTracker(context, tracker, stage)
    else if (row.kind === "apply" && isRescheduled) await syncPlan(context, tracker)
  })

/** Deleting a step that is already gone succeeds, so a retry is harmless. */
export const deleteStep = (outerContext: DataContext, key: StepKey) =>
  withOwnTracker(outerContext, key, async ({ db }, tracker) => {
    await db
      .delete(planSteps)
      .where(and(eq(planSteps.trackerId, tracker.id), eq(planSteps.id, key.stepId)))
  })
