import type { BrowseFilters } from "@sekka/contract"
import { keepPreviousData } from "@tanstack/react-query"
import { differenceBy } from "es-toolkit"
import { useIsOnline } from "#hooks/useIsOnline.ts"
import type { ApiPages } from "#services/api/queryKeys.ts"
import { useApiInfiniteQuery } from "#services/api/useApiInfiniteQuery.ts"

type BrowsePages = ApiPages<"browseFreelancers">

/** Someone whose rank drops while the list is open can come again on a later page. */
const removeDuplicates = ({ pages, pageParams }: BrowsePages): BrowsePages => ({
  pageParams,
  pages: pages.map((page, index) => {
    const earlierItems = pages.slice(0, index).flatMap(({ items }) => items)
    return { ...page, items: differenceBy(page.items, earlierItems, (item) => item.user_id) }
  }),
})

export const useBrowseResults = (filters: BrowseFilters) => {
  const isOnline = useIsOnline()
  return useApiInfiniteQuery(
    "browseFreelancers",
    { query: filters },
    {
      select: removeDuplicates,
      isPersisted: Object.values(filters).every((value) => value === undefined),
      // Offline, the previous results would stay as if they answered the new search.
      placeholderData: isOnline ? keepPreviousData : undefined,
    },
  )
}
