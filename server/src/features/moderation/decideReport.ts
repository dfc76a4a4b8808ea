import {
  reportOutcomeSchema,
  type ModerationAction,
  type ModerationDecision,
  type ReportOutcome,
} from "@sekka/contract"
import { eq } from "drizzle-orm"
import { isSubset } from "es-toolkit"
import { notifyUser } from "#features/notifications/notifyUser.ts"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { ApiError, requireFound } from "#platform/http/apiErrors.ts"
import { applyAction } from "./applyAction.ts"
import { listAvailableActions, loadSanctions } from "./availableActions.ts"
import { messages, notificationTexts } from "./messages.ts"
import { markModeratorNotificationsRead } from "./notifyModerators.ts"
import { selectReport, type ReportKey } from "./reportDetails.ts"
import { moderationLog, reports, type ReportRow } from "./tables.ts"

/** The reporter learns whether action was taken, never which. */
const describeOutcome = ({ itemType }: ReportRow, outcome: ReportOutcome) => {
  if (itemType === "coach_reply") return notificationTexts.coachReplyReviewed
  return outcome === "dismiss" ? notificationTexts.reportDismissed : notificationTexts.reportUpheld
}

const resolveReport = async (context: ServerContext, report: ReportRow, outcome: ReportOutcome) => {
  await context.db
    .update(reports)
    .set({ outcome, resolvedAt: context.clock.now() })
    .where(eq(reports.id, report.id))
  await markModeratorNotificationsRead(context, report.id)
  await notifyUser(context, {
    ...describeOutcome(report, outcome),
    userId: report.reporterId,
    kind: "report",
    target: null,
  })
}

/** The row lock makes the second of two racing moderators find the report resolved. */
export const decideReport = (
  outerContext: ServerContext,
  key: ReportKey,
  decision: ModerationDecision,
) =>
  withTransaction(outerContext, async (context) => {
    const [row] = await selectReport(context, key).for("no key update")
    const report = requireFound(row)
    const outcome = reportOutcomeSchema.safeParse(decision.action).data
    if (outcome && report.resolvedAt)
      throw new ApiError(409, "already_resolved", messages.alreadyResolved)

    const actions: ModerationAction[] = [decision.action]
    if (decision.with_take_down) actions.push("take_down")
    if (!isSubset(listAvailableActions(report, await loadSanctions(context, report)), actions))
      throw new ApiError(409, "action_unavailable", messages.actionUnavailable)

    for (const action of actions) {
      await applyAction(context, report, action, decision.note)
      await context.db
        .insert(moderationLog)
        .values({ ...key, action, note: decision.note, createdAt: context.clock.now() })
    }
    if (outcome) await resolveReport(context, report, outcome)
  })
