import type { NewReview } from "@sekka/contract"
import { eq } from "drizzle-orm"
import {
  getOwnConversation,
  getPeerId,
  getRole,
  type ParticipantKey,
} from "#features/conversations/access.ts"
import { notifyParticipant } from "#features/conversations/notifications.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { ApiError } from "#platform/http/apiErrors.ts"
import { messages } from "./messages.ts"
import { refreshReputation } from "./reputation.ts"
import { reviews } from "./tables.ts"

/** Reviews the other participant. A block does not prevent it. */
export const createReview = (
  context: ServerContext,
  author: ParticipantKey,
  newReview: NewReview,
) =>
  withTransaction(context, async (transactionContext) => {
    const { conversationId, userId: authorId } = author
    const conversation = await getOwnConversation(transactionContext, author)
    if (conversation.dealState !== "finished")
      throw new ApiError(403, "deal_not_finished", messages.dealNotFinished)

    const subjectId = getPeerId(conversation, authorId)
    const subjectRole = getRole(conversation, subjectId)
    const createdAt = context.clock.now()
    const [review] = await transactionContext.db
      .insert(reviews)
      .values({ ...newReview, conversationId, authorId, subjectId, subjectRole, createdAt })
      .onConflictDoNothing()
      .returning()
    if (!review) throw new ApiError(409, "already_reviewed", messages.alreadyReviewed)

    if (subjectRole === "freelancer") await refreshReputation(transactionContext, subjectId)
    await notifyParticipant(
      transactionContext,
      { conversationId, userId: subjectId },
      { kind: "review", actorId: authorId, body: messages.reviewReceived(review.stars) },
    )
    return review
  })

/** Takes a review down or restores it, and keeps its subject's rating exact. */
export const setReviewHidden = (context: DataContext, reviewId: string, isHidden: boolean) =>
  withTransaction(context, async (transactionContext) => {
    const [review] = await transactionContext.db
      .update(reviews)
      .set({ hiddenAt: isHidden ? context.clock.now() : null })
      .where(eq(reviews.id, reviewId))
      .returning()
    if (review?.subjectRole === "freelancer")
      await refreshReputation(transactionContext, review.subjectId)
  })
