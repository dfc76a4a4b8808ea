import type { ThreadMessage } from "@sekka/contract"
import type { QueryClient } from "@tanstack/react-query"
import { Keyboard } from "react-native"
import { useDraftWriter } from "#hooks/useDraft.ts"
import { LONG_STALE_TIME_MS } from "#services/api/createQueryClient.ts"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useServices } from "#services/ServicesContext.ts"
import {
  ASSISTANT_ENDPOINTS,
  getComposerDraftKey,
  getThreadKey,
  type AssistantName,
  type AssistantReplies,
  type SendMessage,
  type UserMessage,
} from "./assistants.ts"
import { useActiveThread } from "./useThreads.ts"

type ThreadReply = ThreadMessage & { thread_id: string }

const toUserMessage = (text: string, reply: ThreadReply): UserMessage => ({
  id: `${reply.id}:request`,
  role: "user",
  text,
  at: reply.at,
})

/** Appends `reply`, after the `text` it answers, which spares a refetch of the whole thread. */
export const cacheReply = (
  queryClient: QueryClient,
  assistant: AssistantName,
  reply: ThreadReply,
  text?: string,
) =>
  queryClient.setQueryData<{ messages: ThreadMessage[] }>(
    getThreadKey(assistant, reply.thread_id),
    (thread) => {
      const messages = thread?.messages ?? []
      if (messages.some(({ id }) => id === reply.id)) return thread
      return { messages: [...messages, ...(text ? [toUserMessage(text, reply)] : []), reply] }
    },
  )

/** An assistant's active thread, and the sending of messages to it. */
export const useAssistantConversation = <Name extends AssistantName>(
  assistant: Name,
  onReply?: (reply: AssistantReplies[Name]) => void,
) => {
  type Reply = AssistantReplies[Name]
  const { store, queryClient } = useServices()
  const endpointNames: (typeof ASSISTANT_ENDPOINTS)[AssistantName] = ASSISTANT_ENDPOINTS[assistant]
  const draftKey = getComposerDraftKey(assistant)
  const { clearDraft } = useDraftWriter(draftKey)
  const { threadId, openThread } = useActiveThread(assistant)

  const messagesQuery = useApiQuery(
    endpointNames.getThread,
    { params: { id: threadId ?? "" } },
    {
      enabled: threadId !== null,
      isPersisted: true,
      staleTime: LONG_STALE_TIME_MS,
      select: ({ messages }) => messages as (Reply | UserMessage)[],
    },
  )
  const hasThread = threadId !== null && messagesQuery.error?.status !== 404

  const sending = useApiMutation(endpointNames.sendMessage, {
    isErrorHandled: true,
    invalidates: [endpointNames.listThreads],
    onSuccess: (reply, { body }) => {
      const isHistoryMissing = Boolean(body.thread_id) && messagesQuery.data === undefined
      cacheReply(queryClient, assistant, reply, body.text)
      if (isHistoryMissing) invalidateEndpoints(queryClient, [endpointNames.getThread])
      openThread(reply.thread_id)
      // Text typed while waiting for the reply is the next message, and stays.
      if (String(store.getState().drafts[draftKey]).trim() === body.text) clearDraft()
      onReply?.(reply as ThreadMessage as Reply)
    },
  })

  const sendMessage: SendMessage<Name> = (text, options) => {
    if (sending.isPending) return
    Keyboard.dismiss()
    sending.mutate({ body: { ...options, text, thread_id: hasThread ? threadId : undefined } })
  }

  return {
    assistant,
    /** Null until a thread has been started or opened. */
    messagesQuery: hasThread ? messagesQuery : null,
    sendMessage,
    pendingText: sending.isPending ? sending.variables.body.text : undefined,
    error: sending.error,
    dismissError: sending.reset,
  }
}

export type AssistantConversation<Name extends AssistantName> = ReturnType<
  typeof useAssistantConversation<Name>
>
