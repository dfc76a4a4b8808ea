import { idSchema, PAGE_SIZE, REPORT_REVIEW_HOURS, type ReportState } from "@sekka/contract"
import { subHours } from "date-fns"
import { and, asc, desc, gt, isNotNull, isNull, lt, sql, type SQLWrapper } from "drizzle-orm"
import { z } from "zod"
import { reviews } from "#features/reviews/tables.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { cursorInstantSchema, decodeCursor, toPage } from "#platform/http/cursor.ts"
import { presentQueuedReports } from "./presentReport.ts"
import { reports } from "./tables.ts"

const cursorSchema = z.tuple([cursorInstantSchema, idSchema])

const QUEUES = {
  open: {
    filter: isNull(reports.resolvedAt),
    sortColumn: reports.createdAt,
    order: asc,
    isAfter: gt,
  },
  resolved: {
    filter: isNotNull(reports.resolvedAt),
    sortColumn: reports.resolvedAt,
    order: desc,
    isAfter: lt,
  },
}

/** SQL: a moderator never sees a report about themselves, or about a review of their own work. */
export const isReportVisibleTo = (moderatorId: string | SQLWrapper) => sql<boolean>`(
  ${reports.targetUserId} is distinct from ${moderatorId}
  and not exists (
    select from ${reviews}
    where ${reviews.id} = ${reports.itemId} and ${reviews.subjectId} = ${moderatorId}))`

export const listReports = async (
  context: ServerContext,
  moderatorId: string,
  { state, cursor }: { state: ReportState; cursor?: string },
) => {
  const { filter, sortColumn, order, isAfter } = QUEUES[state]
  const position = decodeCursor(cursorSchema, cursor)
  const rows = await context.db
    .select()
    .from(reports)
    .where(
      and(
        filter,
        isReportVisibleTo(moderatorId),
        position ? isAfter(sql`(${sortColumn}, ${reports.id})`, sql`${position}`) : undefined,
      ),
    )
    .orderBy(order(sortColumn), order(reports.id))
    .limit(PAGE_SIZE + 1)
  const page = toPage(rows, PAGE_SIZE, (row) => [row.resolvedAt ?? row.createdAt, row.id])
  return { ...page, items: await presentQueuedReports(context, page.items) }
}

export const countOpenReports = async ({ db, clock }: DataContext, moderatorId: string) => {
  const isOpen = and(QUEUES.open.filter, isReportVisibleTo(moderatorId))
  const isPastDue = lt(reports.createdAt, subHours(clock.now(), REPORT_REVIEW_HOURS))
  return {
    open_count: await db.$count(reports, isOpen),
    overdue_count: await db.$count(reports, and(isOpen, isPastDue)),
  }
}
