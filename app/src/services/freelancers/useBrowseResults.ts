import type { BrowseFilters } from "@sekka/contract"
import { LONG_STALE_TIME_MS } from "#services/api/createQueryClient.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"
import { useSearchOptions } from "#services/api/useSearchOptions.ts"

export const useBrowseResults = (filters: BrowseFilters) =>
  useApiInfiniteQuery(
    "browseFreelancers",
    { query: filters },
    { ...useSearchOptions(filters), staleTime: LONG_STALE_TIME_MS },
  )
