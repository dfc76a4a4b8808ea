import type { Conversation } from "@sekka/contract"
import { useState } from "react"
import { useDebouncedCallback, useThrottledCallback } from "use-debounce"
import { useSocket, useSocketEvent } from "#services/socket/useSocket.ts"

const SIGNAL_INTERVAL_MS = 2_500
const TYPING_TIMEOUT_MS = 2 * SIGNAL_INTERVAL_MS

/** Returns a function to call on every keystroke. */
export const useTypingSignal = (conversationId: string) => {
  const socket = useSocket()
  return useThrottledCallback(
    () => {
      if (socket.connected) socket.emit("conversation:typing", { conversation_id: conversationId })
    },
    SIGNAL_INTERVAL_MS,
    { trailing: false },
  )
}

export const useIsPeerTyping = ({ id, peer }: Conversation) => {
  const [isTyping, setIsTyping] = useState(false)
  const scheduleTimeout = useDebouncedCallback(() => setIsTyping(false), TYPING_TIMEOUT_MS)

  useSocketEvent("conversation:typing", ({ conversation_id, user_id }) => {
    if (conversation_id !== id || user_id !== peer.id) return
    setIsTyping(true)
    scheduleTimeout()
  })
  useSocketEvent("message:new", ({ conversation_id, sender_id }) => {
    if (conversation_id === id && sender_id === peer.id) setIsTyping(false)
  })
  return isTyping
}
