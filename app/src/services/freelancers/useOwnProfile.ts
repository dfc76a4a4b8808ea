import type { OwnProfile } from "@sekka/contract"
import { useQueryClient, type QueryClient } from "@tanstack/react-query"
import { getQueryKey, markEndpointsStale } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"

/** These return jobs, whose "Fits your rate" mark depends on the profile. */
const RATE_DEPENDENT_ENDPOINTS = [
  "searchJobs",
  "getJob",
  "getCoachThread",
  "getDigest",
  "listTrackers",
] as const

export const useOwnProfile = () => useApiQuery("getOwnProfile", {}, { isPersisted: true })

/** Applies a confirmed change to the cached profile, and marks what derives from it stale. */
export const updateCachedProfile = async (
  queryClient: QueryClient,
  update: (profile: OwnProfile) => OwnProfile,
) => {
  const queryKey = getQueryKey("getOwnProfile", {})
  // A read that started before the change would bring the old profile back.
  await queryClient.cancelQueries({ queryKey })
  queryClient.setQueryData(queryKey, (profile) => profile && update(profile))
  markEndpointsStale(queryClient, ["browseFreelancers", "getFreelancer", "getJobFit"])
}

/** A mutation for an endpoint that answers with the whole profile. */
export const useProfileMutation = <
  Name extends "saveProfile" | "updatePortfolioItem" | "deletePortfolioItem",
>(
  name: Name,
  options?: { isErrorHandled: boolean },
) => {
  const queryClient = useQueryClient()
  return useApiMutation(name, {
    ...options,
    onSuccess: (profile) => {
      if (name === "saveProfile") markEndpointsStale(queryClient, RATE_DEPENDENT_ENDPOINTS)
      return updateCachedProfile(queryClient, () => profile)
    },
  })
}

export const usePhotoMutations = () => {
  const queryClient = useQueryClient()
  const cachePhoto = (photo: OwnProfile["photo"]) =>
    updateCachedProfile(queryClient, (profile) => ({ ...profile, photo }))
  return {
    upload: useApiMutation("uploadPhoto", { isErrorHandled: true, onSuccess: cachePhoto }),
    removal: useApiMutation("deletePhoto", { onSuccess: () => cachePhoto(null) }),
  }
}
