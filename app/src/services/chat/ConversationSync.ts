import { useQueryClient } from "@tanstack/react-query"
import { useDebouncedCallback } from "use-debounce"
import { invalidateEndpoints } from "#services/api/queryKeys.ts"
import { useCurrentUser } from "#services/session/useCurrentUser.ts"
import { useSocketEvent } from "#services/socket/useSocket.ts"
import { getConversationKey, receiveMessage, updateConversation } from "./conversationCache.ts"
import { applyReadMark } from "./conversationUpdates.ts"

const UNREAD_COUNT_DEBOUNCE_MS = 300

/** Keeps the cached conversations current from socket events, whichever screen is open. */
const ConversationSync = () => {
  const queryClient = useQueryClient()
  const user = useCurrentUser()
  const refreshUnreadCount = useDebouncedCallback(
    () => invalidateEndpoints(queryClient, ["countUnreadConversations"]),
    UNREAD_COUNT_DEBOUNCE_MS,
  )

  useSocketEvent("connect", () => {
    invalidateEndpoints(queryClient, ["listConversations", "getConversation"])
    refreshUnreadCount()
  })

  useSocketEvent("message:new", (message) => {
    receiveMessage(queryClient, message)
    refreshUnreadCount()
  })

  useSocketEvent("conversation:read", ({ conversation_id: id, user_id: readerId, sequence }) => {
    updateConversation(queryClient, id, (conversation) =>
      applyReadMark(conversation, readerId, sequence),
    )
    if (readerId === user.id) refreshUnreadCount()
  })

  useSocketEvent("deal:update", ({ conversation_id: id, ...dealFields }) =>
    updateConversation(queryClient, id, (conversation) => ({ ...conversation, ...dealFields })),
  )

  // The state decides whose contacts show, and contacts travel only over the API.
  useSocketEvent("conversation:state", ({ conversation_id: id }) => {
    void queryClient.invalidateQueries({ queryKey: getConversationKey(id) })
    invalidateEndpoints(queryClient, ["listConversations", "getFreelancer"])
  })

  return null
}

export default ConversationSync
