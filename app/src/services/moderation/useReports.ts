import type { ReportState } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey, invalidateEndpoints } from "#services/api/queryKeys.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useSocketEvent } from "#services/socket/useSocket.ts"

// Reports hold other people's private text, so none of these queries is kept on the device.

const QUEUE_ENDPOINTS = ["listReports", "countOpenReports"] as const

/** The server counts the time left, in minutes. */
const POLLING_OPTIONS = { refetchInterval: 60_000 }

const useRefetchOnNewReport = () => {
  const queryClient = useQueryClient()
  useSocketEvent("notification:new", () => invalidateEndpoints(queryClient, QUEUE_ENDPOINTS))
}

export const useReportQueue = (state: ReportState) => {
  useRefetchOnNewReport()
  return useApiInfiniteQuery("listReports", { query: { state } }, POLLING_OPTIONS)
}

export const useOpenReportCounts = () => {
  useRefetchOnNewReport()
  return useApiQuery("countOpenReports", {}, POLLING_OPTIONS)
}

export const useReport = (id: string) => useApiQuery("getReport", { params: { id } })

export const useDecideReport = () => {
  const queryClient = useQueryClient()
  return useApiMutation("decideReport", {
    invalidates: [...QUEUE_ENDPOINTS, "getReport"],
    isErrorHandled: true,
    onSuccess: (report, { params }) =>
      queryClient.setQueryData(getQueryKey("getReport", { params }), report),
  })
}
