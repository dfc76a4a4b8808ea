import {
  getStageAfterTick,
  type PlanStep,
  type StepChanges,
  type Tracker,
  type TrackerChanges,
} from "@sekka/contract"
import type { QueryClient } from "@tanstack/react-query"
import { patchQueryData } from "#services/api/cacheUpdates.ts"
import { TRACKERS_KEY } from "./useTrackers.ts"

/** Adds a tracker to the cached list, or replaces it there. */
export const cacheTracker = (queryClient: QueryClient, tracker: Tracker) =>
  patchQueryData<Tracker[]>(queryClient, TRACKERS_KEY, (trackers) =>
    trackers.some(({ id }) => id === tracker.id)
      ? trackers.map((cached) => (cached.id === tracker.id ? tracker : cached))
      : [tracker, ...trackers],
  )

/** Changes a cached tracker, or removes it if `change` returns null. Returns it as it was. */
export const changeCachedTracker = (
  queryClient: QueryClient,
  trackerId: string,
  change: (tracker: Tracker) => Tracker | null,
) => {
  const previous = queryClient.getQueryData(TRACKERS_KEY)?.find(({ id }) => id === trackerId)
  patchQueryData<Tracker[]>(queryClient, TRACKERS_KEY, (trackers) =>
    trackers.flatMap((tracker) => (tracker.id === trackerId ? (change(tracker) ?? []) : tracker)),
  )
  return previous
}

export const mapSteps = (
  tracker: Tracker,
  change: (step: PlanStep) => PlanStep | null,
): Tracker => ({
  ...tracker,
  plan: tracker.plan && {
    ...tracker.plan,
    steps: tracker.plan.steps.flatMap((step) => change(step) ?? []),
  },
})

// These two compute the optimistic result of a request.

export const applyTrackerChanges = (tracker: Tracker, changes: TrackerChanges) =>
  mapSteps({ ...tracker, ...changes }, (step) =>
    changes.stage && step.kind === "apply" ? { ...step, done: changes.stage !== "saved" } : step,
  )

export const applyStepChanges = (
  tracker: Tracker,
  stepId: string,
  changes: StepChanges,
): Tracker => {
  const changed = mapSteps(tracker, (step) => (step.id === stepId ? { ...step, ...changes } : step))
  const step = changed.plan?.steps.find(({ id }) => id === stepId)
  return step ? { ...changed, stage: getStageAfterTick(tracker.stage, step) } : changed
}
