import { createJobQuery, type JobQuery } from "@sekka/contract"
import { compact, uniq } from "es-toolkit"
import { searchJobs } from "#features/search/searchJobs.ts"
import { findConcepts, hasSubject, listQueryChips, toConcepts } from "#language/index.ts"
import type { Reply, Turn } from "../turn.ts"
import { joinTexts } from "../wording/composeText.ts"
import { searchMessages } from "../wording/searchMessages.ts"
import { toJobSearch } from "./jobSearch.ts"
import {
  FIND_JOBS,
  MORE_JOBS,
  PASTE_JOB,
  suggestAdvice,
  suggestFirstFit,
  suggestPay,
  suggestSearch,
} from "./suggestions.ts"
import { suggestWiderSearches } from "./widenSearch.ts"

const PAGE_SIZE = 10
const FEW_RESULTS = 3
const COMMON_OCCUPATION_IDS = ["customer-service-agent", "salesperson", "accountant"]

type Results = Awaited<ReturnType<typeof searchJobs>>

const findJobs = (turn: Turn, query: JobQuery, cursor?: string) =>
  searchJobs(turn.context, toJobSearch(turn, query), {
    language: turn.language,
    pageSize: PAGE_SIZE,
    cursor,
  })

/** Suggests the person's own field first, then the work that Egypt hires for most. */
export const suggestKindsOfWork = ({ aboutMe }: Turn, query = createJobQuery()) => {
  const ownIds = findConcepts(`${aboutMe.experience}\n${aboutMe.education}`, "title")
    .filter(({ kind }) => kind !== "skill")
    .map(({ id }) => id)
  return toConcepts(uniq([...ownIds, ...COMMON_OCCUPATION_IDS])).map(({ id, name }) =>
    suggestSearch(name, { ...query, concepts: [id] }),
  )
}

export const askForKindOfWork = (turn: Turn): Reply => ({
  text: searchMessages.askForWork,
  suggestions: suggestKindsOfWork(turn),
  state: { query: null, nextCursor: null },
})

const presentResults = (query: JobQuery, { jobs, nextCursor }: Results): Omit<Reply, "text"> => ({
  jobs,
  query,
  state: { query, nextCursor, focusJobId: null, listedJobIds: jobs.map(({ id }) => id) },
  suggestions: jobs[0]
    ? compact([
        nextCursor !== null && MORE_JOBS,
        suggestFirstFit(jobs[0].id),
        hasSubject(query) && suggestPay(query),
        suggestAdvice("cv"),
      ])
    : [FIND_JOBS, PASTE_JOB],
})

const describeAmpleResults = (query: JobQuery, { directCount, isCountCapped }: Results) => {
  if (!hasSubject(query) && query.keywords.length === 0) return searchMessages.foundNewest
  return isCountCapped ? searchMessages.foundCountless : searchMessages.foundMany(directCount)
}

/** Unknown words that no ad has are usually conversation, as in «من البيت عشان عندي بيبي». */
const replyWithoutKeywords = async (turn: Turn, query: JobQuery): Promise<Reply> => {
  const knownQuery = { ...query, keywords: [] }
  if (listQueryChips(knownQuery).length === 0)
    return { text: searchMessages.workNotRecognized, suggestions: suggestKindsOfWork(turn) }

  const reply = await replyWithSearch(turn, knownQuery)
  return { ...reply, text: joinTexts([searchMessages.keywordsDropped, reply.text]) }
}

export const replyWithSearch = async (turn: Turn, query: JobQuery): Promise<Reply> => {
  const results = await findJobs(turn, query)
  const { directCount, jobs } = results
  if (jobs.length === 0 && !hasSubject(query) && query.keywords.length > 0)
    return replyWithoutKeywords(turn, query)

  const reply = presentResults(query, results)
  if (directCount >= FEW_RESULTS) return { ...reply, text: describeAmpleResults(query, results) }

  const widerSearches = await suggestWiderSearches(turn, query, directCount)
  return {
    ...reply,
    text: joinTexts([
      directCount === 0 ? searchMessages.foundNone : searchMessages.foundFew(directCount),
      jobs.length > directCount && searchMessages.relatedFollows,
      widerSearches.length > 0 ? searchMessages.canWiden : searchMessages.canFollow,
    ]),
    suggestions: [...widerSearches, ...reply.suggestions],
  }
}

export const replyWithMore = async (turn: Turn): Promise<Reply> => {
  const { query, nextCursor } = turn.state
  if (!query) return askForKindOfWork(turn)

  const results = await findJobs(turn, query, nextCursor ?? undefined)
  if (nextCursor && results.jobs.length > 0)
    return { ...presentResults(query, results), text: searchMessages.moreResults }

  const widerSearches = await suggestWiderSearches(turn, query, results.directCount)
  return {
    query,
    text: joinTexts([
      searchMessages.noMoreResults,
      widerSearches.length > 0 ? searchMessages.canWiden : searchMessages.canFollow,
    ]),
    suggestions: [...widerSearches, FIND_JOBS, PASTE_JOB],
  }
}
