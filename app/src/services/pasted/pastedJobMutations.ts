import type { Job } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"

/** The next screen reads the job by id, and so opens without another request. */
const useCacheJob = () => {
  const queryClient = useQueryClient()
  return (job: Job) => {
    queryClient.setQueryData(getQueryKey("getJob", { params: { id: job.id } }), job)
  }
}

export const usePasteJobs = () => {
  const cacheJob = useCacheJob()
  return useApiMutation("pasteJobs", {
    isErrorHandled: true,
    onSuccess: ({ items }) => items.forEach(cacheJob),
  })
}

export const useCorrectPastedJob = () =>
  useApiMutation("correctPastedJob", {
    invalidates: ["listTrackers", "getJobFit", "getCoachThread"],
    onSuccess: useCacheJob(),
  })
