import { keepPreviousData } from "@tanstack/react-query"
import { useIsOnline } from "#hooks/useIsOnline.ts"

/** The query options of a list that is searched and filtered by `filters`. */
export const useSearchOptions = (filters: object) => {
  const isOnline = useIsOnline()
  return {
    // Typing makes many short-lived searches, which would fill the offline cache.
    isPersisted: Object.values(filters).every((value) => value === undefined),
    // Offline, the previous results would stay as if they answered the new search.
    placeholderData: isOnline ? keepPreviousData : undefined,
  }
}
