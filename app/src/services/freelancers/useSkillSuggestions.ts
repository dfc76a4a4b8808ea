import { PROFILE_LIMITS, type Concept } from "@sekka/contract"
import { keepPreviousData } from "@tanstack/react-query"
import { differenceBy } from "es-toolkit"
import { useDebounce } from "use-debounce"
import { useApiQuery } from "#services/api/useApiQuery.ts"

const DEBOUNCE_MS = 400
/** Suggestions fill the list up to this length, and then stop. */
const TARGET_SKILL_COUNT = 5

/** Returns skills that suit a headline and are not chosen yet. */
export const useSkillSuggestions = (headline: string, selectedSkills: Concept[]) => {
  const [debouncedHeadline] = useDebounce(
    headline.trim().slice(0, PROFILE_LIMITS.headlineLength),
    DEBOUNCE_MS,
  )
  const missingCount = TARGET_SKILL_COUNT - selectedSkills.length
  const isEnabled = debouncedHeadline !== "" && missingCount > 0
  const { data } = useApiQuery(
    "suggestProfileSkills",
    { query: { headline: debouncedHeadline } },
    { enabled: isEnabled, placeholderData: keepPreviousData, staleTime: Infinity },
  )
  if (!isEnabled || !data) return []
  return differenceBy(data.items, selectedSkills, ({ id }) => id).slice(0, missingCount)
}
