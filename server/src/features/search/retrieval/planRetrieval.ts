import type { GovernorateId, JobQuery } from "@sekka/contract"
import { compact, uniq } from "es-toolkit"
import { getNearbyTownIds, getTown, isKindOf, stemWord } from "#language/index.ts"
import { listQueryTargets, type QueryTarget } from "../ranking/queryTargets.ts"
import { AREAS, combineFacets, FACETS, TERMS } from "./postingKeys.ts"

/** One bounded read of a posting list. A job's retrieval weight is the sum over the reads it is in. */
export interface PostingRead {
  term: string
  /** Null reads every area. */
  area: string | null
  /** The job must have one of these FACETS, unless this is 0. */
  facets: number
  weight: number
  rowLimit: number
  /** A "fallback" read is skipped once the "subject" reads have found MAIN_ROW_LIMIT rows. */
  purpose: "subject" | "support" | "fallback"
}

export interface RetrievalOptions {
  homeCity: GovernorateId | null
  needsBudget: boolean
}

type TermRead = Pick<PostingRead, "term" | "weight" | "rowLimit" | "purpose">

export const MAIN_ROW_LIMIT = 600
const EXTRA_ROW_LIMIT = 150
const FULL_WEIGHT = 100
const MENTION_WEIGHT = 30
const PREFERENCE_WEIGHT = 40
const MAX_NEIGHBOR_TERMS = 8
const MIN_NEIGHBOR_AFFINITY = 0.3

const createMainRead = (
  term: string,
  weight: number,
  purpose: PostingRead["purpose"] = "support",
): TermRead => ({
  term,
  weight,
  purpose,
  rowLimit: MAIN_ROW_LIMIT,
})

/** A concept's own list already holds its descendants, so only other neighbors need reading. */
const listNeighborReads = (target: QueryTarget): TermRead[] =>
  [...target.affinities]
    .filter(([id, affinity]) => affinity >= MIN_NEIGHBOR_AFFINITY && !isKindOf(id, target.id))
    .sort(([, first], [, second]) => second - first)
    .slice(0, MAX_NEIGHBOR_TERMS)
    .map(([id, affinity]) => ({
      term: TERMS.definedBy(id),
      weight: Math.round(MENTION_WEIGHT * affinity),
      rowLimit: EXTRA_ROW_LIMIT,
      purpose: "fallback",
    }))

/** Returns the areas that the query requires, or [null] when any will do. */
const listRequiredAreas = ({ cities, towns, remote }: JobQuery) => {
  const townCities = towns
    .flatMap((townId) => [townId, ...getNearbyTownIds(townId)])
    .map((townId) => getTown(townId)?.governorateId)
  const areas = uniq(compact([...cities, ...townCities, remote && AREAS.remote]))
  return areas.length > 0 ? areas : [null]
}

/** Lists the reads that find the candidates for a query that names work or keywords. */
export const planRankedReads = (query: JobQuery, options: RetrievalOptions): PostingRead[] => {
  const areas = listRequiredAreas(query)
  const requiredFacets = options.needsBudget ? FACETS.hasBudget : 0
  const targets = listQueryTargets(query)
  const subjects = targets.filter((target) => target.isSufficient)
  const keywordWeight = subjects.length > 0 ? MENTION_WEIGHT : FULL_WEIGHT

  const subjectReads = subjects.map(({ id, importance }) =>
    createMainRead(
      TERMS.definedBy(id),
      FULL_WEIGHT * importance,
      importance === 1 ? "subject" : "support",
    ),
  )
  const keywordReads = query.keywords.map((word) =>
    createMainRead(TERMS.headedBy(stemWord(word)), keywordWeight),
  )
  const termReads = [
    ...subjectReads,
    ...keywordReads,
    ...targets.map(({ id, isSkill, isSufficient }) =>
      createMainRead(
        TERMS.mentions(id),
        MENTION_WEIGHT,
        isSufficient && !isSkill ? "fallback" : "support",
      ),
    ),
    ...targets
      .filter((target) => !target.isSufficient)
      .map(({ id }) => createMainRead(TERMS.definedBy(id), PREFERENCE_WEIGHT)),
    ...subjects.flatMap(listNeighborReads),
  ]

  // Jobs in the very town, or of the level or type asked for, may be too rare to be among the
  // newest of their list, so each preference has a read of its own.
  const preferredAreas =
    areas[0] === null ? compact([options.homeCity]) : query.towns.map(AREAS.town)
  const preferredFacets = compact([
    query.level && FACETS[query.level],
    combineFacets(query.job_types),
    query.min_pay && FACETS.hasSalary,
  ])
  const preferences = [
    ...preferredAreas.map((area) => ({ area, facets: requiredFacets })),
    ...preferredFacets.flatMap((facets) => areas.map((area) => ({ area, facets }))),
  ]
  const preferenceRead = {
    weight: PREFERENCE_WEIGHT,
    rowLimit: EXTRA_ROW_LIMIT,
    purpose: "support",
  } as const

  return [
    ...termReads.flatMap((read) =>
      areas.map((area) => ({ ...read, area, facets: requiredFacets })),
    ),
    ...(subjects.length > 0 ? subjectReads : keywordReads).flatMap(({ term }) =>
      preferences.map((preference) => ({ term, ...preference, ...preferenceRead })),
    ),
  ]
}

/** Lists the reads that find the newest jobs, for a query that has only filters. */
export const planNewestReads = (query: JobQuery, options: RetrievalOptions): PostingRead[] => {
  const rarestFirst = [
    options.needsBudget && FACETS.hasBudget,
    combineFacets(query.job_types),
    query.level && FACETS[query.level],
  ]
  const [facets = 0] = compact(rarestFirst)
  const read = { ...createMainRead(TERMS.everyJob, 0), facets }
  return listRequiredAreas(query).map((area) => ({ ...read, area }))
}
