import { toSavedSearchKey, type SavedSearch, type SavedSearchInput } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { uniqBy } from "es-toolkit"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useUpdateMe } from "#services/session/useUpdateMe.ts"
import { usePushPermission } from "./usePushPermission.ts"

export const useSavedSearches = () =>
  useApiQuery("listSavedSearches", {}, { isPersisted: true, select: (page) => page.items })

export const isSameSearch = (search: SavedSearch, { query, text }: SavedSearchInput) =>
  query ? toSavedSearchKey(query) === toSavedSearchKey(search.query) : text?.trim() === search.text

const useSavedSearchesUpdater = () => {
  const queryClient = useQueryClient()
  return (update: (searches: SavedSearch[]) => SavedSearch[]) =>
    queryClient.setQueryData(
      getQueryKey("listSavedSearches", {}),
      (page) => page && { ...page, items: update(page.items) },
    )
}

export const useCreateSavedSearch = ({ isErrorHandled = false } = {}) => {
  const updateSearches = useSavedSearchesUpdater()
  return useApiMutation("createSavedSearch", {
    isErrorHandled,
    invalidates: ["listSavedSearches"],
    onSuccess: (search) =>
      updateSearches((searches) => uniqBy([search, ...searches], ({ id }) => id)),
  })
}

export const useDeleteSavedSearch = () => {
  const updateSearches = useSavedSearchesUpdater()
  return useApiMutation("deleteSavedSearch", {
    invalidates: ["listSavedSearches"],
    onSuccess: (_output, { params }) =>
      updateSearches((searches) => searches.filter(({ id }) => id !== params.id)),
  })
}

/** Following is a request to be told, so it also turns the daily digest on. */
export const useFollowSearch = (options: { isErrorHandled?: boolean } = {}) => {
  const user = useCurrentUser()
  const creation = useCreateSavedSearch(options)
  const accountUpdate = useUpdateMe(options)
  const requestPushPermission = usePushPermission()

  const followSearch = async (body: SavedSearchInput) => {
    await creation.mutateAsync({ body })
    if (!user.digest_on) await accountUpdate.mutateAsync({ body: { digest_on: true } })
    requestPushPermission()
  }

  return {
    followSearch,
    isPending: creation.isPending || accountUpdate.isPending,
    error: creation.error ?? accountUpdate.error,
  }
}
