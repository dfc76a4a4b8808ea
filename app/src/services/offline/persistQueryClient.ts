import type { EndpointName } from "@sekka/contract"
import { hydrate, type QueryClient } from "@tanstack/react-query"
import { throttle } from "es-toolkit"
import type { ApiInput, CallApi } from "#services/api/apiTypes.ts"
import type { AppStore } from "#store/loadStore.ts"
import { offlineCacheChanged } from "#store/offlineCacheSlice.ts"
import { createOfflineSnapshot } from "./createOfflineSnapshot.ts"
import { OFFLINE_QUEUE_OPTIONS } from "./offlineQueue.ts"

const SAVE_INTERVAL_MS = 300

/**
 * Fills `queryClient` from the store's offline cache, sends the queued mutations, and keeps the
 * store up to date from then on. Returns the function that stops saving.
 */
export const persistQueryClient = (queryClient: QueryClient, store: AppStore, callApi: CallApi) => {
  // A query's `meta` is that of its latest observer, so a request to persist it is remembered here.
  const persistedHashes = new Set<string>()
  let hasUnsavedQuery = false

  const saveSnapshot = () => {
    hasUnsavedQuery = false
    const snapshot = createOfflineSnapshot(queryClient, ({ queryHash }) =>
      persistedHashes.has(queryHash),
    )
    store.dispatch(offlineCacheChanged(snapshot))
  }
  const saveThrottled = throttle(saveSnapshot, SAVE_INTERVAL_MS)

  const { offlineCache } = store.getState()
  for (const { queryHash } of offlineCache.queries) persistedHashes.add(queryHash)
  hydrate(queryClient, offlineCache, {
    defaultOptions: {
      queries: { gcTime: Infinity },
      mutations: {
        ...OFFLINE_QUEUE_OPTIONS,
        mutationFn: (input, { mutationKey }) =>
          callApi(mutationKey?.[0] as EndpointName, input as ApiInput<EndpointName>),
      },
    },
  })

  const unsubscribeFromQueries = queryClient.getQueryCache().subscribe((event) => {
    const { meta, queryHash } = event.query
    if (meta?.isPersisted && !persistedHashes.has(queryHash)) {
      persistedHashes.add(queryHash)
      hasUnsavedQuery = true
    }
    if (!persistedHashes.has(queryHash)) return
    // Other events can fire during rendering, when the store must not change.
    const hasNewData = event.type === "updated" && event.action.type === "success"
    const isNewlyObserved = event.type === "observerAdded" && hasUnsavedQuery
    if (hasNewData || isNewlyObserved || event.type === "removed") saveThrottled()
  })
  const unsubscribeFromMutations = queryClient.getMutationCache().subscribe((event) => {
    if (event.type === "updated" && event.mutation.meta?.isQueuedOffline) saveSnapshot()
  })
  void queryClient.resumePausedMutations()

  return () => {
    unsubscribeFromQueries()
    unsubscribeFromMutations()
    saveThrottled.cancel()
  }
}
