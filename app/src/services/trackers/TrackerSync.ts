import { useIsMutating, useQueryClient } from "@tanstack/react-query"
import { useEffect } from "react"
import { invalidateEndpoints, refetchIfStale } from "#services/api/queryKeys.ts"
import { useSocketEvent } from "#services/socket/useSocket.ts"
import { getQueuedChangesFilter } from "./queuedChanges.ts"
import { TRACKER_ENDPOINTS, TRACKERS_KEY, useTrackers } from "./useTrackers.ts"

/** Loads the trackers at launch, so that My jobs opens offline, and keeps them current. */
const TrackerSync = () => {
  const queryClient = useQueryClient()
  const hasQueuedChanges = useIsMutating(getQueuedChangesFilter()) > 0
  useTrackers()

  // The query is disabled while changes are queued, so it may have skipped a refetch.
  useEffect(() => {
    if (!hasQueuedChanges) refetchIfStale(queryClient, TRACKERS_KEY)
  }, [hasQueuedChanges, queryClient])

  useSocketEvent("tracker:update", () => invalidateEndpoints(queryClient, TRACKER_ENDPOINTS))

  return null
}

export default TrackerSync
