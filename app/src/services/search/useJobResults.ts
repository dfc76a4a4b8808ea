import type { Concept, GovernorateId } from "@sekka/contract"
import { LONG_STALE_TIME_MS } from "#services/api/createQueryClient.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useSearchOptions } from "#services/api/useSearchOptions.ts"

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
    { ...useSearchOptions(query), staleTime: LONG_STALE_TIME_MS },
  )
}
