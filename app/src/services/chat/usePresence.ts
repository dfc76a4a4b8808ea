import { useIsFocused } from "@react-navigation/native"
import { CONVERSATION_HEARTBEAT_SECONDS } from "@sekka/contract"
import { focusManager, useQueryClient } from "@tanstack/react-query"
import { useEffect, useState, useSyncExternalStore } from "react"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"
import { emitRequest } from "#services/socket/emitRequest.ts"
import { useSocket, useSocketEvent } from "#services/socket/useSocket.ts"
import { getConversationKey } from "./conversationCache.ts"
import { matchesSnapshot } from "./conversationUpdates.ts"

const subscribeToForeground = (onChange: () => void) => focusManager.subscribe(onChange)

/** True while this screen is on top, the app is in the foreground and the socket is connected. */
const useIsViewing = () => {
  const socket = useSocket()
  const [isConnected, setIsConnected] = useState(socket.connected)
  useSocketEvent("connect", () => setIsConnected(true))
  useSocketEvent("disconnect", () => setIsConnected(false))
  const isForeground = useSyncExternalStore(subscribeToForeground, () => focusManager.isFocused())
  return useIsFocused() && isForeground && isConnected
}

/**
 * Tells the server that the person is looking, so that it sends no notification. Each heartbeat's
 * answer also reveals a lost event that no later one would have exposed as a gap.
 */
export const usePresence = (conversationId: string) => {
  const socket = useSocket()
  const queryClient = useQueryClient()
  const isViewing = useIsViewing()

  useEffect(() => {
    if (!isViewing) return
    const reference = { conversation_id: conversationId }
    const queryKey = getConversationKey(conversationId)

    const sendHeartbeat = async () => {
      const snapshot = await emitRequest(socket, "conversation:join", reference).catch(() => null)
      const conversation = queryClient.getQueryData(queryKey)
      if (!snapshot?.ok || !conversation || matchesSnapshot(conversation, snapshot)) return
      invalidateEndpoints(queryClient, ["getConversation", "listConversations"])
    }

    void sendHeartbeat()
    const timer = setInterval(() => void sendHeartbeat(), CONVERSATION_HEARTBEAT_SECONDS * 1000)
    return () => {
      clearInterval(timer)
      if (socket.connected) socket.emit("conversation:leave", reference)
    }
  }, [conversationId, isViewing, queryClient, socket])
}

/** Marks the messages up to `sequence` as read while the person is looking. */
export const useReadMark = (conversationId: string, sequence: number | undefined) => {
  const socket = useSocket()
  const isViewing = useIsViewing()
  useEffect(() => {
    if (isViewing && sequence)
      socket.emit("conversation:read", { conversation_id: conversationId, sequence })
  }, [conversationId, isViewing, sequence, socket])
}
