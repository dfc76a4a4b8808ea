import { subHours } from "date-fns"
import { and, isNull, lte } from "drizzle-orm"
import { markTargetRead } from "#features/notifications/markRead.ts"
import { notifyUsers, type NewNotification } from "#features/notifications/notifyUser.ts"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { notificationTexts } from "./messages.ts"
import { listModerators } from "./moderators.ts"
import { reports, type ReportRow } from "./tables.ts"

const REMINDER_HOURS = 20

/** A moderator is never told of a report about themselves. */
export const notifyModerators = async (
  context: ServerContext,
  event: "newReport" | "reportDueSoon",
  subjectReports: Pick<ReportRow, "id" | "targetUserId">[],
) => {
  const moderators = await listModerators(context)
  const notifications = subjectReports.flatMap((report) =>
    moderators
      .filter((moderator) => moderator.id !== report.targetUserId)
      .map((moderator): NewNotification => ({
        ...notificationTexts[event],
        userId: moderator.id,
        kind: "moderation",
        target: { type: "moderation_report", report_id: report.id },
        deduplicationKey: `${event}:${report.id}`,
      })),
  )
  await notifyUsers(context, notifications)
}

export const remindModerators = (outerContext: ServerContext) =>
  withTransaction(outerContext, async (context) => {
    const now = context.clock.now()
    const waitingReports = await context.db
      .update(reports)
      .set({ remindedAt: now })
      .where(
        and(
          isNull(reports.resolvedAt),
          isNull(reports.remindedAt),
          lte(reports.createdAt, subHours(now, REMINDER_HOURS)),
        ),
      )
      .returning({ id: reports.id, targetUserId: reports.targetUserId })
    await notifyModerators(context, "reportDueSoon", waitingReports)
  })

/** A resolved report needs nobody's attention any more. */
export const markModeratorNotificationsRead = async (context: ServerContext, reportId: string) => {
  for (const { id } of await listModerators(context))
    await markTargetRead(context, id, { type: "moderation_report", report_id: reportId })
}
