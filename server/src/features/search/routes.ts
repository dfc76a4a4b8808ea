import { endpoints, PAGE_SIZE } from "@sekka/contract"
import { suggestConceptIds, toConcepts } from "#language/index.ts"
import { defineRoute } from "#platform/http/route.ts"
import { searchByFilters } from "./searchByFilters.ts"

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
  defineRoute(endpoints.searchJobs, (context, { user, query, language }) =>
    searchByFilters(context, user, query, language),
  ),

  defineRoute(endpoints.searchSkills, (_context, { query }) => {
    const conceptIds = query.q?.trim() ? suggestConceptIds(query.q) : POPULAR_CONCEPT_IDS
    return { items: toConcepts(conceptIds.slice(0, PAGE_SIZE)), next_cursor: null }
  }),
]
