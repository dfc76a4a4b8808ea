import type { Concept, GovernorateId } from "@sekka/contract"
import { keepPreviousData } from "@tanstack/react-query"
import { useIsOnline } from "#hooks/useIsOnline.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"

/** What the person has typed and chosen on the Jobs tab. */
export interface JobSearch {
  text?: string
  removedChipIds?: string[]
  skill?: Concept
  city?: GovernorateId
  isRemote?: true
  fitsRate?: true
}

export const useJobResults = (search: JobSearch) => {
  const isOnline = useIsOnline()
  const query = {
    q: search.text,
    without: search.removedChipIds,
    skill: search.skill?.id,
    city: search.city,
    remote: search.isRemote,
    fits_rate: search.fitsRate,
  }
  return useApiInfiniteQuery(
    "searchJobs",
    { query },
    {
      // Typing makes many short-lived searches, which would crowd the offline copy.
      isPersisted: Object.values(query).every((value) => value === undefined),
      // Offline, the previous search's jobs would stay up as if they were the answer.
      placeholderData: isOnline ? keepPreviousData : undefined,
    },
  )
}
