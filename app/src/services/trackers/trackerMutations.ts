import type { Tracker } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import type { ApiInput } from "#services/api/apiTypes.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import {
  applyStepChanges,
  applyTrackerChanges,
  cacheTracker,
  changeCachedTracker,
  mapSteps,
} from "./trackerCache.ts"

const AFFECTED_ENDPOINTS = ["listTrackers", "getMilestones"] as const

type QueuedEndpointName = "updateTracker" | "deleteTracker" | "updatePlanStep" | "deletePlanStep"

/** Shows `predict`'s result at once, sends the call when online, and rolls back on a refusal. */
const useQueuedMutation = <Name extends QueuedEndpointName>(
  name: Name,
  predict: (tracker: Tracker, input: ApiInput<Name>) => Tracker | null,
) => {
  const queryClient = useQueryClient()
  return useApiMutation<Name, Tracker | undefined>(name, {
    isQueuedOffline: true,
    invalidates: AFFECTED_ENDPOINTS,
    onMutate: (input) => {
      const { params } = input as ApiInput<QueuedEndpointName>
      return changeCachedTracker(queryClient, params.id, (tracker) => predict(tracker, input))
    },
    onError: (_error, _input, previous) => previous && cacheTracker(queryClient, previous),
  })
}

export const useUpdateTracker = () =>
  useQueuedMutation("updateTracker", (tracker, { body }) => applyTrackerChanges(tracker, body))

export const useDeleteTracker = () => useQueuedMutation("deleteTracker", () => null)

export const useUpdateStep = () =>
  useQueuedMutation("updatePlanStep", (tracker, { params, body }) =>
    applyStepChanges(tracker, params.step_id, body),
  )

export const useDeleteStep = () =>
  useQueuedMutation("deletePlanStep", (tracker, { params }) =>
    mapSteps(tracker, (step) => (step.id === params.step_id ? null : step)),
  )

export const useAddStep = () => {
  const queryClient = useQueryClient()
  return useApiMutation("addPlanStep", {
    onSuccess: (tracker) => cacheTracker(queryClient, tracker),
  })
}

export const useCreateTracker = () => {
  const queryClient = useQueryClient()
  return useApiMutation("createTracker", {
    invalidates: AFFECTED_ENDPOINTS,
    onSuccess: (tracker) => cacheTracker(queryClient, tracker),
  })
}

export const useCreatePlan = () => {
  const queryClient = useQueryClient()
  return useApiMutation("createPlan", {
    invalidates: ["listTrackers"],
    onSuccess: (plan) =>
      void changeCachedTracker(queryClient, plan.tracker_id, (tracker) => ({ ...tracker, plan })),
  })
}

export const useImproveDraft = () => useApiMutation("improveDraft")
