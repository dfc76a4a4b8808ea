import { endpoints } from "@sekka/contract"
import { markTargetRead } from "#features/notifications/markRead.ts"
import { defineRoute } from "#platform/http/route.ts"
import { hideJob, listMutedTraits, muteJobTrait, unhideJob, unmuteJobTrait } from "./feedback.ts"
import { getDigest, listDigests } from "./readDigests.ts"
import {
  createSavedSearch,
  deleteSavedSearch,
  listSavedSearches,
  presentSavedSearch,
} from "./savedSearches.ts"

export const digestRoutes = [
  defineRoute(endpoints.createSavedSearch, async (context, { user, body, language }) =>
    presentSavedSearch(await createSavedSearch(context, user.id, body), language),
  ),

  defineRoute(endpoints.listSavedSearches, async (context, { user, language }) => {
    const rows = await listSavedSearches(context, user.id)
    return { items: rows.map((row) => presentSavedSearch(row, language)), next_cursor: null }
  }),

  defineRoute(endpoints.deleteSavedSearch, async (context, { user, params }) => {
    await deleteSavedSearch(context, user.id, params.id)
    return {}
  }),

  defineRoute(endpoints.listDigests, (context, { user, query, language }) =>
    listDigests(context, user.id, language, query.cursor),
  ),

  defineRoute(endpoints.getDigest, async (context, { user, params, language }) => {
    const digest = await getDigest(context, user, params.id, language)
    await markTargetRead(context, user.id, { type: "digest", digest_id: digest.id })
    return digest
  }),

  defineRoute(endpoints.hideJob, async (context, { user, params }) => {
    await hideJob(context, user.id, params.id)
    return {}
  }),

  defineRoute(endpoints.unhideJob, async (context, { user, params }) => {
    await unhideJob(context, user.id, params.id)
    return {}
  }),

  defineRoute(endpoints.muteJobTrait, async (context, { user, params, body }) => {
    await muteJobTrait(context, user.id, body.job_id, params.id)
    return {}
  }),

  defineRoute(endpoints.unmuteJobTrait, async (context, { user, params }) => {
    await unmuteJobTrait(context, user.id, params.id)
    return {}
  }),

  defineRoute(endpoints.listMutedJobTraits, async (context, { user, language }) => {
    const traits = await listMutedTraits(context, user.id)
    return {
      items: traits.map(({ id, label }) => ({ id, label: label[language] })),
      next_cursor: null,
    }
  }),
]
