import { idSchema, type Language } from "@sekka/contract"
import { z } from "zod"
import type { DataContext } from "#platform/context.ts"
import { decodeCursor, encodeCursor } from "#platform/http/cursor.ts"
import { explainMatch } from "./ranking/explainMatch.ts"
import { compareRankKeys, rankWindow, type JobSearch } from "./rankWindow.ts"
import { WINDOW_SIZE } from "./retrieval/fetchCandidates.ts"

export interface PageRequest {
  language: Language
  pageSize: number
  /** The `nextCursor` of the previous page of the same search. */
  cursor?: string
}

/** Reading a window costs more the deeper it is, so a search ends after this many jobs. */
const MAX_OFFSET = 5000
const LATEST_TIME = Date.UTC(2200, 0)

const positionSchema = z.object({
  asOf: z.int().min(0).max(LATEST_TIME),
  offset: z.int().min(0).max(MAX_OFFSET),
  after: z.tuple([z.number(), z.number(), idSchema]).nullable(),
})
type Position = z.infer<typeof positionSchema>

type RankedWindow = Awaited<ReturnType<typeof rankWindow>>

const summarizeWindow = ({ rankedJobs, hasMoreDirectMatches }: RankedWindow) => ({
  /** Matching jobs, related work included. */
  count: rankedJobs.length,
  /** Those of them that are the very work asked for. */
  directCount: rankedJobs.filter((rankedJob) => rankedJob.isDirectMatch).length,
  /** Whether there may be more direct matches than were counted. */
  isCountCapped: hasMoreDirectMatches,
})

/** Counts the matches of a search without loading or explaining them. */
export const countJobs = async (context: DataContext, search: JobSearch) =>
  summarizeWindow(await rankWindow(context, search, context.clock.now()))

/** Returns the ids of one page of matching jobs, best first, each with the reason that it fits. */
export const searchJobs = async (context: DataContext, search: JobSearch, page: PageRequest) => {
  const firstPosition: Position = { asOf: context.clock.now().getTime(), offset: 0, after: null }
  const { asOf, offset, after } = decodeCursor(positionSchema, page.cursor) ?? firstPosition
  const window = await rankWindow(context, search, new Date(asOf), offset)
  const remaining = window.rankedJobs.filter(({ key }) => !after || compareRankKeys(after, key) < 0)
  const pageJobs = remaining.slice(0, page.pageSize)

  const jobs = pageJobs.map(({ job }) => ({
    id: job.id,
    reason: explainMatch(job, search.query, search.preferences, page.language),
  }))

  const getNextPosition = (): Position | null => {
    const lastKey = pageJobs.at(-1)?.key
    if (lastKey && remaining.length > pageJobs.length) return { asOf, offset, after: lastKey }
    const hasNextWindow = window.hasMoreWindows && offset + WINDOW_SIZE <= MAX_OFFSET
    return hasNextWindow ? { asOf, offset: offset + WINDOW_SIZE, after: null } : null
  }
  const nextPosition = getNextPosition()
  return {
    jobs,
    ...summarizeWindow(window),
    nextCursor: nextPosition && encodeCursor(nextPosition),
  }
}
