import type { JobLevel, JobQuery, JobType } from "@sekka/contract"
import { getMonthlyPayEgp } from "#features/jobs/jobPay.ts"
import { MIN_DEFINING_WEIGHT } from "#features/jobs/tagging/jobTags.ts"
import { isManagerOccupation } from "#features/jobs/tagging/readSeniority.ts"
import { isKindOf, isOccupation } from "#language/index.ts"
import type { RankableJob } from "./rankableJob.ts"

// Each function returns a factor from 0, which rules the job out, to 1.

/** By the level asked for, then by the job's level. */
const LEVEL_FIT: Record<JobLevel | "unstated", Record<JobLevel | "unstated", number>> = {
  unstated: { entry: 1, mid: 1, senior: 0.98, manager: 0.88, unstated: 1 },
  entry: { entry: 1, mid: 0.6, senior: 0, manager: 0, unstated: 0.72 },
  mid: { entry: 0.8, mid: 1, senior: 0.8, manager: 0.55, unstated: 0.92 },
  senior: { entry: 0, mid: 0.7, senior: 1, manager: 0.95, unstated: 0.75 },
  manager: { entry: 0.3, mid: 0.55, senior: 0.8, manager: 1, unstated: 0.6 },
}

const SIMILAR_TYPE_FIT = 0.8
const UNSTATED_PAY_FIT = 0.8

/** Asking for a manager's occupation is asking for that level, whatever years are stated. */
export const getSoughtLevel = ({ concepts, level }: JobQuery) => {
  const occupationIds = concepts.filter(isOccupation)
  const seeksManagerRole = occupationIds.length > 0 && occupationIds.every(isManagerOccupation)
  return seeksManagerRole && level !== "entry" ? "manager" : level
}

export const getLevelFit = (job: RankableJob, soughtLevel: JobLevel | null) =>
  LEVEL_FIT[soughtLevel ?? "unstated"][job.level ?? "unstated"]

const isSimilarToType = (job: RankableJob, jobType: JobType) => {
  switch (jobType) {
    case "full_time":
      return job.jobTypes.length === 0
    case "part_time":
      return job.jobTypes.includes("freelance")
    case "freelance":
      return job.remote || job.jobTypes.includes("part_time")
    case "internship":
      return job.level === "entry"
  }
}

export const getJobTypeFit = (job: RankableJob, { job_types: jobTypes }: JobQuery) => {
  if (jobTypes.length === 0 || jobTypes.some((jobType) => job.jobTypes.includes(jobType))) return 1
  return jobTypes.some((jobType) => isSimilarToType(job, jobType)) ? SIMILAR_TYPE_FIT : 0
}

/** Most Egyptian ads state no pay, so only pay that is stated and too low rules a job out. */
export const getPayFit = (job: RankableJob, { min_pay: minPay }: JobQuery) => {
  if (minPay === null) return 1
  const monthlyPay = getMonthlyPayEgp(job)
  if (monthlyPay === null) return UNSTATED_PAY_FIT
  return monthlyPay >= minPay ? 1 : 0
}

/** Rules out a job that is the excluded work, and lowers one whose ad mentions it. */
export const getExclusionFit = (job: RankableJob, { exclusions, concepts }: JobQuery) => {
  if (exclusions.length === 0) return 1
  // "Sales engineer, not sales" keeps the narrower work that it asks for.
  const isExcluded = (id: string) =>
    exclusions.some(
      (excludedId) =>
        isKindOf(id, excludedId) &&
        !concepts.some((askedId) => isKindOf(id, askedId) && isKindOf(askedId, excludedId)),
    )
  const weights = Object.entries(job.tags).map(([id, weight]) => (isExcluded(id) ? weight : 0))
  const heaviest = Math.max(0, ...weights)
  return heaviest >= MIN_DEFINING_WEIGHT ? 0 : 1 - heaviest / 2
}
