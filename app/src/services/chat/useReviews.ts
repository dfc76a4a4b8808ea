import type { DealRole } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"
import { updateConversation } from "./conversationCache.ts"

export const useReputation = (userId: string, role: DealRole) =>
  useApiQuery("getReputation", { params: { id: userId }, query: { role } })

export const useReviews = (userId: string, role: DealRole) =>
  useApiInfiniteQuery("listReviews", { params: { id: userId }, query: { role } })

export const useCreateReview = () => {
  const queryClient = useQueryClient()
  return useApiMutation("createReview", {
    invalidates: [
      "getConversation",
      "getReputation",
      "listReviews",
      "getFreelancer",
      "browseFreelancers",
    ],
    onSuccess: (review) =>
      updateConversation(queryClient, review.conversation_id, (conversation) => ({
        ...conversation,
        own_review: review,
      })),
  })
}
