import { keepPreviousData } from "@tanstack/react-query"
import { useDebounce } from "use-debounce"
import { useApiQuery } from "#services/api/useApiQuery.ts"

const DEBOUNCE_MS = 250

export const useSkillSearch = (text: string) => {
  const [query] = useDebounce(text.trim(), DEBOUNCE_MS)
  return useApiQuery(
    "searchSkills",
    { query: { q: query } },
    { placeholderData: keepPreviousData, staleTime: Infinity },
  )
}
