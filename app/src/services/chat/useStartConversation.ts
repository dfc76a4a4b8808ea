import { useNavigation } from "@react-navigation/native"
import type { Conversation } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { getConversationKey } from "./conversationCache.ts"

const useOpenChat = () => {
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  return (conversation: Conversation) => {
    queryClient.setQueryData(getConversationKey(conversation.id), conversation)
    if (navigation.isFocused()) navigation.navigate("Chat", { conversationId: conversation.id })
  }
}

/** Opens the chat with a freelancer, optionally about one of their services. */
export const useStartConversation = (userId: string) => {
  const { mutate, isPending, variables } = useApiMutation("startConversation", {
    onSuccess: useOpenChat(),
  })

  return {
    startConversation: (serviceName?: string) =>
      mutate({ body: { user_id: userId, service_name: serviceName } }),
    // A list recycles this hook's component for other people while the request is pending.
    isStarting: isPending && variables.body.user_id === userId,
  }
}

export const useRenewConversation = () =>
  useApiMutation("renewConversation", { onSuccess: useOpenChat() })
