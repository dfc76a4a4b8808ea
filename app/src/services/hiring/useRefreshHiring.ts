import { useQueryClient } from "@tanstack/react-query"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"

/** Returns a function that refetches every post and application on screen. */
export const useRefreshHiring = () => {
  const queryClient = useQueryClient()
  return () =>
    invalidateEndpoints(queryClient, [
      "listJobPosts",
      "getJobPost",
      "listApplications",
      "getOwnApplication",
      "getConversationApplication",
    ])
}
