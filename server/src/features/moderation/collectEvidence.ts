import type { Evidence, ReportedItem, ReportedItemType } from "@sekka/contract"
import { and, desc, eq, isNull, ne } from "drizzle-orm"
import { compact, zipWith } from "es-toolkit"
import { users } from "#features/accounts/tables.ts"
import { selectApplications } from "#features/applications/applicationRecords.ts"
import { applications } from "#features/applications/tables.ts"
import { getOwnConversation, getPeerId } from "#features/conversations/access.ts"
import { presentMessage } from "#features/conversations/presentMessage.ts"
import { chatMessages } from "#features/conversations/tables.ts"
import { findProfile } from "#features/freelancers/profiles.ts"
import { jobs } from "#features/jobs/tables.ts"
import { reviews } from "#features/reviews/tables.ts"
import { getOwnReply } from "#features/threads/threadMessages.ts"
import type { DataContext } from "#platform/context.ts"
import { requireFound } from "#platform/http/apiErrors.ts"

const MAX_MESSAGE_COUNT = 200

interface CollectedEvidence {
  targetUserId: string | null
  evidence: Evidence
  imageIds?: string[]
}

type Collector = (
  context: DataContext,
  itemId: string,
  reporterId: string,
) => Promise<CollectedEvidence>

/** Of an unpublished profile, only the name and the photo are public. */
const collectProfile: Collector = async (context, userId) => {
  const [user] = await context.db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.erasedAt)))
  const { id, name } = requireFound(user)
  const profile = await findProfile(context, id)
  const { headline, bio, services, portfolioIds } = profile?.isPublished
    ? profile
    : { headline: "", bio: "", services: [], portfolioIds: [] }
  return {
    targetUserId: id,
    evidence: { type: "profile", name, headline, bio, services },
    imageIds: compact([profile?.photoId, ...portfolioIds]),
  }
}

const collectChat: Collector = async (context, conversationId, reporterId) => {
  const conversation = await getOwnConversation(context, { conversationId, userId: reporterId })
  const rows = await context.db
    .select()
    .from(chatMessages)
    .where(and(eq(chatMessages.conversationId, conversationId), isNull(chatMessages.dealEvent)))
    .orderBy(desc(chatMessages.sequence))
    .limit(MAX_MESSAGE_COUNT)
  const messages = rows.reverse().map((row) => {
    const { sender_id, body, sent_at } = presentMessage(row, conversation.dealState)
    return { sender_id, body, sent_at }
  })
  return {
    targetUserId: getPeerId(conversation, reporterId),
    evidence: { type: "chat", deal_scope: conversation.dealTerms?.scope ?? null, messages },
  }
}

const collectApplication: Collector = async (context, applicationId, reporterId) => {
  const [record] = await selectApplications(
    context,
    and(eq(applications.id, applicationId), eq(jobs.ownerId, reporterId)),
  )
  const { application, jobTitle } = requireFound(record)
  const { freelancerId, priceEgp, note, questions, answers, portfolioIds } = application
  return {
    targetUserId: freelancerId,
    evidence: {
      type: "application",
      job_title: jobTitle,
      price_egp: priceEgp,
      note,
      answers: zipWith(questions, answers, (question, answer) => ({ question, answer })),
    },
    imageIds: portfolioIds,
  }
}

const collectJob: Collector = async ({ db }, jobId) => {
  const [job] = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, jobId), ne(jobs.source, "pasted")))
  const { ownerId, title, company, description, questions, originalUrl } = requireFound(job)
  return {
    targetUserId: ownerId,
    evidence: { type: "job", title, company, description, questions, original_url: originalUrl },
  }
}

const collectReview: Collector = async ({ db }, reviewId) => {
  const [review] = await db.select().from(reviews).where(eq(reviews.id, reviewId))
  const { authorId, stars, comment } = requireFound(review)
  return { targetUserId: authorId, evidence: { type: "review", stars, comment } }
}

const collectCoachReply: Collector = async (context, messageId, reporterId) => {
  const { text } = await getOwnReply(context, reporterId, messageId)
  return { targetUserId: null, evidence: { type: "coach_reply", text } }
}

const COLLECTORS: Record<ReportedItemType, Collector> = {
  profile: collectProfile,
  chat: collectChat,
  application: collectApplication,
  job: collectJob,
  review: collectReview,
  coach_reply: collectCoachReply,
}

/**
 * Throws NotFoundError for a missing item or somebody else's private one. Blocks are ignored, so
 * that nobody can avoid a report by blocking its author.
 */
export const collectEvidence = (context: DataContext, reporterId: string, item: ReportedItem) =>
  COLLECTORS[item.type](context, item.id, reporterId)
