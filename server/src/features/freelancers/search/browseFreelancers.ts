import { GAZETTEER, PAGE_SIZE, type BrowseFilters, type BrowsePage } from "@sekka/contract"
import { compact, uniq } from "es-toolkit"
import { z } from "zod"
import type { ImageContext } from "#features/images/loadImages.ts"
import { decodeCursor, encodeCursor } from "#platform/http/cursor.ts"
import { loadFreelancerCards } from "../loadFreelancerCards.ts"
import { interpretText, type Interpretation } from "./interpretText.ts"
import { rankingPositionSchema, readRanking } from "./readRanking.ts"
import { countFirstMatching, type SearchCriteria } from "./termQueries.ts"
import { REMOTE_TERM, toConceptTerm } from "./terms.ts"
import { isInPersonWork } from "./workConcepts.ts"

/** The first page's choice of interpretation and its count hold for every later page. */
const cursorSchema = z.object({ index: z.int(), count: z.int(), position: rankingPositionSchema })

/** A chosen skill adds to the typed work. A chosen governorate replaces a typed one. */
const applyChoices = (typed: Interpretation, { skill, city }: BrowseFilters): Interpretation => ({
  conceptIds: uniq(compact([...typed.conceptIds, skill])),
  textTerms: typed.textTerms,
  city: city ?? typed.city,
  recognized: typed.recognized.filter(({ kind, id }) => (kind === "city" ? !city : id !== skill)),
})

const toCriteria = (
  { conceptIds, textTerms, city }: Interpretation,
  filters: BrowseFilters,
): SearchCriteria => {
  const criteria = {
    terms: [...conceptIds.map(toConceptTerm), ...textTerms],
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
  context: ImageContext,
  viewerId: string,
  { cursor, ...filters }: BrowseFilters & { cursor?: string },
): Promise<BrowsePage> => {
  const interpretations = interpretText(filters.q ?? "").map((typed) =>
    applyChoices(typed, filters),
  )
  const countMatches = (area: BrowseFilters["area"]) =>
    countFirstMatching(
      context,
      viewerId,
      interpretations.map((interpretation) => toCriteria(interpretation, { ...filters, area })),
    )

  const previousPage = decodeCursor(cursorSchema, cursor)
  const match = previousPage ?? (await countMatches(filters.area))
  const interpretation = match && interpretations[match.index]

  if (!interpretation) {
    const { recognized = [], city } =
      interpretations.find(({ recognized }) => recognized.length > 0) ?? interpretations[0] ?? {}
    const countInArea = async (area: BrowseFilters["area"]) =>
      (await countMatches(area))?.count ?? 0
    const alternatives = city
      ? { city, nearby: await countInArea("nearby"), remote: await countInArea("remote") }
      : null
    return { items: [], next_cursor: null, count: 0, recognized, alternatives }
  }

  const { userIds, nextPosition } = await readRanking(context, {
    viewerId,
    criteria: toCriteria(interpretation, filters),
    sort: filters.sort ?? "match",
    limit: PAGE_SIZE,
    position: previousPage?.position,
  })
  return {
    items: await loadFreelancerCards(
      context,
      viewerId,
      userIds,
      interpretation.conceptIds.slice(0, 1),
    ),
    next_cursor: nextPosition && encodeCursor({ ...match, position: nextPosition }),
    count: match.count,
    recognized: interpretation.recognized,
    alternatives: null,
  }
}
