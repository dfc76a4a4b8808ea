import type { CoachCommand, CoachMessage, CoachThread } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useDraftWriter } from "#hooks/useDraft.ts"
import type { ApiOutput } from "#services/api/apiTypes.ts"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { useServices } from "#services/ServicesContext.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useActiveCoachThread } from "./useCoachThreads.ts"

export const COACH_DRAFT_KEY = "coach:text"

type CoachReply = ApiOutput<"sendCoachMessage">

const toUserMessage = (text: string, reply: CoachReply): CoachMessage => ({
  id: `${reply.id}:question`,
  role: "user",
  text,
  at: reply.at,
  lang: null,
  jobs: [],
  query: null,
  chips: [],
  suggestions: [],
  about_me: null,
})

/** Appending the exchange spares a phone on mobile data from fetching the whole thread again. */
const appendExchange = (
  thread: CoachThread | undefined,
  userId: string,
  reply: CoachReply,
  text?: string,
): CoachThread => ({
  id: reply.thread_id,
  user_id: userId,
  kind: "search",
  title: text ?? reply.text,
  interview_feedback: null,
  ...thread,
  updated_at: reply.at,
  messages: [...(thread?.messages ?? []), ...(text ? [toUserMessage(text, reply)] : []), reply],
})

export const useCoachConversation = () => {
  const queryClient = useQueryClient()
  const { store } = useServices()
  const user = useCurrentUser()
  const { clearDraft } = useDraftWriter(COACH_DRAFT_KEY)
  const { threadId, openThread } = useActiveCoachThread()
  const thread = useApiQuery(
    "getCoachThread",
    { params: { id: threadId ?? "" } },
    { enabled: threadId !== null, isPersisted: true },
  )

  const showReply = (reply: CoachReply, text?: string) => {
    const queryKey = getQueryKey("getCoachThread", { params: { id: reply.thread_id } })
    queryClient.setQueryData(queryKey, (cached) =>
      cached?.messages.some(({ id }) => id === reply.id)
        ? cached
        : appendExchange(cached, user.id, reply, text),
    )
    openThread(reply.thread_id)
  }

  const sending = useApiMutation("sendCoachMessage", {
    isErrorHandled: true,
    invalidates: ["listCoachThreads"],
    onSuccess: (reply, { body }) => {
      showReply(reply, body.text)
      // Text typed while waiting for the reply is the next message, and stays.
      if (String(store.getState().drafts[COACH_DRAFT_KEY]).trim() === body.text) clearDraft()
    },
  })
  const checkin = useApiMutation("startCheckin", {
    invalidates: ["listCoachThreads"],
    onSuccess: (reply) => showReply(reply),
  })

  const sendMessage = (text: string, command?: CoachCommand) => {
    const isThreadGone = thread.error?.status === 404
    if (!sending.isPending)
      sending.mutate({ body: { text, command, thread_id: isThreadGone ? null : threadId } })
  }

  return {
    thread,
    sendMessage,
    pendingText: sending.isPending ? sending.variables.body.text : undefined,
    error: sending.error,
    dismissError: sending.reset,
    startCheckin: checkin.mutate,
    isStartingCheckin: checkin.isPending,
  }
}
