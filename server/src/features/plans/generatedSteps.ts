import { toCairoDate, type Stage } from "@sekka/contract"
import { max } from "date-fns"
import type { TrackerRow } from "#features/trackers/tables.ts"
import type { DataContext } from "#platform/context.ts"
import { planSteps, type PlanRow, type PlanStepRow } from "./tables.ts"
import { generateSteps } from "./writing/generateSteps.ts"
import type { PlanBrief } from "./writing/planBrief.ts"

/** Every plan has these stages' steps from the start. */
export const INITIAL_STAGES: Stage[] = ["saved", "applied"]

interface PlanState {
  plan: PlanRow
  tracker: TrackerRow
  rows: PlanStepRow[]
}

/** Writes and dates the steps of INITIAL_STAGES and of any others among `stages`. */
export const generatePlanSteps = (
  brief: PlanBrief,
  { plan, tracker, rows }: PlanState,
  stages: readonly Stage[],
) => {
  const dates = {
    start: toCairoDate(max([plan.createdAt, tracker.stageChangedAt])),
    interview: tracker.interviewDate,
  }
  const savedSteps = generateSteps(brief, "saved", dates)
  // Until the person applies, follow-ups count from the day they mean to.
  const plannedApplyDate = [...rows, ...savedSteps].find(({ kind }) => kind === "apply")?.due
  const applyDate = (tracker.stage === "saved" && plannedApplyDate) || dates.start
  const laterStages = stages.filter((stage) => !INITIAL_STAGES.includes(stage))
  return [
    ...savedSteps,
    ...generateSteps(brief, "applied", { ...dates, start: applyDate }),
    ...laterStages.flatMap((stage) => generateSteps(brief, stage, dates)),
  ]
}

/** Stores those of `steps` that the plan lacks, and returns their rows. */
export const insertGeneratedSteps = async (
  { db }: DataContext,
  tracker: TrackerRow,
  steps: ReturnType<typeof generatePlanSteps>,
) => {
  if (steps.length === 0) return []
  const values = steps.map((step) => ({
    ...step,
    trackerId: tracker.id,
    done: step.kind === "apply" && tracker.stage !== "saved",
  }))
  return db.insert(planSteps).values(values).onConflictDoNothing().returning()
}
