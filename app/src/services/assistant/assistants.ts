import type { CoachMessage, HireMessage, ThreadMessage } from "@sekka/contract"
import type { QueryKey } from "@tanstack/react-query"
import type { ApiInput } from "#services/api/apiTypes.ts"
import { getQueryKey } from "#services/api/queryKeys.ts"

export const ASSISTANT_ENDPOINTS = {
  coach: {
    listThreads: "listCoachThreads",
    getThread: "getCoachThread",
    sendMessage: "sendCoachMessage",
  },
  hire: {
    listThreads: "listHireThreads",
    getThread: "getHireThread",
    sendMessage: "sendHireMessage",
  },
} as const

export type AssistantName = keyof typeof ASSISTANT_ENDPOINTS

export interface AssistantReplies {
  coach: CoachMessage
  hire: HireMessage
}

export interface UserMessage extends ThreadMessage {
  role: "user"
}

/** The fields that a tapped chip adds to a message. */
interface MessageOptions {
  coach: Pick<ApiInput<"sendCoachMessage">["body"], "command">
  hire: Pick<ApiInput<"sendHireMessage">["body"], "removed_filter">
}

export type SendMessage<Name extends AssistantName> = (
  text: string,
  options?: MessageOptions[Name],
) => void

export const getComposerDraftKey = (assistant: AssistantName) => `${assistant}:text`

export const getThreadKey = (assistant: AssistantName, threadId: string): QueryKey =>
  getQueryKey(ASSISTANT_ENDPOINTS[assistant].getThread, { params: { id: threadId } })
