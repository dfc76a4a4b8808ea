import type { JobQuery } from "@sekka/contract"
import { sum } from "es-toolkit"
import type { JobTags } from "#features/jobs/tagging/jobTags.ts"
import { getConcept, listContentStems, stemWord } from "#language/index.ts"
import { listQueryTargets, type QueryTarget } from "./queryTargets.ts"
import type { RankableJob } from "./rankableJob.ts"

const SUPPORT_WEIGHT = 0.2
const OTHER_TARGETS_WEIGHT = 0.45
const KEYWORD_WEIGHT = 0.2
const WORDING_WEIGHT = 0.08
const KEYWORDS_IN_TEXT_RELEVANCE = 0.5

/** Scores the tag that best answers the target, plus a little for each other tag that agrees. */
const matchTarget = ({ affinities }: QueryTarget, tags: JobTags) => {
  let best = 0
  let total = 0
  for (const id in tags) {
    const match = (affinities.get(id) ?? 0) * (tags[id] ?? 0)
    best = Math.max(best, match)
    total += match
  }
  return best + SUPPORT_WEIGHT * Math.tanh(total - best)
}

// The digest scores each job against thousands of queries.
const headingStemsByJob = new WeakMap<RankableJob, string[]>()

const getHeadingStems = (job: RankableJob) => {
  const stems = headingStemsByJob.get(job) ?? listContentStems(`${job.title}\n${job.company ?? ""}`)
  headingStemsByJob.set(job, stems)
  return stems
}

const getShareFound = (stems: string[], headingStems: string[]) =>
  stems.length === 0 ? 0 : stems.filter((stem) => headingStems.includes(stem)).length / stems.length

/** Creates a function that tells how well a job is the work asked for. About 1 is a full match. */
export const createRelevanceScorer = (query: JobQuery) => {
  const targets = listQueryTargets(query)
  const keywordStems = query.keywords.map(stemWord)
  const names = query.concepts.flatMap((id) => getConcept(id)?.name.en ?? [])
  const wordings = [...query.wording, ...names].map(listContentStems)

  return (job: RankableJob) => {
    if (targets.length === 0 && keywordStems.length === 0) return 1
    const headingStems = getHeadingStems(job)
    const keywordShare = getShareFound(keywordStems, headingStems)
    if (targets.length === 0) {
      return Math.max(keywordShare, job.hasKeywordsInText ? KEYWORDS_IN_TEXT_RELEVANCE : 0)
    }

    const matches = targets.map((target) => target.importance * matchTarget(target, job.tags))
    const best = Math.max(...matches.filter((_, index) => targets[index]?.isSufficient))
    const hasWording = wordings.some((stems) => getShareFound(stems, headingStems) === 1)
    const bonus =
      OTHER_TARGETS_WEIGHT * Math.tanh(sum(matches) - best) +
      KEYWORD_WEIGHT * keywordShare +
      (hasWording ? WORDING_WEIGHT : 0)
    return best * (1 + bonus)
  }
}
