import { endpoints, type ReportedItem } from "@sekka/contract"
import { InvalidInputError } from "#platform/http/apiErrors.ts"
import { defineRoute } from "#platform/http/route.ts"
import { createReport } from "./createReport.ts"
import { decideReport } from "./decideReport.ts"
import { messages } from "./messages.ts"
import { presentReport } from "./presentReport.ts"
import { countOpenReports, listReports } from "./queue.ts"
import { getReportDetails } from "./reportDetails.ts"
import { findUnreadWarning } from "./warnings.ts"

const toProfileItem = (userId: string | undefined): ReportedItem => {
  if (!userId) throw new InvalidInputError({ target_user_id: messages.targetRequired })
  return { type: "profile", id: userId }
}

export const moderationRoutes = [
  defineRoute(endpoints.createReport, async (context, { user, body }) => {
    const item = body.item ?? toProfileItem(body.target_user_id)
    return presentReport(await createReport(context, user.id, item, body))
  }),

  defineRoute(endpoints.getUnreadWarning, async (context, { user, language }) => ({
    warning: await findUnreadWarning(context, user.id, language),
  })),

  defineRoute(endpoints.listReports, (context, { user, query }) =>
    listReports(context, user.id, query),
  ),

  defineRoute(endpoints.countOpenReports, (context, { user }) =>
    countOpenReports(context, user.id),
  ),

  defineRoute(endpoints.getReport, (context, { user, params }) =>
    getReportDetails(context, { moderatorId: user.id, reportId: params.id }),
  ),

  defineRoute(endpoints.decideReport, async (context, { user, params, body }) => {
    const key = { moderatorId: user.id, reportId: params.id }
    await decideReport(context, key, body)
    return getReportDetails(context, key)
  }),
]
