import type { ReportedItem, ReportFields } from "@sekka/contract"
import { isNull } from "drizzle-orm"
import type { ServerContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { computeHash } from "#platform/hashing.ts"
import { InvalidInputError } from "#platform/http/apiErrors.ts"
import { collectEvidence } from "./collectEvidence.ts"
import { detachCopies, stageCopies } from "./evidenceImages.ts"
import { messages } from "./messages.ts"
import { notifyModerators } from "./notifyModerators.ts"
import { reports } from "./tables.ts"

/** Stores a report with a copy of `item`, or returns the reporter's identical open report. */
export const createReport = async (
  outerContext: ServerContext,
  reporterId: string,
  item: ReportedItem,
  { reason, details }: ReportFields,
) => {
  const collected = await collectEvidence(outerContext, reporterId, item)
  const { targetUserId, evidence, imageIds = [] } = collected
  if (targetUserId === reporterId)
    throw new InvalidInputError({ target_user_id: messages.cannotReportSelf })
  await outerContext.rateLimiter.consume("reports", reporterId)
  const images = await stageCopies(outerContext, imageIds)

  return withTransaction(outerContext, async (context) => {
    const rows = await context.db
      .insert(reports)
      .values({
        reporterId,
        targetUserId,
        itemType: item.type,
        itemId: item.id,
        reason,
        details,
        evidence,
        images,
        contentHash: computeHash(JSON.stringify([item, reason, details, collected])),
        createdAt: context.clock.now(),
      })
      // An update that changes nothing, so that the stored report is returned.
      .onConflictDoUpdate({
        target: [reports.reporterId, reports.contentHash],
        targetWhere: isNull(reports.resolvedAt),
        set: { reason },
      })
      .returning()
    const report = getOnlyRow(rows)
    await detachCopies(context, report.images)
    await notifyModerators(context, "newReport", [report.id])
    return report
  })
}
