import { millisecondsInDay } from "date-fns/constants"
import type { ProfileRow, TermRow } from "../tables.ts"

const SCORE_PER_STAR = 10_000
/** Every rating starts from this many imaginary clients who gave PRIOR_RATING. */
const PRIOR_CLIENT_COUNT = 5
const PRIOR_RATING = 4
/** Larger than any day number, so that newcomers with samples precede those without. */
const SAMPLES_BONUS = 1_000_000
/** The third result, and every fifth after it, goes to a newcomer who fits as well. */
const NEWCOMER_SLOTS = { firstIndex: 2, interval: 5 }

type ScoreInput = Pick<
  ProfileRow,
  "ratingAverage" | "clientCount" | "portfolioIds" | "firstPublishedAt"
>

/** A Bayesian average over distinct clients. Unrated profiles score by samples, then recency. */
export const computeScore = (profile: ScoreInput) => {
  const { ratingAverage, clientCount, portfolioIds, firstPublishedAt } = profile
  if (ratingAverage === null) {
    const publicationDay = Math.floor((firstPublishedAt?.getTime() ?? 0) / millisecondsInDay)
    return (portfolioIds.length > 0 ? SAMPLES_BONUS : 0) + publicationDay
  }
  const starTotal = ratingAverage * clientCount + PRIOR_RATING * PRIOR_CLIENT_COUNT
  return Math.round((SCORE_PER_STAR * starTotal) / (clientCount + PRIOR_CLIENT_COUNT))
}

type Ranked = Pick<TermRow, "fit" | "score">

const isNewcomerNext = (rated: Ranked, newcomer: Ranked, index: number) => {
  if (rated.fit !== newcomer.fit) return newcomer.fit > rated.fit
  const isNewcomerSlot = index % NEWCOMER_SLOTS.interval === NEWCOMER_SLOTS.firstIndex
  return isNewcomerSlot || rated.score < PRIOR_RATING * SCORE_PER_STAR
}

/** Merges two lists that are each in rank order. Neither list's own order changes. */
export const interleaveNewcomers = <Row extends Ranked>(ratedRows: Row[], newcomerRows: Row[]) => {
  const merged: Row[] = []
  const rated = [...ratedRows]
  const newcomers = [...newcomerRows]
  while (rated[0] && newcomers[0]) {
    const source = isNewcomerNext(rated[0], newcomers[0], merged.length) ? newcomers : rated
    merged.push(...source.splice(0, 1))
  }
  return [...merged, ...rated, ...newcomers]
}
