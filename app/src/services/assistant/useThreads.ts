import { useQueryClient } from "@tanstack/react-query"
import { useDraft } from "#hooks/useDraft.ts"
import { mapPageItems } from "#services/api/cacheUpdates.ts"
import { getInfiniteQueryKey } from "#services/api/queryKeys.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { ASSISTANT_ENDPOINTS, getThreadKey, type AssistantName } from "./assistants.ts"

export const useThreads = (assistant: AssistantName) =>
  useApiInfiniteQuery(
    ASSISTANT_ENDPOINTS[assistant].listThreads,
    { query: {} },
    { isPersisted: true },
  )

/** The thread that an assistant's tab shows. It is persisted, so the tab resumes after a restart. */
export const useActiveThread = (assistant: AssistantName) => {
  const [threadId, openThread, closeThread] = useDraft<string | null>(`${assistant}:thread`, null)
  return { threadId, openThread, closeThread }
}

/** Deletes a thread from the server and from the device's offline cache. */
export const useDeleteThread = (assistant: AssistantName) => {
  const queryClient = useQueryClient()
  const { threadId: activeThreadId, closeThread } = useActiveThread(assistant)
  const { listThreads } = ASSISTANT_ENDPOINTS[assistant]

  return useApiMutation("deleteCoachThread", {
    invalidates: [listThreads],
    onSuccess: (_output, { params }) => {
      if (params.id === activeThreadId) closeThread()
      queryClient.removeQueries({ queryKey: getThreadKey(assistant, params.id) })
      queryClient.setQueryData(getInfiniteQueryKey(listThreads, { query: {} }), (cached) =>
        mapPageItems(cached, (threads) => threads.filter(({ id }) => id !== params.id)),
      )
    },
  })
}
