import type { ReviewRow } from "./tables.ts"

export const presentReview = (review: ReviewRow) => ({
  id: review.id,
  conversation_id: review.conversationId,
  author_id: review.authorId,
  subject_id: review.subjectId,
  stars: review.stars,
  comment: review.comment,
  created_at: review.createdAt,
})
