import type { JobQuery } from "@sekka/contract"
import { maxBy, memoize, sumBy } from "es-toolkit"
import { MIN_DEFINING_WEIGHT, type JobTags } from "#features/jobs/tagging/jobTags.ts"
import { getConcept, listContentStems, stemWord } from "#language/index.ts"
import { memoizeWeakly } from "#platform/memoizeWeakly.ts"
import { listQueryTargets, type QueryTarget } from "./queryTargets.ts"
import { listHeadingStems, type RankableJob } from "./rankableJob.ts"

export interface JobScore {
  /** Higher is better; 0 means that the job must not be offered. */
  score: number
  /** Whether the job is the work asked for, rather than related work. */
  isDirectMatch: boolean
}

export const NO_MATCH: JobScore = { score: 0, isDirectMatch: false }

const MIN_RELATED_MATCH = 0.3
const MIN_DIRECT_MATCH = 0.66
const MIN_AFFINITY_OF_SAME_CONCEPT = 0.95
/** An ad that mentions a skill asks for it, while one that mentions a doctor may only work with one. */
const MENTION_FACTOR = { sameSkill: 1.3, other: 0.7 }
const SUPPORT_WEIGHT = 0.22
const OTHER_TARGETS_WEIGHT = 0.45
const KEYWORD_WEIGHT = 0.2
const WORDING_WEIGHT = 0.08
const KEYWORDS_IN_TEXT_SCORE = 0.5

/** Finds the tag that best answers the target, and adds a little for each other tag that agrees. */
const matchTarget = (target: QueryTarget, tags: JobTags) => {
  let best = 0
  let total = 0
  let hasSameSkill = false
  for (const id in tags) {
    const affinity = target.affinities.get(id)
    if (affinity === undefined) continue
    const weight = tags[id] ?? 0
    const isSameSkill = target.isSkill && affinity >= MIN_AFFINITY_OF_SAME_CONCEPT
    const mentionFactor = isSameSkill ? MENTION_FACTOR.sameSkill : MENTION_FACTOR.other
    best = Math.max(best, affinity * weight * (weight >= MIN_DEFINING_WEIGHT ? 1 : mentionFactor))
    total += affinity * weight
    hasSameSkill ||= isSameSkill
  }
  return {
    strength: target.importance * (best + SUPPORT_WEIGHT * Math.tanh(Math.max(0, total - best))),
    isAnswer:
      target.isSufficient && (hasSameSkill || target.importance * best >= MIN_RELATED_MATCH),
    isDirect:
      (hasSameSkill && target.importance === 1) || target.importance * best >= MIN_DIRECT_MATCH,
  }
}

const getHeadingStems = memoizeWeakly(listHeadingStems)

const getNameStems = memoize((conceptId: string) =>
  listContentStems(getConcept(conceptId)?.name.en ?? ""),
)

const getShareInHeading = (stems: string[], job: RankableJob) => {
  if (stems.length === 0) return 0
  const headingStems = job.headingStems ?? getHeadingStems(job)
  return stems.filter((stem) => headingStems.includes(stem)).length / stems.length
}

const scoreByKeywords = (keywordStems: string[], job: RankableJob): JobScore => {
  const share = keywordStems.length === 0 ? 1 : getShareInHeading(keywordStems, job)
  const score = Math.max(share, job.hasKeywordsInText ? KEYWORDS_IN_TEXT_SCORE : 0)
  const isDirectMatch = share === 1 || job.hasKeywordsInText === true
  return score >= KEYWORDS_IN_TEXT_SCORE ? { score, isDirectMatch } : NO_MATCH
}

/** Creates a function that tells how well a job is the work asked for. About 1 is a full match. */
export const createRelevanceScorer = (query: JobQuery) => {
  const targets = listQueryTargets(query)
  const keywordStems = query.keywords.map(stemWord)
  const wordings = [
    ...query.wording.map(listContentStems),
    ...query.concepts.filter(getConcept).map((id) => getNameStems(id)),
  ]

  return (job: RankableJob): JobScore => {
    if (targets.length === 0) return scoreByKeywords(keywordStems, job)

    const matches = targets.map((target) => matchTarget(target, job.tags))
    const answers = matches.filter((match) => match.isAnswer)
    const best = maxBy(answers, (match) => match.strength)
    if (!best) return NO_MATCH

    const otherStrength = sumBy(matches, (match) => match.strength) - best.strength
    const sharedWordings = wordings.filter((stems) => getShareInHeading(stems, job) === 1)
    const bonus =
      OTHER_TARGETS_WEIGHT * Math.tanh(otherStrength) +
      KEYWORD_WEIGHT * getShareInHeading(keywordStems, job) +
      WORDING_WEIGHT * Math.tanh(sharedWordings.length)
    return {
      score: best.strength * (1 + bonus),
      isDirectMatch: answers.some((match) => match.isDirect),
    }
  }
}
