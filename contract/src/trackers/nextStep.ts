import type { PlanStep } from "./plan.ts"
import { hasReachedStage, type Stage } from "./stage.ts"
import type { Tracker } from "./tracker.ts"

const UNDATED_SORT_KEY = "9999"

export interface NextStep {
  tracker: Tracker
  step: PlanStep
  /** One-based, for "Step 3 of 6". */
  stepNumber: number
  stepCount: number
}

/** A step stops mattering once the job is past its stage: nobody follows up after an offer. */
export const isStepPending = (step: Pick<PlanStep, "done" | "stage">, trackerStage: Stage) =>
  !step.done && (step.stage === null || hasReachedStage(step.stage, trackerStage))

/** Follow-ups remind only during their own stage, so never before the person has applied. */
export const hasReminder = (
  step: Pick<PlanStep, "kind" | "stage" | "done" | "due">,
  trackerStage: Stage,
) => step.kind === "follow_up" && step.stage === trackerStage && !step.done && step.due !== null

/** The apply step and the applied stage go together, in both directions. */
export const getStageAfterTick = (
  trackerStage: Stage,
  { kind, done }: Pick<PlanStep, "kind" | "done">,
): Stage => {
  if (kind !== "apply" || hasReachedStage(trackerStage, "interview")) return trackerStage
  return done ? "applied" : "saved"
}

export const findNextStep = (tracker: Tracker): NextStep | null => {
  const steps = tracker.plan?.steps ?? []
  const step = steps.find((candidate) => isStepPending(candidate, tracker.stage))
  return step
    ? { tracker, step, stepNumber: steps.indexOf(step) + 1, stepCount: steps.length }
    : null
}

/** Whether a saved job closed before the person applied. */
export const hasMissedJob = ({ stage, job }: Tracker) =>
  stage === "saved" && job.status === "closed"

/** Returns the next step of each job still in play, the earliest due first. */
export const listNextSteps = (trackers: readonly Tracker[]) =>
  trackers
    .filter((tracker) => !tracker.archived && !hasMissedJob(tracker))
    .flatMap((tracker) => findNextStep(tracker) ?? [])
    .sort(
      (first, second) =>
        (first.step.due ?? UNDATED_SORT_KEY).localeCompare(second.step.due ?? UNDATED_SORT_KEY) ||
        second.tracker.updated_at.localeCompare(first.tracker.updated_at),
    )
