import { hasAgreedDeal } from "@sekka/contract"
import { and, eq, or, sql, type SQL } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import { conversations } from "#features/conversations/tables.ts"
import { freelancerProfiles } from "#features/freelancers/tables.ts"
import { loadImages } from "#features/images/loadImages.ts"
import { jobs } from "#features/jobs/tables.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { applications } from "./tables.ts"

/** SQL: the viewer is the applicant or the hirer, and may see the other of the two. */
export const isApplicationVisibleTo = (viewerId: string) =>
  or(
    and(eq(applications.freelancerId, viewerId), isUserVisibleTo(viewerId, jobs.ownerId)),
    and(eq(jobs.ownerId, viewerId), isUserVisibleTo(viewerId, applications.freelancerId)),
  )

/** Selects applications with what is shown of their job, applicant and deal. */
export const selectApplications = ({ db }: DataContext, condition: SQL | undefined) =>
  db
    .select({
      application: applications,
      // A check constraint guarantees that a post has an owner.
      hirerId: sql<string>`${jobs.ownerId}`,
      jobTitle: jobs.title,
      applicant: { id: users.id, name: users.name, city: users.city },
      profile: freelancerProfiles,
      dealState: conversations.dealState,
    })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .innerJoin(users, eq(users.id, applications.freelancerId))
    .innerJoin(freelancerProfiles, eq(freelancerProfiles.userId, applications.freelancerId))
    .leftJoin(conversations, eq(conversations.id, applications.conversationId))
    .where(condition)

export type ApplicationRecord = Awaited<ReturnType<typeof selectApplications>>[number]

export const hasDeal = ({ dealState }: ApplicationRecord) =>
  dealState !== null && hasAgreedDeal(dealState)

export const presentApplications = async (context: ServerContext, records: ApplicationRecord[]) => {
  const { findImage, listImages } = await loadImages(
    context,
    records.flatMap(({ application, profile }) => [profile.photoId, ...application.portfolioIds]),
  )
  return records.map((record) => {
    const { application, applicant, profile } = record
    return {
      id: application.id,
      job_id: application.jobId,
      job_title: record.jobTitle,
      freelancer_id: application.freelancerId,
      freelancer: {
        ...applicant,
        photo: profile.takenDownAt ? null : findImage(profile.photoId),
        headline: profile.takenDownAt ? "" : profile.headline,
        rating_avg: profile.ratingAverage,
        review_count: profile.reviewCount,
        has_public_profile: profile.isPublished,
      },
      price_egp: application.priceEgp,
      note: application.note,
      portfolio_ids: application.portfolioIds,
      portfolio: listImages(application.portfolioIds),
      questions: application.questions,
      answers: application.answers,
      status: application.status,
      conversation_id: application.conversationId,
      has_deal: hasDeal(record),
      created_at: application.createdAt,
    }
  })
}

/** Returns the application that meets `condition` if the viewer may see it, and otherwise null. */
export const findVisibleApplication = async (
  context: ServerContext,
  viewerId: string,
  condition: SQL | undefined,
) => {
  const records = await selectApplications(
    context,
    and(condition, isApplicationVisibleTo(viewerId)),
  )
  const [application = null] = await presentApplications(context, records)
  return application
}

export const getVisibleApplication = async (
  context: ServerContext,
  viewerId: string,
  applicationId: string,
) =>
  requireFound(await findVisibleApplication(context, viewerId, eq(applications.id, applicationId)))
