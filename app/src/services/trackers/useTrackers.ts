import { listNextSteps, type Tracker } from "@sekka/contract"
import { useQuery, useQueryClient, type DataTag, type QueryKey } from "@tanstack/react-query"
import type { CallApi } from "#services/api/apiTypes.ts"
import { LONG_STALE_TIME_MS } from "#services/api/createQueryClient.ts"
import { getPersistenceOptions } from "#services/api/useApiQuery.ts"
import { useRefetchOnScreenFocus } from "#services/api/useRefetchOnScreenFocus.ts"
import { useServices } from "#services/ServicesContext.ts"
import { getQueuedChangesFilter } from "./queuedChanges.ts"

export const TRACKERS_KEY = ["listTrackers", "all"] as QueryKey as DataTag<QueryKey, Tracker[]>

/** What to refetch after the server has changed a tracker on behalf of another feature. */
export const TRACKER_ENDPOINTS = ["listTrackers", "getMilestones"] as const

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

/** One persisted query holds every tracker with its job and plan, so all of them open offline. */
const useTrackerSelection = <Selection>(
  select: (trackers: Tracker[]) => Selection,
  staleTime = LONG_STALE_TIME_MS,
) => {
  const { callApi, queryClient } = useServices()
  useRefetchOnScreenFocus(TRACKERS_KEY)
  return useQuery({
    queryKey: TRACKERS_KEY,
    queryFn: ({ signal }) => fetchAllTrackers(callApi, signal),
    // On reconnecting, a fetch that overtook the queued ticks would briefly undo them.
    enabled: () => queryClient.isMutating(getQueuedChangesFilter()) === 0,
    staleTime,
    select,
    ...getPersistenceOptions(true),
  })
}

export const useTrackers = () => useTrackerSelection((trackers) => trackers)

/** The query's data is null when there is no such tracker. */
export const useTracker = (trackerId: string) => {
  const findTracker = (trackers: Tracker[] = []) =>
    trackers.find(({ id }) => id === trackerId) ?? null
  // A link can lead to a tracker that another device created after the last fetch.
  const isCached = findTracker(useQueryClient().getQueryData(TRACKERS_KEY)) !== null
  return useTrackerSelection(findTracker, isCached ? LONG_STALE_TIME_MS : 0)
}

export const useTrackerOfJob = (jobId: string | null | undefined) =>
  useTrackerSelection((trackers) => trackers.find((tracker) => tracker.job_id === jobId)).data

/** The most urgent step across all of the person's jobs. */
export const useNextStep = () => useTrackerSelection((trackers) => listNextSteps(trackers)[0]).data
