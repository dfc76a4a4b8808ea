import { useQueryClient } from "@tanstack/react-query"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { TRACKER_ENDPOINTS } from "#services/trackers/useTrackers.ts"
import { cacheReply, useAssistantConversation } from "./useAssistantConversation.ts"
import { useActiveThread } from "./useThreads.ts"

export const useCoachConversation = () => {
  const queryClient = useQueryClient()
  return useAssistantConversation("coach", (reply) => {
    // Any reply other than search results may have saved a job, made a plan or moved a stage.
    if (reply.query === null) invalidateEndpoints(queryClient, TRACKER_ENDPOINTS)
  })
}

export const useStartCheckin = () => {
  const queryClient = useQueryClient()
  const { openThread } = useActiveThread("coach")
  return useApiMutation("startCheckin", {
    invalidates: ["listCoachThreads"],
    onSuccess: (reply) => {
      cacheReply(queryClient, "coach", reply)
      openThread(reply.thread_id)
    },
  })
}
