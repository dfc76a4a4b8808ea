import { createJobQuery, type JobQuery } from "@sekka/contract"
import { memoize, once, uniq } from "es-toolkit"
import { listQueryTargets } from "#features/search/ranking/queryTargets.ts"
import { createJobScorer } from "#features/search/ranking/scoreJob.ts"
import { getAffinities, getConcept, listContentStems, stemWord } from "#language/index.ts"
import { createMultiIndex } from "#language/matching/multiIndex.ts"
import type { NewJob } from "./newJobs.ts"

/** The concepts of `query` that name the work, as opposed to those that only qualify it. */
export const listSubjectIds = (query: JobQuery) =>
  listQueryTargets(query).flatMap(({ id, isSufficient }) => (isSufficient ? id : []))

const isSkill = (conceptId: string) => getConcept(conceptId)?.kind === "skill"

/**
 * Indexes new jobs by the work that they are. Its lookups return direct matches only: the coach also
 * shows related work, but that is not worth a notification.
 */
export const createJobIndex = (newJobs: NewJob[], now: Date) => {
  const getJobsByTag = createMultiIndex(newJobs, (job) => Object.keys(job.tags))
  const getHeadingIndex = once(() =>
    createMultiIndex(newJobs, (job) => listContentStems(`${job.title}\n${job.company ?? ""}`)),
  )

  const keepDirectMatches = (fields: Partial<JobQuery>, candidates: NewJob[]) => {
    const scoreJob = createJobScorer(createJobQuery(fields), { homeCity: null, skillIds: [] }, now)
    return uniq(candidates).filter((job) => scoreJob(job).isDirectMatch)
  }

  const listConceptJobs = memoize((conceptId: string) =>
    keepDirectMatches(
      { concepts: [conceptId] },
      [...getAffinities(conceptId).keys()].flatMap(getJobsByTag),
    ),
  )

  const listQueryJobs = (query: JobQuery) => {
    const subjectIds = listSubjectIds(query)
    if (subjectIds.length > 0) {
      // Someone who follows only a skill wants every job that asks for it.
      const askingJobs = subjectIds.every(isSkill) ? subjectIds.flatMap(getJobsByTag) : []
      return uniq([...subjectIds.flatMap((id) => listConceptJobs(id)), ...askingJobs])
    }
    const { keywords } = query
    if (keywords.length === 0) return newJobs
    return keepDirectMatches(
      { keywords },
      keywords.map((word) => stemWord(word)).flatMap(getHeadingIndex()),
    )
  }

  return { listConceptJobs, listQueryJobs }
}
