import type { MutationFilters } from "@tanstack/react-query"
import type { ApiInput } from "#services/api/apiTypes.ts"

const QUEUED_ENDPOINTS = [
  "updateTracker",
  "deleteTracker",
  "updatePlanStep",
  "deletePlanStep",
] as const

export type QueuedEndpointName = (typeof QUEUED_ENDPOINTS)[number]

/** Matches the offline queue's changes to one tracker or, without `trackerId`, to any. */
export const getQueuedChangesFilter = (trackerId?: string): MutationFilters => ({
  predicate: ({ options, state }) =>
    QUEUED_ENDPOINTS.some((name) => name === options.mutationKey?.[0]) &&
    (!trackerId || (state.variables as ApiInput<QueuedEndpointName>).params.id === trackerId),
})
