import { createJobQuery, type JobQuery } from "@sekka/contract"
import { memoize, once, union, uniq } from "es-toolkit"
import { getPlaceFit } from "#features/search/ranking/placeFit.ts"
import { listQueryTargets } from "#features/search/ranking/queryTargets.ts"
import { createRelevanceScorer } from "#features/search/ranking/relevance.ts"
import { getAffinities, listContentStems, stemWord } from "#language/index.ts"
import { createMultiIndex } from "#language/matching/multiIndex.ts"
import type { NewJob } from "./newJobs.ts"

/** Above the relevance of an ad that only lists a skill among its requirements. */
const MIN_FIELD_RELEVANCE = 0.72

/** The concepts of `query` that name the work, as opposed to those that only qualify it. */
export const listSubjectIds = (query: JobQuery) =>
  listQueryTargets(query).flatMap(({ id, isSufficient }) => (isSufficient ? id : []))

/** Indexes new jobs by concept, so that a query is scored only against jobs that can match it. */
export const createJobIndex = (newJobs: NewJob[]) => {
  const getJobsByTag = createMultiIndex(newJobs, (job) => Object.keys(job.tags))
  const getHeadingIndex = once(() =>
    createMultiIndex(newJobs, (job) => listContentStems(`${job.title}\n${job.company ?? ""}`)),
  )

  const indexConcept = memoize((conceptId: string) => {
    const scoreRelevance = createRelevanceScorer(createJobQuery({ concepts: [conceptId] }))
    const directJobs: NewJob[] = []
    const fieldJobs: NewJob[] = []
    for (const job of uniq([...getAffinities(conceptId).keys()].flatMap(getJobsByTag))) {
      const { score, isDirectMatch } = scoreRelevance(job)
      if (isDirectMatch) directJobs.push(job)
      if (isDirectMatch && score >= MIN_FIELD_RELEVANCE) fieldJobs.push(job)
    }
    return { directJobs, fieldJobs }
  })

  return {
    /** Lists the jobs for which the concept is the work itself. */
    listJobsInField: (conceptId: string) => indexConcept(conceptId).fieldJobs,

    /** Returns the jobs that satisfy the query's places. Far fewer places are asked for than queries. */
    getJobsInPlace: memoize(
      (query: JobQuery) => new Set(newJobs.filter((job) => getPlaceFit(job, query, null) > 0)),
      {
        getCacheKey: (query) =>
          JSON.stringify([query.cities, query.towns, query.excluded_cities, query.remote]),
      },
    ),

    /** Lists a superset of the query's direct matches. */
    listCandidates(query: JobQuery) {
      const jobLists = listSubjectIds(query).map((id) => indexConcept(id).directJobs)
      if (jobLists.length > 0) return jobLists.reduce((merged, jobs) => union(merged, jobs))
      if (query.keywords.length === 0) return newJobs
      return uniq(query.keywords.map((word) => stemWord(word)).flatMap(getHeadingIndex()))
    },
  }
}
