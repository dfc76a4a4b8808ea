import type { ApplicationStatus, NotificationTarget } from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { openConversation } from "#features/conversations/openConversation.ts"
import { notifyUser } from "#features/notifications/notifyUser.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { ApiError, requireFound } from "#platform/http/apiErrors.ts"
import {
  hasDeal,
  isApplicationVisibleTo,
  selectApplications,
  type ApplicationRecord,
} from "./applicationRecords.ts"
import { messages, notificationTexts } from "./messages.ts"
import { applications } from "./tables.ts"

const lockApplication = async (context: DataContext, viewerId: string, applicationId: string) => {
  const [record] = await selectApplications(
    context,
    and(eq(applications.id, applicationId), isApplicationVisibleTo(viewerId)),
  ).for("no key update", { of: applications })
  return requireFound(record)
}

/** Withdrawing is the applicant's decision; every other status is the hirer's. */
const assertMaySetStatus = (
  record: ApplicationRecord,
  userId: string,
  status: ApplicationStatus,
) => {
  const isHirer = userId === record.hirerId
  if (status === "withdrawn" && isHirer)
    throw new ApiError(403, "applicant_only", messages.applicantOnly)
  if (status !== "withdrawn" && !isHirer) throw new ApiError(403, "hirer_only", messages.hirerOnly)
}

const assertNotFinal = (record: ApplicationRecord) => {
  if (record.application.status === "withdrawn")
    throw new ApiError(409, "application_withdrawn", messages.withdrawn)
  if (hasDeal(record)) throw new ApiError(409, "deal_agreed", messages.dealAgreed)
}

const getNotificationTarget = ({ application }: ApplicationRecord): NotificationTarget => {
  const { status, jobId, conversationId } = application
  if (status === "withdrawn") return { type: "applications", job_id: jobId }
  if (status === "shortlisted" && conversationId)
    return { type: "chat", conversation_id: conversationId }
  return { type: "job", job_id: jobId }
}

/** Replaces the earlier notification, so that an undone decline does not stay in the inbox. */
const notifyOtherParty = (context: ServerContext, actorId: string, record: ApplicationRecord) => {
  const { application, applicant, hirerId, jobTitle } = record
  const facts = { jobTitle, applicantName: applicant.name, priceEgp: application.priceEgp }
  return notifyUser(
    context,
    {
      ...notificationTexts[application.status](facts),
      userId: actorId === hirerId ? applicant.id : hirerId,
      actorId,
      kind: "application",
      target: getNotificationTarget(record),
      deduplicationKey: `application:${application.id}`,
    },
    { onDuplicate: "replace" },
  )
}

/** Setting the current status again changes nothing, so a repeated request is safe. */
export const changeStatus = (
  outerContext: ServerContext,
  userId: string,
  applicationId: string,
  status: ApplicationStatus,
) =>
  withTransaction(outerContext, async (context) => {
    const record = await lockApplication(context, userId, applicationId)
    assertMaySetStatus(record, userId, status)
    if (record.application.status === status) return
    assertNotFinal(record)

    const { jobId, freelancerId } = record.application
    let { conversationId } = record.application
    if (status === "shortlisted")
      conversationId ??= await openConversation(context, {
        hirerId: record.hirerId,
        freelancerId,
        jobId,
      })

    const application = getOnlyRow(
      await context.db
        .update(applications)
        .set({ status, conversationId })
        .where(eq(applications.id, applicationId))
        .returning(),
    )
    await notifyOtherParty(context, userId, { ...record, application })
  })
