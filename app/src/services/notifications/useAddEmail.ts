import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"

export const useAddEmail = () => {
  const queryClient = useQueryClient()
  return useApiMutation("addIdentity", {
    isErrorHandled: true,
    onSuccess: (user) => queryClient.setQueryData(getQueryKey("getMe", {}), user),
  })
}
