import { endpoints } from "@sekka/contract"
import { presentUser } from "#features/accounts/users.ts"
import { defineRoute } from "#platform/http/route.ts"
import { cancelDeletion, requestDeletion } from "./deletionRequests.ts"

export const personalDataRoutes = [
  defineRoute(endpoints.exportPersonalData, async (context, { user }) => {
    await context.rateLimiter.consume("dataExports", user.id)
    const data: Record<string, unknown> = {}
    for (const feature of context.features)
      Object.assign(data, await feature.exportPersonalData?.(context, user.id))
    return { exported_at: context.clock.now(), data }
  }),

  defineRoute(endpoints.requestDeletion, async (context, { user }) =>
    presentUser(context, await requestDeletion(context, user)),
  ),

  defineRoute(endpoints.cancelDeletion, async (context, { user }) =>
    presentUser(context, await cancelDeletion(context, user.id)),
  ),

  defineRoute(endpoints.getSupportContact, ({ settings }) => ({ email: settings.supportEmail })),
]
