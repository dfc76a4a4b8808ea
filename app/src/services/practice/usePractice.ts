import type { Practice } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"

export const usePractice = (threadId: string) =>
  useApiQuery("getPractice", { params: { id: threadId } }, { isPersisted: true })

export const usePractices = () =>
  useApiInfiniteQuery("listPractices", { query: {} }, { isPersisted: true })

const useCachePractice = () => {
  const queryClient = useQueryClient()
  return (practice: Practice) =>
    void queryClient.setQueryData(
      getQueryKey("getPractice", { params: { id: practice.thread_id } }),
      practice,
    )
}

export const useStartPractice = () =>
  useApiMutation("startPractice", { invalidates: ["listPractices"], onSuccess: useCachePractice() })

export const useAnswerQuestion = () =>
  useApiMutation("answerPracticeQuestion", {
    invalidates: ["listPractices", "getPractice"],
    onSuccess: useCachePractice(),
  })
