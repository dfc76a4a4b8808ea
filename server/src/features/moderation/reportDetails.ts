import { PAGE_SIZE } from "@sekka/contract"
import { and, desc, eq, ne } from "drizzle-orm"
import { loadPeople } from "#features/freelancers/loadPeople.ts"
import { presentImage } from "#features/images/loadImages.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { listAvailableActions, loadSanctions } from "./availableActions.ts"
import { presentQueuedReports } from "./presentReport.ts"
import { isReportVisibleTo } from "./queue.ts"
import { moderationLog, reports, type ReportRow } from "./tables.ts"

export interface ReportKey {
  moderatorId: string
  reportId: string
}

export const selectReport = ({ db }: DataContext, { moderatorId, reportId }: ReportKey) =>
  db
    .select()
    .from(reports)
    .where(and(eq(reports.id, reportId), isReportVisibleTo(moderatorId)))

const listRelatedReports = ({ db }: DataContext, { id, targetUserId, itemId }: ReportRow) =>
  db
    .select()
    .from(reports)
    .where(
      and(
        targetUserId ? eq(reports.targetUserId, targetUserId) : eq(reports.itemId, itemId),
        ne(reports.id, id),
      ),
    )
    .orderBy(desc(reports.createdAt))
    .limit(PAGE_SIZE)

export const getReportDetails = async (context: ServerContext, key: ReportKey) => {
  const [row] = await selectReport(context, key)
  const report = requireFound(row)
  const sanctions = await loadSanctions(context, report)
  const log = await context.db
    .select()
    .from(moderationLog)
    .where(eq(moderationLog.reportId, report.id))
    .orderBy(moderationLog.sequence)
  const getPerson = await loadPeople(context, [
    report.reporterId,
    ...log.map((entry) => entry.moderatorId),
  ])

  return {
    ...getOnlyRow(await presentQueuedReports(context, [report])),
    reporter: getPerson(report.reporterId),
    evidence: report.evidence,
    images: report.images.map((image) => presentImage(context, image)),
    is_target_suspended: sanctions.isSuspended ?? false,
    is_item_taken_down: sanctions.isTakenDown ?? false,
    available_actions: listAvailableActions(report, sanctions),
    log: log.map(({ id, action, moderatorId, note, createdAt }) => ({
      id,
      action,
      moderator: getPerson(moderatorId),
      note,
      created_at: createdAt,
    })),
    related_reports: await presentQueuedReports(context, await listRelatedReports(context, report)),
  }
}
