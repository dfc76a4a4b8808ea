import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"

export const useDigest = (id: string) =>
  useApiQuery("getDigest", { params: { id } }, { isPersisted: true })

export const useDigestHistory = () =>
  useApiInfiniteQuery("listDigests", { query: {} }, { isPersisted: true })

/** "Not for me" and its undo. The digest shows either at once, also offline. */
export const useHideJob = (digestId: string) => {
  const queryClient = useQueryClient()
  const queryKey = getQueryKey("getDigest", { params: { id: digestId } })
  const options = { invalidates: ["getDigest"], isQueuedOffline: true } as const

  const setHiddenInCache = async (jobId: string, hidden: boolean) => {
    await queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData(
      queryKey,
      (digest) =>
        digest && {
          ...digest,
          jobs: digest.jobs.map((job) => (job.id === jobId ? { ...job, hidden } : job)),
        },
    )
  }

  const hide = useApiMutation("hideJob", {
    ...options,
    onMutate: ({ params }) => setHiddenInCache(params.id, true),
  })
  const unhide = useApiMutation("unhideJob", {
    ...options,
    onMutate: ({ params }) => setHiddenInCache(params.id, false),
  })

  return {
    hideJob: (id: string) => hide.mutate({ params: { id } }),
    unhideJob: (id: string) => unhide.mutate({ params: { id } }),
  }
}
