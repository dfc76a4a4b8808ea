import { GAZETTEER, type JobQuery, type LocalizedText } from "@sekka/contract"
import { isEqual, uniq, uniqBy } from "es-toolkit"
import { countJobs } from "#features/search/searchJobs.ts"
import {
  getAncestorIds,
  getRelatedIds,
  getTown,
  getTradeId,
  hasSubject,
  listQueryChips,
  toConcepts,
} from "#language/index.ts"
import type { Turn } from "../turn.ts"
import { appendCount } from "../wording/composeText.ts"
import { widenLabels } from "../wording/searchMessages.ts"
import { toJobSearch } from "./jobSearch.ts"
import { suggestSearch } from "./suggestions.ts"

const MAX_NEARBY_CITIES = 5
const MAX_RELATED_CONCEPTS = 2

interface Alternative {
  label: LocalizedText
  changes: Partial<JobQuery>
}

const listLooserFilters = (query: JobQuery): Alternative[] => {
  const cities = [...query.cities, ...query.towns.flatMap((id) => getTown(id)?.governorateId ?? [])]
  const nearbyCities = uniq([
    ...cities,
    ...cities.flatMap((city) => GAZETTEER[city].neighbors),
  ]).slice(0, MAX_NEARBY_CITIES)
  const alternatives: Alternative[] = [
    { label: widenLabels.nearby, changes: { cities: nearbyCities, towns: [] } },
    { label: widenLabels.remote, changes: { remote: true } },
    { label: widenLabels.anywhere, changes: { cities: [], towns: [], remote: null } },
    {
      label: widenLabels.anyTerms,
      changes: { level: null, experience_years: null, job_types: [], min_pay: null },
    },
    { label: widenLabels.anyWork, changes: hasSubject(query) ? {} : { keywords: [] } },
  ]
  return alternatives.filter(({ changes }) => {
    const widerQuery = { ...query, ...changes }
    return !isEqual(query, widerQuery) && listQueryChips(widerQuery).length > 0
  })
}

const listRelatedWork = ({ concepts }: JobQuery): Alternative[] => {
  const relatedIds = concepts.flatMap((id) => [
    ...getAncestorIds(id)
      .slice(0, 1)
      .filter((parentId) => getTradeId(parentId) === getTradeId(id)),
    ...getRelatedIds(id),
  ])
  return toConcepts(uniq(relatedIds))
    .slice(0, MAX_RELATED_CONCEPTS)
    .map(({ id, name }) => ({ label: name, changes: { concepts: [id] } }))
}

const countAlternatives = (turn: Turn, query: JobQuery, alternatives: Alternative[]) =>
  Promise.all(
    alternatives.map(async ({ label, changes }) => {
      const widerQuery = { ...query, ...changes }
      const { directCount } = await countJobs(turn.context, toJobSearch(turn, widerQuery))
      return { label, widerQuery, count: directCount }
    }),
  )

/** Suggests nearby, remote and related searches that find more than `foundCount`, with their counts. */
export const suggestWiderSearches = async (turn: Turn, query: JobQuery, foundCount: number) => {
  const [looser, related] = await Promise.all([
    countAlternatives(turn, query, listLooserFilters(query)),
    countAlternatives(turn, query, listRelatedWork(query)),
  ])
  // A looser filter with the same count as a tighter one finds the same jobs.
  return [...uniqBy(looser, ({ count }) => count), ...related]
    .filter(({ count }) => count > foundCount)
    .map(({ label, widerQuery, count }) => suggestSearch(appendCount(label, count), widerQuery))
}
