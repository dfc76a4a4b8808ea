import { createJobQuery, type Language } from "@sekka/contract"
import { compact, maxBy } from "es-toolkit"
import { explainMatch } from "#features/search/ranking/explainMatch.ts"
import type { RankableJob } from "#features/search/ranking/rankableJob.ts"
import { createJobScorer, type SeekerPreferences } from "#features/search/ranking/scoreJob.ts"
import { describeQuery } from "./describeQuery.ts"
import { messages } from "./messages.ts"
import type { DigestRow } from "./tables.ts"

/** Says why the digest as a whole was sent. */
export const explainDigest = ({ queries, hasProfileMatch }: DigestRow, language: Language) => {
  const [bestQuery, ...otherQueries] = queries
  if (!bestQuery) return messages.becauseProfile[language]
  const following = compact([
    messages.becauseFollowing[language],
    describeQuery(bestQuery, language).label,
    otherQueries.length > 0 && messages.otherSearchCount(otherQueries.length)[language],
  ]).join(" ")
  return hasProfileMatch ? following + messages.alsoProfile[language] : following
}

/** Says why one job is in the digest, as the coach would for the search that it matches best. */
export const explainDigestJob = (
  digest: DigestRow,
  job: RankableJob,
  preferences: SeekerPreferences,
  language: Language,
) => {
  const matches = digest.queries
    .map((query) => ({
      query,
      ...createJobScorer(query, preferences, new Date(digest.sentOn))(job),
    }))
    .filter(({ isDirectMatch }) => isDirectMatch)
  const query = maxBy(matches, ({ score }) => score)?.query

  const reason = explainMatch(job, query ?? createJobQuery(), preferences, language)
  if (reason) return reason
  return query
    ? `${messages.matchesSearch[language]} ${describeQuery(query, language).label}`
    : messages.matchesProfile[language]
}
