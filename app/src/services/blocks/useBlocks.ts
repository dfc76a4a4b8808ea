import { useQueryClient } from "@tanstack/react-query"
import { useApiMutation } from "#services/api/useApiMutation.ts"

const useBlockOptions = () => {
  const queryClient = useQueryClient()
  return {
    invalidates: ["listBlocks", "browseFreelancers"] as const,
    // A block can change any list. Each screen refetches what is stale when it is next focused.
    onSuccess: () => queryClient.invalidateQueries({ refetchType: "none" }),
  }
}

export const useBlockUser = () =>
  useApiMutation("blockUser", { ...useBlockOptions(), isErrorHandled: true })

export const useUnblockUser = () => useApiMutation("unblockUser", useBlockOptions())
