import { useQueryClient } from "@tanstack/react-query"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useSearchOptions } from "#services/api/useSearchOptions.ts"
import { findListedConversation } from "./conversationCache.ts"

export const useConversations = (searchText: string) => {
  const query = { q: searchText || undefined }
  return useApiInfiniteQuery("listConversations", { query }, useSearchOptions(query))
}

/** Opens at once, and offline, from the list's copy. */
export const useConversation = (id: string) => {
  const queryClient = useQueryClient()
  return useApiQuery(
    "getConversation",
    { params: { id } },
    { isPersisted: true, staleTime: 0, initialData: () => findListedConversation(queryClient, id) },
  )
}

export const useUnreadConversationCount = () =>
  useApiQuery("countUnreadConversations", {}, { isPersisted: true }).data?.count ?? 0
