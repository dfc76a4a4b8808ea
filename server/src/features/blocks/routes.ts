import { endpoints } from "@sekka/contract"
import { defineRoute } from "#platform/http/route.ts"
import { blockUser, listBlocks, unblockUser } from "./blocks.ts"

export const blockRoutes = [
  defineRoute(endpoints.blockUser, async (context, { user, body }) => {
    await blockUser(context, user.id, body.user_id)
    return {}
  }),

  defineRoute(endpoints.listBlocks, (context, { user, query }) =>
    listBlocks(context, user.id, query.cursor),
  ),

  defineRoute(endpoints.unblockUser, async (context, { user, params }) => {
    await unblockUser(context, user.id, params.user_id)
    return {}
  }),
]
