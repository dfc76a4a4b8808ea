import { endpoints, PAGE_SIZE } from "@sekka/contract"
import { findRate } from "#features/freelancers/findRate.ts"
import { listQueryChips, parseJobQuery, suggestConceptIds, toConcepts } from "#language/index.ts"
import { defineRoute } from "#platform/http/route.ts"
import { searchJobs } from "./searchJobs.ts"

/** Offered before anything is typed: the work most often sought and hired for. */
const POPULAR_CONCEPT_IDS = [
  "accountant",
  "salesperson",
  "customer-service-agent",
  "graphic-designer",
  "software-developer",
  "social-media-specialist",
  "content-writer",
  "video-editor",
  "photographer",
  "translator",
  "teacher",
  "hr-specialist",
  "civil-engineer",
  "pharmacist",
  "driver",
  "electrician",
  "excel",
  "english",
  "photoshop",
  "logo-design",
]

export const searchRoutes = [
  defineRoute(endpoints.searchJobs, async (context, { user, query: filters, language }) => {
    const typedQuery = parseJobQuery(filters.q ?? "")
    // No job fits the rate of someone who has not set one.
    const minBudgetEgp = filters.fits_rate
      ? ((await findRate(context, user.id)) ?? Infinity)
      : undefined
    const results = await searchJobs(
      context,
      {
        viewerId: user.id,
        query: typedQuery,
        preferences: { homeCity: user.city, skillIds: [] },
        filters: { ...filters, minBudgetEgp },
      },
      { language, pageSize: PAGE_SIZE, cursor: filters.cursor },
    )
    return {
      items: results.jobs,
      next_cursor: results.nextCursor,
      count: results.count,
      is_count_capped: results.isCountCapped,
      chips: listQueryChips(typedQuery),
    }
  }),

  defineRoute(endpoints.searchSkills, (_context, { query }) => {
    const conceptIds = query.q?.trim() ? suggestConceptIds(query.q) : POPULAR_CONCEPT_IDS
    return { items: toConcepts(conceptIds.slice(0, PAGE_SIZE)), next_cursor: null }
  }),
]
