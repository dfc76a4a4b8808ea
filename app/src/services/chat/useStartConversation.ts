import { useNavigation } from "@react-navigation/native"
import type { Conversation } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { getConversationKey } from "./conversationCache.ts"

interface Inquiry {
  userId: string
  serviceName?: string
}

const useOpenChat = () => {
  const navigation = useNavigation()
  const queryClient = useQueryClient()
  return (conversation: Conversation) => {
    queryClient.setQueryData(getConversationKey(conversation.id), conversation)
    navigation.navigate("Chat", { conversationId: conversation.id })
  }
}

/** Opens the chat with a freelancer, optionally about one of their services. */
export const useStartConversation = () => {
  const { mutate, isPending } = useApiMutation("startConversation", { onSuccess: useOpenChat() })
  const startConversation = ({ userId, serviceName }: Inquiry) =>
    mutate({ body: { user_id: userId, service_name: serviceName } })
  return { startConversation, isStarting: isPending }
}

export const useRenewConversation = () =>
  useApiMutation("renewConversation", { onSuccess: useOpenChat() })
