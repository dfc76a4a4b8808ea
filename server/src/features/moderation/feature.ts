import { SANCTIONS } from "@sekka/contract"
import { and, eq, inArray } from "drizzle-orm"
import type { Feature } from "#platform/feature.ts"
import { remindModerators } from "./notifyModerators.ts"
import { presentReport } from "./presentReport.ts"
import { deleteExpiredReports } from "./retention.ts"
import { moderationRoutes } from "./routes.ts"
import { moderationLog, reports } from "./tables.ts"

// Erasure has no step here: reports are evidence, and stay until their retention period ends.
export const moderationFeature: Feature = {
  routes: moderationRoutes,
  sweeps: [
    { name: "remind_moderators", schedule: "*/5 * * * *", run: remindModerators },
    { name: "delete_expired_reports", schedule: "37 * * * *", run: deleteExpiredReports },
  ],

  // Reports about the user are left out, because their content would identify the reporter.
  async exportPersonalData({ db }, userId) {
    const ownReports = await db.select().from(reports).where(eq(reports.reporterId, userId))
    const sanctions = await db
      .select({
        action: moderationLog.action,
        note: moderationLog.note,
        created_at: moderationLog.createdAt,
      })
      .from(moderationLog)
      .innerJoin(reports, eq(reports.id, moderationLog.reportId))
      .where(and(eq(reports.targetUserId, userId), inArray(moderationLog.action, SANCTIONS)))
      .orderBy(moderationLog.sequence)
    return { reports_made: ownReports.map(presentReport), sanctions }
  },
}
