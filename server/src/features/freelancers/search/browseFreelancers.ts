import { GAZETTEER, PAGE_SIZE, type BrowseFilters, type BrowsePage } from "@sekka/contract"
import { uniq } from "es-toolkit"
import { z } from "zod"
import type { ServerContext } from "#platform/context.ts"
import { decodeCursor, encodeCursor } from "#platform/http/cursor.ts"
import { loadFreelancerCards } from "../loadFreelancerCards.ts"
import { interpretText, type Interpretation } from "./interpretText.ts"
import { rankingPositionSchema, readRanking } from "./readRanking.ts"
import { countFirstMatching, type SearchCriteria } from "./termQueries.ts"
import { REMOTE_TERM, toConceptTerm } from "./terms.ts"
import { isInPersonWork } from "./workConcepts.ts"

/** The first page's choice of interpretation and its count hold for every later page. */
const cursorSchema = z.object({ index: z.int(), count: z.int(), position: rankingPositionSchema })

const toCriteria = (filters: BrowseFilters, interpretation: Interpretation): SearchCriteria => {
  const conceptIds = uniq([...interpretation.conceptIds, ...(filters.skill ? [filters.skill] : [])])
  const city = filters.city ?? interpretation.city
  const criteria = {
    terms: [...conceptIds.map(toConceptTerm), ...interpretation.textTerms],
    minPriceEgp: filters.min_price,
    maxPriceEgp: filters.max_price,
    minRating: filters.min_rating,
  }
  switch (filters.area) {
    case "nearby":
      return { ...criteria, cities: city && GAZETTEER[city].neighbors }
    case "remote":
      return conceptIds.some(isInPersonWork)
        ? { ...criteria, cities: [] }
        : { ...criteria, terms: [...criteria.terms, REMOTE_TERM] }
    default:
      return { ...criteria, cities: city && [city] }
  }
}

export const browseFreelancers = async (
  context: ServerContext,
  viewerId: string,
  { cursor, ...filters }: BrowseFilters & { cursor?: string },
): Promise<BrowsePage> => {
  const interpretations = interpretText(filters.q ?? "")
  const countMatches = (area: BrowseFilters["area"]) =>
    countFirstMatching(
      context,
      viewerId,
      interpretations.map((interpretation) => toCriteria({ ...filters, area }, interpretation)),
    )

  const previousPage = decodeCursor(cursorSchema, cursor)
  const match = previousPage ?? (await countMatches(filters.area))
  const interpretation = match && interpretations[match.index]

  if (!interpretation) {
    const { recognized = [], city: typedCity } = interpretations[0] ?? {}
    const city = filters.city ?? typedCity
    const alternatives = city && {
      city,
      nearby: (await countMatches("nearby"))?.count ?? 0,
      remote: (await countMatches("remote"))?.count ?? 0,
    }
    return {
      items: [],
      next_cursor: null,
      count: 0,
      recognized,
      alternatives: alternatives ?? null,
    }
  }

  const { userIds, nextPosition } = await readRanking(context, {
    viewerId,
    criteria: toCriteria(filters, interpretation),
    sort: filters.sort ?? "match",
    limit: PAGE_SIZE,
    position: previousPage?.position,
  })
  const conceptIds = [...interpretation.conceptIds, ...(filters.skill ? [filters.skill] : [])]
  return {
    items: await loadFreelancerCards(context, viewerId, userIds, conceptIds.slice(0, 1)),
    next_cursor: nextPosition && encodeCursor({ ...match, position: nextPosition }),
    count: match.count,
    recognized: interpretation.recognized,
    alternatives: null,
  }
}
