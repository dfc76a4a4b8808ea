import { countBy, identity, sumBy } from "es-toolkit"
import type { JobMatch } from "./jobMatcher.ts"
import type { NewJob } from "./newJobs.ts"
import type { Recipient } from "./recipients.ts"

const DIGEST_SIZE = 10

/** Added for each further search or skill that finds the same job. */
const REPEAT_MATCH_BONUS = 0.05
const RATE_FACTOR = { fits: 1.2, unknown: 1, negotiable: 0.6, tooLow: 0 }
/** A budget under this share of the person's rate is too low to negotiate. */
const MIN_NEGOTIABLE_SHARE = 0.5
/** Applied once for each hidden job with the same occupation, and once for each with the same employer. */
const HIDDEN_TRAIT_FACTOR = 0.75

const getRateFactor = ({ budgetEgp }: NewJob, rateEgp: number | null) => {
  if (budgetEgp === null || rateEgp === null) return RATE_FACTOR.unknown
  if (budgetEgp >= rateEgp) return RATE_FACTOR.fits
  return budgetEgp >= rateEgp * MIN_NEGOTIABLE_SHARE ? RATE_FACTOR.negotiable : RATE_FACTOR.tooLow
}

/** Returns a function that weighs a job for one recipient. A factor of 0 leaves the job out. */
const createPersonalWeigher = (recipient: Recipient) => {
  const excludedJobIds = new Set(recipient.excludedJobIds)
  const excludedOwnerIds = new Set<string | null>([recipient.id, ...recipient.blockedUserIds])
  const mutedTraitIds = new Set(recipient.mutedTraitIds)
  const hiddenCounts = countBy(recipient.hiddenTraitIds, identity)

  return (job: NewJob) => {
    if (excludedJobIds.has(job.id) || excludedOwnerIds.has(job.ownerId)) return 0
    if (job.traitIds.some((traitId) => mutedTraitIds.has(traitId))) return 0
    const hiddenCount = sumBy(job.traitIds, (traitId) => hiddenCounts[traitId] ?? 0)
    return getRateFactor(job, recipient.rateEgp) * HIDDEN_TRAIT_FACTOR ** hiddenCount
  }
}

/** Merges the lists into one match per job, which keeps the query of the first list that has it. */
const mergeMatches = (matchLists: JobMatch[][]) => {
  const matchesByJob = new Map<NewJob, JobMatch>()
  for (const matches of matchLists) {
    for (const { job, score, query } of matches) {
      const merged = matchesByJob.get(job)
      if (merged) merged.score = Math.max(merged.score, score) + REPEAT_MATCH_BONUS
      else matchesByJob.set(job, { job, score, query })
    }
  }
  return matchesByJob.values()
}

const compareMatches = (first: JobMatch, second: JobMatch) =>
  second.score - first.score || (first.job.id < second.job.id ? -1 : 1)

/** Picks the jobs of one digest, best first. */
export const selectBestMatches = (recipient: Recipient, matchLists: JobMatch[][]) => {
  const weighJob = createPersonalWeigher(recipient)
  // Only the best are kept in order, because sorting every match would dominate the run.
  const bestMatches: JobMatch[] = []
  for (const match of mergeMatches(matchLists)) {
    match.score *= weighJob(match.job)
    if (match.score === 0) continue
    const rank = bestMatches.findLastIndex((other) => compareMatches(other, match) < 0) + 1
    if (rank === DIGEST_SIZE) continue
    bestMatches.splice(rank, 0, match)
    if (bestMatches.length > DIGEST_SIZE) bestMatches.pop()
  }
  return bestMatches
}
