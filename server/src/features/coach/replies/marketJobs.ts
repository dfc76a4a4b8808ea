import { createJobQuery, type JobQuery } from "@sekka/contract"
import { joinNames } from "#features/requirements/joinNames.ts"
import { rankWindow } from "#features/search/rankWindow.ts"
import { toConcepts } from "#language/index.ts"
import type { Turn } from "../turn.ts"
import { toJobSearch } from "./jobSearch.ts"

/** The coach quotes no figure that rests on fewer ads than this. */
export const MIN_AD_COUNT = 5

export const keepSubjectOnly = ({ concepts, background }: JobQuery) =>
  createJobQuery({ concepts: concepts.length > 0 ? concepts : background })

export const nameSubject = (query: JobQuery) =>
  joinNames(
    toConcepts(keepSubjectOnly(query).concepts).map(({ name }) => name),
    "and",
  )

/** The ads that statements about the market draw on: exactly this work, and no likely scam. */
export const listMarketJobs = async (turn: Turn, query: JobQuery) => {
  const { rankedJobs } = await rankWindow(
    turn.context,
    toJobSearch(turn, query),
    turn.context.clock.now(),
  )
  return rankedJobs
    .filter(({ isDirectMatch, job }) => isDirectMatch && job.scamSigns.length === 0)
    .map(({ job }) => job)
}
