import { MAX_FREELANCER_COUNT, type GovernorateId } from "@sekka/contract"
import { and, eq, gte, inArray, lte, sql } from "drizzle-orm"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import type { DataContext } from "#platform/context.ts"
import { freelancerTerms } from "../tables.ts"
import { EVERYONE_TERM } from "./terms.ts"

export interface SearchCriteria {
  /** A profile must have all of them. The first decides its fit and its price. */
  terms: string[]
  /** Undefined means all of Egypt. */
  cities?: GovernorateId[]
  minPriceEgp?: number
  maxPriceEgp?: number
  minRating?: number
}

const { userId, term, city, priceEgp, ratingTenths } = freelancerTerms

const hasTerm = (otherTerm: string) => sql`exists (
  select from ${freelancerTerms} other_term
  where other_term.user_id = ${userId} and other_term.term = ${otherTerm})`

/** SQL: a row of freelancer_terms stands for a matching profile that the viewer may see. */
export const matchesCriteria = (viewerId: string, criteria: SearchCriteria) => {
  const { cities, minPriceEgp, maxPriceEgp, minRating } = criteria
  const [firstTerm = EVERYONE_TERM, ...otherTerms] = criteria.terms
  return and(
    eq(term, firstTerm),
    cities && inArray(city, cities),
    minPriceEgp === undefined ? undefined : gte(priceEgp, minPriceEgp),
    maxPriceEgp === undefined ? undefined : lte(priceEgp, maxPriceEgp),
    minRating === undefined ? undefined : gte(ratingTenths, Math.round(minRating * 10)),
    ...otherTerms.map(hasTerm),
    isUserVisibleTo(viewerId, userId),
  )
}

/**
 * Returns the index of the first candidate that anyone matches, with its count of matches, which
 * stops one past MAX_FREELANCER_COUNT. `coalesce` evaluates no candidate after that one.
 */
export const countFirstMatching = async (
  { db }: DataContext,
  viewerId: string,
  candidates: SearchCriteria[],
) => {
  const counts = candidates.map(
    (criteria, index) => sql`(
      select json_build_object('index', ${index}::int, 'count', count(*))
      from (
        select from ${freelancerTerms}
        where ${matchesCriteria(viewerId, criteria)}
        limit ${MAX_FREELANCER_COUNT + 1}) matches
      having count(*) > 0)`,
  )
  const { rows } = await db.execute<{ result: { index: number; count: number } | null }>(
    sql`select coalesce(${sql.join(counts, sql`, `)}) as result`,
  )
  return rows[0]?.result ?? null
}
