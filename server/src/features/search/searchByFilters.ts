import { PAGE_SIZE, type JobFilters, type JobQuery, type Language } from "@sekka/contract"
import { loadAboutMe } from "#features/aboutMe/aboutMeRecords.ts"
import type { UserRow } from "#features/accounts/tables.ts"
import { findRate } from "#features/freelancers/findRate.ts"
import { loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import {
  hasSubject,
  listQueryChips,
  parseJobQuery,
  removeQueryChip,
  suggestConceptIds,
} from "#language/index.ts"
import type { DataContext } from "#platform/context.ts"
import { countJobs, searchJobs } from "./searchJobs.ts"
import { addFiltersToQuery } from "./strictFilters.ts"

/** Reads the unknown words of a query as the start of a concept's name, as in "accou". */
const completeKeywords = (query: JobQuery) => {
  const [conceptId] = hasSubject(query) ? [] : suggestConceptIds(query.keywords.join(" "))
  return conceptId === undefined ? null : { ...query, concepts: [conceptId], keywords: [] }
}

/** Answers the Jobs tab: text that may be half typed, and filters that every result must meet. */
export const searchByFilters = async (
  context: DataContext,
  user: UserRow,
  { q = "", without = [], cursor, ...choices }: JobFilters & { cursor?: string },
  language: Language,
) => {
  const aboutMe = await loadAboutMe(context, user.id)
  // No job fits the rate of someone who has not set one.
  const minBudgetEgp = choices.fits_rate
    ? ((await findRate(context, user.id)) ?? Infinity)
    : undefined
  const filters = { ...choices, minBudgetEgp }
  const toSearch = (query: JobQuery) => ({
    viewerId: user.id,
    query,
    filters,
    preferences: { homeCity: user.city, skillIds: aboutMe.skills.map(({ id }) => id) },
  })

  const typedQuery = parseJobQuery(q)
  const completedQuery = completeKeywords(typedQuery)
  const isHalfTyped = completedQuery && (await countJobs(context, toSearch(typedQuery))).count === 0
  const query = without.reduce(removeQueryChip, isHalfTyped ? completedQuery : typedQuery)

  const results = await searchJobs(context, toSearch(query), {
    language,
    pageSize: PAGE_SIZE,
    cursor,
  })
  const reasonsById = new Map(results.jobs.map(({ id, reason }) => [id, reason]))
  const jobs = await loadVisibleJobs(context, user.id, [...reasonsById.keys()])
  const effectiveQuery = addFiltersToQuery(query, filters)
  const effectiveChipIds = listQueryChips(effectiveQuery).map((chip) => chip.id)
  return {
    items: jobs.map((job) => ({ ...job, reason: reasonsById.get(job.id) ?? null })),
    next_cursor: results.nextCursor,
    count: results.directCount,
    is_count_capped: results.isCountCapped,
    chips: listQueryChips(query).filter((chip) => effectiveChipIds.includes(chip.id)),
    query: effectiveQuery,
  }
}
