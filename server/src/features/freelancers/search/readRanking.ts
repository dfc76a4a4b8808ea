import { idSchema, type FreelancerSort } from "@sekka/contract"
import { and, asc, desc, eq, sql } from "drizzle-orm"
import { partition } from "es-toolkit"
import { z } from "zod"
import type { DataContext } from "#platform/context.ts"
import { freelancerTerms } from "../tables.ts"
import { interleaveNewcomers } from "./ranking.ts"
import { matchesCriteria, type SearchCriteria } from "./termQueries.ts"

const rankedRowSchema = z.object({
  userId: idSchema,
  isRated: z.boolean(),
  fit: z.int().min(0).max(9),
  score: z.int32(),
  priceEgp: z.int32(),
})
type RankedRow = z.infer<typeof rankedRowSchema>

/** The last rated and the last unrated row that earlier pages held, in the order they were shown. */
export const rankingPositionSchema = z.array(rankedRowSchema).max(2)

const SORT_KEYS = {
  match: ["fit", "score", "userId"],
  rating: ["isRated", "score", "userId"],
  price: ["priceEgp", "userId"],
} satisfies Record<FreelancerSort, (keyof RankedRow)[]>

interface RankingRequest {
  viewerId: string
  criteria: SearchCriteria
  sort: FreelancerSort
  limit: number
  position?: RankedRow[]
}

const isAfterRow = (sort: FreelancerSort, row: RankedRow) => {
  const columns = SORT_KEYS[sort].map((key) => freelancerTerms[key])
  const values = SORT_KEYS[sort].map((key) => row[key])
  return sort === "price" ? sql`${columns} > ${values}` : sql`${columns} < ${values}`
}

/** Selects one more row than a page holds, of all profiles or of only the rated or unrated. */
const selectRows = ({ db }: DataContext, request: RankingRequest, onlyRated?: boolean) => {
  const { viewerId, criteria, sort, limit, position = [] } = request
  const { userId, isRated, fit, score, priceEgp } = freelancerTerms
  const lastRow = position.findLast((row) => onlyRated === undefined || row.isRated === onlyRated)
  const toOrdering = sort === "price" ? asc : desc
  return db
    .select({ userId, isRated, fit, score, priceEgp })
    .from(freelancerTerms)
    .where(
      and(
        matchesCriteria(viewerId, criteria),
        onlyRated === undefined ? undefined : eq(isRated, onlyRated),
        lastRow && isAfterRow(sort, lastRow),
      ),
    )
    .orderBy(...SORT_KEYS[sort].map((key) => toOrdering(freelancerTerms[key])))
    .limit(limit + 1)
}

const readBestMatches = async (context: DataContext, request: RankingRequest) => {
  const rows = await selectRows(context, request, true).unionAll(
    selectRows(context, request, false),
  )
  return interleaveNewcomers(...partition(rows, (row) => row.isRated))
}

/** Reads a page of user ids in order, and the position of the next page if there is one. */
export const readRanking = async (context: DataContext, request: RankingRequest) => {
  const { sort, limit, position = [] } = request
  const rows = await (sort === "match"
    ? readBestMatches(context, request)
    : selectRows(context, request))
  const pageRows = rows.slice(0, limit)
  const shownRows = [...position, ...pageRows]
  const nextPosition = shownRows.filter(
    (row) => row === shownRows.findLast((other) => other.isRated === row.isRated),
  )
  return {
    userIds: pageRows.map((row) => row.userId),
    nextPosition: rows.length > limit ? nextPosition : null,
  }
}
