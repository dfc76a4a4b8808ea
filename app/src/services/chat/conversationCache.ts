import { mergeMessages, type ChatMessage, type Conversation } from "@sekka/contract"
import type { DataTag, QueryClient, QueryKey } from "@tanstack/react-query"
import { orderBy } from "es-toolkit"
import { patchQueryData } from "#services/api/cacheUpdates.ts"
import { getQueryKey, type ApiPages } from "#services/api/queryKeys.ts"
import { applyMessage } from "./conversationUpdates.ts"

type ConversationPages = ApiPages<"listConversations">
type ConversationUpdate = (conversation: Conversation) => Conversation

const LIST_FILTER = { queryKey: ["listConversations"] }

export const getConversationKey = (id: string) => getQueryKey("getConversation", { params: { id } })

export const getHistoryKey = (conversationId: string) =>
  ["messageHistory", conversationId] as QueryKey as DataTag<QueryKey, ChatMessage[]>

export const findListedConversation = (queryClient: QueryClient, id: string) =>
  queryClient
    .getQueriesData<ConversationPages>(LIST_FILTER)
    .flatMap(([, data]) => data?.pages.flatMap((page) => page.items) ?? [])
    .find((conversation) => conversation.id === id)

/** Keeps the list in order of activity, and each page at its length. */
const updatePages = (data: ConversationPages, id: string, update: ConversationUpdate) => {
  const updated = data.pages
    .flatMap((page) => page.items)
    .map((conversation) => (conversation.id === id ? update(conversation) : conversation))
  const remaining = orderBy(updated, ["updated_at"], ["desc"])
  const pages = data.pages.map((page) => ({
    ...page,
    items: remaining.splice(0, page.items.length),
  }))
  return { ...data, pages }
}

/** Changes every cached copy of a conversation, which spares a slow connection the refetch. */
export const updateConversation = (
  queryClient: QueryClient,
  id: string,
  update: ConversationUpdate,
) => {
  patchQueryData(queryClient, getConversationKey(id), update)
  for (const [queryKey] of queryClient.getQueriesData(LIST_FILTER))
    patchQueryData<ConversationPages>(queryClient, queryKey, (data) =>
      updatePages(data, id, update),
    )
}

export const receiveMessage = (queryClient: QueryClient, message: ChatMessage) => {
  const id = message.conversation_id
  queryClient.setQueryData(
    getHistoryKey(id),
    (cached) => cached && mergeMessages(cached, [message]),
  )
  updateConversation(queryClient, id, (conversation) => applyMessage(conversation, message))
  if (!findListedConversation(queryClient, id)) void queryClient.invalidateQueries(LIST_FILTER)
}
