import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey, markEndpointsStale } from "#services/api/queryKeys.ts"
import { useApiMutation, type ApiMutationOptions } from "#services/api/useApiMutation.ts"

const NAME_AND_CITY_ENDPOINTS = [
  "getOwnProfile",
  "getFreelancer",
  "browseFreelancers",
  "searchJobs",
] as const

/** Changes the account. `useCurrentUser` shows the result as soon as the server confirms it. */
export const useUpdateMe = (options?: Omit<ApiMutationOptions<"updateMe">, "onSuccess">) => {
  const queryClient = useQueryClient()
  const queryKey = getQueryKey("getMe", {})
  return useApiMutation("updateMe", {
    ...options,
    onSuccess: async (user, { body }) => {
      if (body.name ?? body.city) markEndpointsStale(queryClient, NAME_AND_CITY_ENDPOINTS)
      // A read that started before this write would bring the old account back.
      await queryClient.cancelQueries({ queryKey })
      queryClient.setQueryData(queryKey, user)
    },
  })
}
