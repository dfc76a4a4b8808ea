import type { BrowseFilters, Concept } from "@sekka/contract"
import { useState } from "react"

export interface FilterChoices extends Pick<
  BrowseFilters,
  "city" | "min_price" | "max_price" | "min_rating"
> {
  skill?: Pick<Concept, "id" | "name">
}

interface SearchState extends Pick<BrowseFilters, "area" | "sort"> {
  text: string
  choices: FilterChoices
}

const EMPTY_SEARCH: SearchState = { text: "", choices: {} }

/** What a hirer typed and chose. A widened `area` lasts until the search itself changes. */
export const useBrowseSearch = () => {
  const [state, setState] = useState(EMPTY_SEARCH)
  const { text, choices, area, sort } = state

  const updateState = (changes: Partial<SearchState>) =>
    setState((current) => ({ ...current, ...changes }))

  const filters: BrowseFilters = {
    ...choices,
    skill: choices.skill?.id,
    q: text || undefined,
    area,
    sort,
  }
  return {
    ...state,
    filters,
    setText: (newText: string) => updateState({ text: newText, area: undefined }),
    updateChoices: (changes: FilterChoices) =>
      updateState({ choices: { ...choices, ...changes }, area: undefined }),
    setArea: (newArea: SearchState["area"]) => updateState({ area: newArea }),
    setSort: (newSort: SearchState["sort"]) => updateState({ sort: newSort }),
    clearSearch: () => setState(EMPTY_SEARCH),
  }
}

export type BrowseSearch = ReturnType<typeof useBrowseSearch>
