import type { Conversation } from "@sekka/contract"
import { useQuery } from "@tanstack/react-query"
import { useEffect } from "react"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useServices } from "#services/ServicesContext.ts"
import { getHistoryKey } from "./conversationCache.ts"
import { addToHistory, getHistoryOptions, isHistoryIncomplete } from "./messageHistory.ts"

const SYNC_INTERVAL_MS = 3_000
const OFFLINE_MESSAGE_COUNT = 100
const PREFETCHED_CONVERSATION_COUNT = 10

/** The messages of an open chat. It keeps fetching until none is missing. */
export const useMessageHistory = (conversation: Conversation) => {
  const services = useServices()
  const { queryClient } = services
  const { id } = conversation
  const query = useQuery(getHistoryOptions(services, conversation))
  const { refetch } = query
  const isIncomplete = isHistoryIncomplete(conversation, query.data)

  useEffect(() => {
    if (!isIncomplete) return
    const fetchMissingMessages = () => void refetch({ cancelRefetch: false })
    fetchMissingMessages()
    const timer = setInterval(fetchMissingMessages, SYNC_INTERVAL_MS)
    return () => clearInterval(timer)
  }, [isIncomplete, refetch])

  useEffect(() => {
    const trimHistory = () =>
      void queryClient.setQueryData(getHistoryKey(id), (cached) =>
        cached?.slice(-OFFLINE_MESSAGE_COUNT),
      )
    return trimHistory
  }, [id, queryClient])

  return query
}

export const useOlderMessages = (conversationId: string, firstSequence: number) => {
  const { queryClient } = useServices()
  const { mutate, isPending, isError } = useApiMutation("listMessages", {
    isErrorHandled: true,
    onSuccess: ({ items }) => addToHistory(queryClient, conversationId, items),
  })
  const hasOlder = firstSequence > 1
  const loadOlder = () => {
    if (hasOlder && !isPending)
      mutate({ params: { id: conversationId }, query: { before: firstSequence } })
  }
  return { hasOlder, hasFailed: isError, loadOlder }
}

/** Downloads what the latest conversations lack, so that they open at once and read offline. */
export const useHistoryPrefetch = (conversations: Conversation[]) => {
  const { queryClient, callApi } = useServices()
  useEffect(() => {
    for (const conversation of conversations.slice(0, PREFETCHED_CONVERSATION_COUNT)) {
      if (
        isHistoryIncomplete(conversation, queryClient.getQueryData(getHistoryKey(conversation.id)))
      )
        void queryClient.prefetchQuery(getHistoryOptions({ queryClient, callApi }, conversation))
    }
  }, [callApi, conversations, queryClient])
}
