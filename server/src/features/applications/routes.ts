import { endpoints } from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { defineRoute } from "#platform/http/route.ts"
import { findVisibleApplication, getVisibleApplication } from "./applicationRecords.ts"
import { changeStatus } from "./changeStatus.ts"
import { createApplication } from "./createApplication.ts"
import { listApplications } from "./listApplications.ts"
import { applications } from "./tables.ts"

export const applicationRoutes = [
  defineRoute(endpoints.createApplication, async (context, { user, params, body }) => {
    await context.rateLimiter.consume("applications", user.id)
    const applicationId = await createApplication(context, user, params.id, body)
    return getVisibleApplication(context, user.id, applicationId)
  }),

  defineRoute(endpoints.listApplications, (context, { user, params, query }) =>
    listApplications(context, user.id, params.id, query),
  ),

  defineRoute(endpoints.getOwnApplication, async (context, { user, params }) => {
    const isOwn = and(eq(applications.jobId, params.id), eq(applications.freelancerId, user.id))
    return { application: await findVisibleApplication(context, user.id, isOwn) }
  }),

  defineRoute(endpoints.getConversationApplication, async (context, { user, params }) => {
    const isLinked = eq(applications.conversationId, params.id)
    return { application: await findVisibleApplication(context, user.id, isLinked) }
  }),

  defineRoute(endpoints.updateApplication, async (context, { user, params, body }) => {
    await changeStatus(context, user.id, params.id, body.status)
    return getVisibleApplication(context, user.id, params.id)
  }),
]
