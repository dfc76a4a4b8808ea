import type { EndpointName } from "@sekka/contract"
import { useMutation, type UseMutationOptions } from "@tanstack/react-query"
import { OFFLINE_QUEUE_OPTIONS } from "#services/offline/offlineQueue.ts"
import { useServices } from "#services/ServicesContext.ts"
import type { ApiError } from "./ApiError.ts"
import type { ApiInput, ApiOutput } from "./apiTypes.ts"

export interface ApiMutationOptions<Name extends EndpointName, Snapshot = unknown> extends Omit<
  UseMutationOptions<ApiOutput<Name>, ApiError, ApiInput<Name>, Snapshot>,
  "mutationKey" | "mutationFn" | "meta"
> {
  /** The endpoints to refetch once the call has succeeded or failed. */
  invalidates?: readonly EndpointName[]
  /** The screen shows the failure itself, so no toast appears. */
  isErrorHandled?: boolean
  /**
   * Waits for a connection, across restarts, instead of failing. Queued calls are sent in order
   * and may be sent twice, so the endpoint must be idempotent.
   */
  isQueuedOffline?: boolean
}

/** `useMutation` for an endpoint of the contract. Its variables are `{params, query, body}`. */
export const useApiMutation = <Name extends EndpointName, Snapshot = unknown>(
  name: Name,
  {
    invalidates,
    isErrorHandled,
    isQueuedOffline,
    ...options
  }: ApiMutationOptions<Name, Snapshot> = {},
) => {
  const { callApi } = useServices()
  return useMutation({
    mutationKey: [name],
    mutationFn: (input: ApiInput<Name>) => callApi(name, input),
    meta: { invalidates, isErrorHandled, isQueuedOffline },
    ...(isQueuedOffline && OFFLINE_QUEUE_OPTIONS),
    ...options,
  })
}
