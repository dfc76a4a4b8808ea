import { subHours } from "date-fns"
import { and, inArray, isNull, lte } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { markTargetRead } from "#features/notifications/markRead.ts"
import { notifyUsers } from "#features/notifications/notifyUser.ts"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { notificationTexts } from "./messages.ts"
import { HAS_MODERATOR_ROLE, listModerators } from "./moderators.ts"
import { isReportVisibleTo } from "./queue.ts"
import { reports } from "./tables.ts"

const REMINDER_HOURS = 20

export const notifyModerators = async (
  context: ServerContext,
  event: "newReport" | "reportDueSoon",
  reportIds: string[],
) => {
  const recipients = await context.db
    .select({ userId: users.id, reportId: reports.id })
    .from(reports)
    .innerJoin(users, and(HAS_MODERATOR_ROLE, isReportVisibleTo(users.id)))
    .where(inArray(reports.id, reportIds))
  await notifyUsers(
    context,
    recipients.map(({ userId, reportId }) => ({
      ...notificationTexts[event],
      userId,
      kind: "moderation",
      target: { type: "moderation_report", report_id: reportId },
      deduplicationKey: `${event}:${reportId}`,
    })),
  )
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
      .returning({ id: reports.id })
    const reportIds = waitingReports.map(({ id }) => id)
    await notifyModerators(context, "reportDueSoon", reportIds)
  })

/** A resolved report needs nobody's attention any more. */
export const markModeratorNotificationsRead = async (context: ServerContext, reportId: string) => {
  for (const { id } of await listModerators(context))
    await markTargetRead(context, id, { type: "moderation_report", report_id: reportId })
}
