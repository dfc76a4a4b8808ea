import { MutationCache, QueryClient } from "@tanstack/react-query"
import { difference } from "es-toolkit"
import { isTransientError, type ApiError } from "./ApiError.ts"
import { invalidateEndpoints } from "./queryKeys.ts"

const STALE_TIME_MS = 30_000
/** For large responses, which would cost too much mobile data to refetch on every screen focus. */
export const LONG_STALE_TIME_MS = 5 * 60_000
const MAX_QUERY_RETRIES = 3

/** `onMutationError` receives the failures that no screen handles itself. */
export const createQueryClient = (onMutationError: (error: ApiError) => void) => {
  const mutationCache = new MutationCache({
    onError: (error, _input, _snapshot, mutation) => {
      const { meta, state } = mutation
      // A queued deletion whose response was lost is sent again, and then finds nothing.
      const isRepeatedRequest = meta?.isQueuedOffline && state.failureCount > 0
      if (meta?.isErrorHandled || (isRepeatedRequest && error.status === 404)) return
      onMutationError(error)
    },
  })

  const queryClient = new QueryClient({
    mutationCache,
    defaultOptions: {
      queries: {
        staleTime: STALE_TIME_MS,
        retry: (failureCount, error) => isTransientError(error) && failureCount < MAX_QUERY_RETRIES,
      },
      // Unless it is queued, a mutation made offline fails at once instead of waiting unseen.
      mutations: { networkMode: "always" },
    },
  })

  mutationCache.subscribe((event) => {
    if (event.type !== "updated" || event.mutation.state.status === "pending") return
    // A refetch now would undo the optimistic updates of pending mutations, so it is left to them.
    const deferredNames = mutationCache
      .findAll({ status: "pending" })
      .flatMap((mutation) => mutation.meta?.invalidates ?? [])
    invalidateEndpoints(
      queryClient,
      difference(event.mutation.meta?.invalidates ?? [], deferredNames),
    )
  })

  return queryClient
}
