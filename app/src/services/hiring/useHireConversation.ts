import type { HireFilter, HireMessage, HireReply, HireThread } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useDraft, useDraftWriter } from "#hooks/useDraft.ts"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useServices } from "#services/ServicesContext.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"

export const HIRE_DRAFT_KEY = "hire:text"

export type SendHireMessage = (text: string, removedFilter?: HireFilter) => void

export const useHireThreads = () =>
  useApiInfiniteQuery("listHireThreads", { query: {} }, { isPersisted: true })

/** The thread that the Assistant tab shows. It is kept across restarts. */
export const useActiveHireThread = () => {
  const [threadId, openThread, closeThread] = useDraft<string | null>("hire:thread", null)
  return { threadId, openThread, closeThread }
}

const toExchange = (text: string, reply: HireReply): HireMessage[] => [
  {
    id: `${reply.id}:need`,
    role: "user",
    text,
    at: reply.at,
    groups: [],
    filters: [],
    suggestions: [],
  },
  reply,
]

export const useHireConversation = () => {
  const queryClient = useQueryClient()
  const { store } = useServices()
  const user = useCurrentUser()
  const { clearDraft } = useDraftWriter(HIRE_DRAFT_KEY)
  const { threadId, openThread } = useActiveHireThread()
  const thread = useApiQuery(
    "getHireThread",
    { params: { id: threadId ?? "" } },
    { enabled: threadId !== null, isPersisted: true },
  )
  const hasThread = threadId !== null && thread.error?.status !== 404

  const appendExchange = (text: string, reply: HireReply) =>
    queryClient.setQueryData(
      getQueryKey("getHireThread", { params: { id: reply.thread_id } }),
      (cached): HireThread => {
        if (cached?.messages.some(({ id }) => id === reply.id)) return cached
        return {
          id: reply.thread_id,
          user_id: user.id,
          kind: "hire",
          title: cached?.title ?? text,
          updated_at: reply.at,
          messages: [...(cached?.messages ?? []), ...toExchange(text, reply)],
        }
      },
    )

  const sending = useApiMutation("sendHireMessage", {
    isErrorHandled: true,
    invalidates: ["listHireThreads"],
    onSuccess: (reply, { body }) => {
      appendExchange(body.text, reply)
      openThread(reply.thread_id)
      if (String(store.getState().drafts[HIRE_DRAFT_KEY]).trim() === body.text) clearDraft()
    },
  })

  const sendMessage: SendHireMessage = (text, removedFilter) => {
    if (sending.isPending) return
    sending.mutate({
      body: { text, removed_filter: removedFilter, thread_id: hasThread ? threadId : undefined },
    })
  }

  return {
    thread: hasThread ? thread : null,
    sendMessage,
    pendingText: sending.isPending ? sending.variables.body.text : undefined,
    error: sending.error,
    dismissError: sending.reset,
  }
}
