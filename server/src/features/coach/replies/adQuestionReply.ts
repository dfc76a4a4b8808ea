import { GOVERNORATE_NAMES, type Job } from "@sekka/contract"
import { memoize } from "es-toolkit"
import { getVisibleJob } from "#features/jobs/visibleJobs.ts"
import { excerptClause, splitClauses } from "#features/requirements/clauses.ts"
import { MAX_QUOTE_LENGTH } from "#features/requirements/requirement.ts"
import { createPhraseMatcher, splitPhrases, tokenize } from "#language/index.ts"
import type { Reply, Turn } from "../turn.ts"
import { CUE_PHRASES, type AdTopic } from "../understanding/cuePhrases.ts"
import { formatJobName, joinTexts, toUntranslatedText } from "../wording/composeText.ts"
import { jobMessages } from "../wording/jobMessages.ts"
import { suggestFit, suggestOpenJob, suggestPlan } from "./suggestions.ts"

const MAX_QUOTE_COUNT = 3

// The words that ask about a topic are also those with which an ad speaks of it.
const getTopicMatcher = memoize((topic: AdTopic) =>
  createPhraseMatcher(splitPhrases(CUE_PHRASES[topic]).map((phrase) => ({ phrase, value: topic }))),
)

const quoteAd = ({ description }: Job, topic: AdTopic) =>
  splitClauses(description).flatMap((clause) => {
    const [match] = getTopicMatcher(topic).findMatches(tokenize(clause), "prose")
    return match ? toUntranslatedText(excerptClause(clause, match.start, MAX_QUOTE_LENGTH)) : []
  })

const answerFromAd = (job: Job, topic: AdTopic | "scams") => {
  const name = formatJobName(job)
  const place = job.town ?? (job.city && GOVERNORATE_NAMES[job.city])
  if (topic === "scams")
    return job.scam_signs[0]
      ? jobMessages.scamWarning(job.scam_signs[0].quote)
      : jobMessages.noScamSigns
  if (topic === "location" && job.remote) return jobMessages.isRemote(name)
  if (topic === "location" && place) return jobMessages.isLocatedIn(name, place)

  const quotes = quoteAd(job, topic).slice(0, MAX_QUOTE_COUNT)
  return quotes.length > 0
    ? joinTexts([jobMessages.adSays(name), ...quotes], "\n• ")
    : jobMessages.adOmits(name)
}

/** Answers a question about one job in its ad's own words, or says that the ad does not cover it. */
export const replyFromAd = async (
  { context, user }: Turn,
  jobId: string,
  topic: AdTopic | "scams",
): Promise<Reply> => {
  const job = await getVisibleJob(context, user.id, jobId)
  return {
    text: answerFromAd(job, topic),
    jobs: [job],
    suggestions: [suggestOpenJob(jobId), suggestFit(jobId), suggestPlan(jobId)],
    state: { focusJobId: jobId },
  }
}
