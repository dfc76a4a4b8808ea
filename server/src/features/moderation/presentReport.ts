import { REPORT_REVIEW_HOURS, type ReportState } from "@sekka/contract"
import { addHours, differenceInMinutes } from "date-fns"
import { loadPeople } from "#features/freelancers/loadPeople.ts"
import type { ServerContext } from "#platform/context.ts"
import type { ReportRow } from "./tables.ts"

const getState = ({ resolvedAt }: ReportRow): ReportState => (resolvedAt ? "resolved" : "open")

export const presentReport = (report: ReportRow) => ({
  id: report.id,
  reporter_id: report.reporterId,
  target_user_id: report.targetUserId,
  item: { type: report.itemType, id: report.itemId },
  reason: report.reason,
  details: report.details,
  state: getState(report),
  created_at: report.createdAt,
  due_at: addHours(report.createdAt, REPORT_REVIEW_HOURS),
})

export const presentQueuedReports = async (context: ServerContext, rows: ReportRow[]) => {
  const now = context.clock.now()
  const getPerson = await loadPeople(
    context,
    rows.flatMap((row) => row.targetUserId ?? []),
  )
  return rows.map((row) => {
    const report = presentReport(row)
    return {
      ...report,
      target: row.targetUserId ? getPerson(row.targetUserId) : null,
      job_title: row.evidence.type === "job" ? row.evidence.title : null,
      outcome: row.outcome,
      minutes_left: differenceInMinutes(report.due_at, now, { roundingMethod: "floor" }),
      is_overdue: report.state === "open" && report.due_at < now,
    }
  })
}
