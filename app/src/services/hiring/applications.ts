import type { Application } from "@sekka/contract"
import { useQueryClient, type QueryClient } from "@tanstack/react-query"
import { mapPageItems } from "#services/api/cacheUpdates.ts"
import { getQueryKey, type ApiPages } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { TRACKER_ENDPOINTS } from "#services/trackers/useTrackers.ts"

/** The query's data is null when the person has not applied. */
export const useOwnApplication = (jobId: string) =>
  useApiQuery(
    "getOwnApplication",
    { params: { id: jobId } },
    { select: ({ application }) => application },
  )

export const useConversationApplication = (conversationId: string) =>
  useApiQuery("getConversationApplication", { params: { id: conversationId } }).data?.application ??
  null

const cacheOwnApplication = (queryClient: QueryClient, application: Application) => {
  const queryKey = getQueryKey("getOwnApplication", { params: { id: application.job_id } })
  queryClient.setQueryData(queryKey, { application })
}

/** The refetches also follow a failure: they reveal changed questions or a lost confirmation. */
export const useApply = () => {
  const queryClient = useQueryClient()
  return useApiMutation("createApplication", {
    isErrorHandled: true,
    invalidates: ["getOwnApplication", "getJob", ...TRACKER_ENDPOINTS],
    onSuccess: (application) => cacheOwnApplication(queryClient, application),
  })
}

export const useWithdrawApplication = () => {
  const queryClient = useQueryClient()
  return useApiMutation("updateApplication", {
    isErrorHandled: true,
    invalidates: ["getConversationApplication"],
    onSuccess: (application) => cacheOwnApplication(queryClient, application),
  })
}

/** The hirer's decision. The card leaves its former list without waiting for the refetch. */
export const useDecideApplication = () => {
  const queryClient = useQueryClient()
  return useApiMutation("updateApplication", {
    invalidates: ["listApplications", "getJobPost", "listJobPosts", "getConversationApplication"],
    onSuccess: ({ id, status }) =>
      queryClient.setQueriesData<ApiPages<"listApplications">>(
        { queryKey: ["listApplications"] },
        (cached) =>
          mapPageItems(cached, (items) =>
            items.filter((item) => item.id !== id || item.status === status),
          ),
      ),
  })
}
