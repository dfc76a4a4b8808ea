import { listNextSteps, type Tracker } from "@sekka/contract"
import { useQuery, type DataTag, type QueryClient, type QueryKey } from "@tanstack/react-query"
import type { CallApi } from "#services/api/apiTypes.ts"
import { getPersistenceOptions } from "#services/api/useApiQuery.ts"
import { useRefetchOnScreenFocus } from "#services/api/useRefetchOnScreenFocus.ts"
import { useServices } from "#services/ServicesContext.ts"

export const TRACKERS_KEY = ["listTrackers", "all"] as QueryKey as DataTag<QueryKey, Tracker[]>

const fetchAllTrackers = async (
  callApi: CallApi,
  signal: AbortSignal,
  cursor?: string,
): Promise<Tracker[]> => {
  const { items, next_cursor: nextCursor } = await callApi(
    "listTrackers",
    { query: { cursor } },
    signal,
  )
  return nextCursor ? [...items, ...(await fetchAllTrackers(callApi, signal, nextCursor))] : items
}

const hasUnsentChanges = (queryClient: QueryClient) =>
  queryClient.isMutating({
    predicate: ({ meta }) =>
      Boolean(meta?.isQueuedOffline && meta.invalidates?.includes("listTrackers")),
  }) > 0

/** One persisted query holds every tracker with its job and plan, so all of them open offline. */
const useTrackerSelection = <Selection>(select: (trackers: Tracker[]) => Selection) => {
  const { callApi, queryClient } = useServices()
  useRefetchOnScreenFocus(TRACKERS_KEY)
  return useQuery({
    queryKey: TRACKERS_KEY,
    queryFn: ({ signal }) => fetchAllTrackers(callApi, signal),
    // On reconnecting, a fetch that overtook the queued ticks would briefly undo them.
    enabled: () => !hasUnsentChanges(queryClient),
    select,
    ...getPersistenceOptions(true),
  })
}

export const useTrackers = () => useTrackerSelection((trackers) => trackers)

/** The query's data is null when there is no such tracker. */
export const useTracker = (trackerId: string) =>
  useTrackerSelection((trackers) => trackers.find(({ id }) => id === trackerId) ?? null)

export const useTrackerOfJob = (jobId: string | null | undefined) =>
  useTrackerSelection((trackers) => trackers.find((tracker) => tracker.job_id === jobId)).data

/** The most urgent step across all of the person's jobs. */
export const useNextStep = () => useTrackerSelection((trackers) => listNextSteps(trackers)[0]).data
