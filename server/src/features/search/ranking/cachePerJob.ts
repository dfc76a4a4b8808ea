import type { RankableJob } from "./rankableJob.ts"

/** Computes a value once for each job object, which the digest scores against thousands of queries. */
export const cachePerJob = <Value extends object>(compute: (job: RankableJob) => Value) => {
  const valuesByJob = new WeakMap<RankableJob, Value>()
  return (job: RankableJob) => {
    const cachedValue = valuesByJob.get(job)
    if (cachedValue) return cachedValue
    const value = compute(job)
    valuesByJob.set(job, value)
    return value
  }
}
