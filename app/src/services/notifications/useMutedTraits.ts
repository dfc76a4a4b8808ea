import type { JobTrait } from "@sekka/contract"
import { useQueryClient } from "@tanstack/react-query"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useApiQuery } from "#services/api/useApiQuery.ts"

const MUTATION_OPTIONS = { invalidates: ["listMutedJobTraits"], isQueuedOffline: true } as const

/** The occupations, employers, places and levels that are kept out of digests. */
export const useMutedTraits = () => {
  const queryClient = useQueryClient()
  const mutedTraits = useApiQuery("listMutedJobTraits", {}, { isPersisted: true }).data?.items ?? []
  const mute = useApiMutation("muteJobTrait", MUTATION_OPTIONS)
  const unmute = useApiMutation("unmuteJobTrait", MUTATION_OPTIONS)

  const updateCache = (update: (traits: JobTrait[]) => JobTrait[]) => {
    const queryKey = getQueryKey("listMutedJobTraits", {})
    void queryClient.cancelQueries({ queryKey })
    queryClient.setQueryData(queryKey, (page) => ({
      items: update(page?.items ?? []),
      next_cursor: null,
    }))
  }

  return {
    mutedTraits,
    isMuted: (trait: JobTrait) => mutedTraits.some(({ id }) => id === trait.id),
    muteTrait: (trait: JobTrait, jobId: string) => {
      updateCache((traits) => [...traits, trait])
      mute.mutate({ params: { id: trait.id }, body: { job_id: jobId } })
    },
    unmuteTrait: (trait: JobTrait) => {
      updateCache((traits) => traits.filter(({ id }) => id !== trait.id))
      unmute.mutate({ params: { id: trait.id } })
    },
  }
}
