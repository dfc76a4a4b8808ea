import {
  getSyncedSequence,
  hasAgreedDeal,
  mergeMessages,
  type ChatMessage,
  type Conversation,
} from "@sekka/contract"
import { queryOptions, type QueryClient } from "@tanstack/react-query"
import type { CallApi } from "#services/api/apiTypes.ts"
import { getPersistenceOptions } from "#services/api/useApiQuery.ts"
import { getHistoryKey } from "./conversationCache.ts"
import { getLastSequence } from "./conversationUpdates.ts"

interface HistoryServices {
  queryClient: QueryClient
  callApi: CallApi
}

export const addToHistory = (
  queryClient: QueryClient,
  conversationId: string,
  messages: ChatMessage[],
) =>
  queryClient.setQueryData(getHistoryKey(conversationId), (cached = []) =>
    mergeMessages(cached, messages),
  )

export const isHistoryIncomplete = (
  conversation: Conversation,
  messages: ChatMessage[] | undefined,
) =>
  !messages ||
  getSyncedSequence(messages, hasAgreedDeal(conversation.deal_state)) <
    getLastSequence(conversation)

/** Each page is saved as it arrives, so an interrupted sync resumes where it stopped. */
const fetchMissingMessages = async (
  { queryClient, callApi }: HistoryServices,
  conversation: Conversation,
) => {
  const { id } = conversation
  const readHistory = () => queryClient.getQueryData(getHistoryKey(id)) ?? []
  const cached = readHistory()
  const after =
    cached.length > 0
      ? getSyncedSequence(cached, hasAgreedDeal(conversation.deal_state))
      : undefined

  let cursor: string | undefined
  do {
    const page = await callApi("listMessages", { params: { id }, query: { after, cursor } })
    addToHistory(queryClient, id, page.items)
    cursor = page.next_cursor ?? undefined
    // Without `after` the cursor leads to older messages, which load on scroll.
  } while (cursor && after !== undefined)
  return readHistory()
}

/** The query never runs by itself: it is fetched only when `isHistoryIncomplete`. */
export const getHistoryOptions = (services: HistoryServices, conversation: Conversation) =>
  queryOptions({
    queryKey: getHistoryKey(conversation.id),
    queryFn: () => fetchMissingMessages(services, conversation),
    enabled: false,
    staleTime: 0,
    ...getPersistenceOptions(true),
  })
