import type { Tracker } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import type { ApiInput } from "#services/api/apiTypes.ts"
import { markEndpointsStale } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { getQueuedChangesFilter, type QueuedEndpointName } from "./queuedChanges.ts"
import {
  applyStepChanges,
  applyTrackerChanges,
  cacheTracker,
  changeCachedTracker,
  mapSteps,
} from "./trackerCache.ts"
import { TRACKERS_KEY } from "./useTrackers.ts"

/** Updates the cache optimistically, sends the request when online, and rolls back on an error. */
const useQueuedMutation = <Name extends QueuedEndpointName>(
  name: Name,
  getOptimisticTracker: (tracker: Tracker, input: ApiInput<Name>) => Tracker | null,
) => {
  const queryClient = useQueryClient()

  return useApiMutation<Name, Tracker | undefined>(name, {
    isQueuedOffline: true,
    invalidates: ["getMilestones"],
    onMutate: (input) => {
      const { params } = input as ApiInput<QueuedEndpointName>
      void queryClient.cancelQueries({ queryKey: TRACKERS_KEY })
      return changeCachedTracker(queryClient, params.id, (tracker) =>
        getOptimisticTracker(tracker, input),
      )
    },
    onSuccess: (output) => {
      if (name === "deleteTracker") return
      const tracker = output as Tracker
      // This mutation still counts as pending. Its response lacks the changes queued after it.
      const isLastChange = queryClient.isMutating(getQueuedChangesFilter(tracker.id)) === 1
      if (isLastChange) cacheTracker(queryClient, tracker)
    },
    onError: (error, _input, previous) => {
      if (previous && error.status !== 404) cacheTracker(queryClient, previous)
      markEndpointsStale(queryClient, ["listTrackers"])
    },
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
    invalidates: ["getMilestones"],
    onSuccess: (tracker) => cacheTracker(queryClient, tracker),
  })
}

export const useCreatePlan = () => {
  const queryClient = useQueryClient()
  return useApiMutation("createPlan", {
    onSuccess: (plan) =>
      void changeCachedTracker(queryClient, plan.tracker_id, (tracker) => ({ ...tracker, plan })),
  })
}

export const useImproveDraft = () => useApiMutation("improveDraft")
