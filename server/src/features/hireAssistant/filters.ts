import {
  GOVERNORATE_NAMES,
  hireFilterSchema,
  type HireFilter,
  type Language,
  type LocalizedText,
} from "@sekka/contract"
import { sumBy } from "es-toolkit"
import { getTown, type Place } from "#language/index.ts"
import type { HireRequest, Need } from "./hireRequest.ts"
import { filterLabels } from "./messages.ts"

interface FilterDefinition {
  /** Returns null while the filter is not in effect. */
  getLabel: (request: HireRequest) => LocalizedText | null
  remove: (request: HireRequest) => Partial<HireRequest>
}

export const getPlaceName = ({ governorateId, townId }: Place) =>
  getTown(townId ?? "")?.name ?? GOVERNORATE_NAMES[governorateId]

const getBudgetLabel = ({ needs }: HireRequest) => {
  const budgets = needs.flatMap((need) => need.budget ?? [])
  if (budgets.length === 0) return null
  const sharedEgp = budgets.find((budget) => budget.isShared)?.maxEgp ?? 0
  return filterLabels.budget(
    sharedEgp + sumBy(budgets, (budget) => (budget.isShared ? 0 : budget.maxEgp)),
  )
}

const updateNeeds = ({ needs }: HireRequest, changes: Partial<Need>) =>
  needs.map((need) => ({ ...need, ...changes }))

const FILTERS: Record<HireFilter, FilterDefinition> = {
  place: {
    getLabel: ({ place, area }) => (place && area !== "anywhere" ? getPlaceName(place) : null),
    remove: () => ({ place: null, area: "anywhere" }),
  },
  budget: {
    getLabel: getBudgetLabel,
    remove: (request) => ({ needs: updateNeeds(request, { budget: null }) }),
  },
  deadline: {
    getLabel: ({ neededBy }) => (neededBy ? filterLabels.deadline(neededBy) : null),
    remove: () => ({ neededBy: null }),
  },
  top_rated: {
    getLabel: ({ isTopRatedOnly }) => (isTopRatedOnly ? filterLabels.topRated : null),
    remove: ({ sort }) => ({ isTopRatedOnly: false, sort: sort === "rating" ? "match" : sort }),
  },
  cheapest: {
    getLabel: ({ sort }) => (sort === "price" ? filterLabels.cheapest : null),
    remove: (request) => ({
      sort: "match",
      needs: updateNeeds(request, { priceCeilingEgp: null }),
    }),
  },
}

export const listFilters = (request: HireRequest, language: Language) =>
  hireFilterSchema.options.flatMap((id) => {
    const label = FILTERS[id].getLabel(request)
    return label ? { id, label: label[language] } : []
  })

export const removeFilter = (request: HireRequest, filter: HireFilter): HireRequest => {
  const widened = { ...request, ...FILTERS[filter].remove(request) }
  return { ...widened, needs: updateNeeds(widened, { excludedUserIds: [] }) }
}
