import { isDealActionAllowed, type Conversation, type DealAction } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { updateConversation } from "./conversationCache.ts"

export const canTakeDealAction = (conversation: Conversation, action: DealAction) =>
  isDealActionAllowed(action, {
    state: conversation.deal_state,
    isProposer: conversation.deal?.proposed_by !== conversation.peer.id,
    isReadOnly: conversation.is_read_only,
  })

/** The conversation is refetched after a refusal too, so a 409 brings up the current terms. */
export const useDealMutation = <Name extends `${DealAction}Deal`>(name: Name) => {
  const queryClient = useQueryClient()
  return useApiMutation(name, {
    invalidates: ["getConversation", "getFreelancer", "getReputation"],
    onSuccess: (conversation: Conversation) =>
      updateConversation(queryClient, conversation.id, () => conversation),
  })
}
