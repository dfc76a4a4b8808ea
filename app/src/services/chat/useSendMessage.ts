import { onlineManager, useMutation, useMutationState, useQueryClient } from "@tanstack/react-query"
import { useTranslation } from "react-i18next"
import { ApiError, isTransientError } from "#services/api/ApiError.ts"
import { emitRequest } from "#services/socket/emitRequest.ts"
import { useSocket } from "#services/socket/useSocket.ts"
import { receiveMessage } from "./conversationCache.ts"
import type { SendAttempt } from "./messageDraft.ts"

const getSendKey = (conversationId: string) => ["sendMessage", conversationId]

/** `onStored` runs even if the chat was closed in the meantime. */
export const useSendMessage = (conversationId: string, onStored: (clientId: string) => void) => {
  const { t } = useTranslation("chat")
  const socket = useSocket()
  const queryClient = useQueryClient()

  const emitMessage = async ({ body, clientId }: SendAttempt) => {
    const unreachableError = new ApiError(null, { code: "unreachable", message: t("send_failed") })
    if (!onlineManager.isOnline()) throw unreachableError
    const acknowledgement = await emitRequest(socket, "message:send", {
      conversation_id: conversationId,
      body,
      client_id: clientId,
    }).catch(() => Promise.reject(unreachableError))
    if (!acknowledgement.ok) throw new ApiError(acknowledgement.status, acknowledgement.error)
    return acknowledgement.message
  }

  return useMutation({
    mutationKey: getSendKey(conversationId),
    mutationFn: emitMessage,
    meta: { isErrorHandled: true },
    retry: (failureCount, error) =>
      failureCount === 0 && isTransientError(error) && onlineManager.isOnline(),
    onSuccess: (message, { clientId }) => {
      receiveMessage(queryClient, message)
      onStored(clientId)
    },
  })
}

/** The message that is on its way to the server, if any. */
export const usePendingAttempt = (conversationId: string) =>
  useMutationState({
    filters: { mutationKey: getSendKey(conversationId), status: "pending" },
    select: ({ state }) => state.variables as SendAttempt,
  }).at(-1)
