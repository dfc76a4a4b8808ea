import { MAX_STARS, type DealRole, type Reputation } from "@sekka/contract"
import { and, count, countDistinct, eq, isNull } from "drizzle-orm"
import { range, sumBy } from "es-toolkit"
import { conversations } from "#features/conversations/tables.ts"
import { updateFreelancerStatistics } from "#features/freelancers/statistics.ts"
import type { DataContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { reviews } from "./tables.ts"

export interface ReviewSubject {
  userId: string
  role: DealRole
}

/** SQL: the reviews that are listed and counted for `subject`. */
export const isVisibleReviewOf = ({ userId, role }: ReviewSubject) =>
  and(eq(reviews.subjectId, userId), eq(reviews.subjectRole, role), isNull(reviews.hiddenAt))

export const computeReputation = async (
  { db }: DataContext,
  subject: ReviewSubject,
): Promise<Reputation> => {
  const groups = await db
    .select({ stars: reviews.stars, reviewCount: count() })
    .from(reviews)
    .where(isVisibleReviewOf(subject))
    .groupBy(reviews.stars)
  const reviewCount = sumBy(groups, (group) => group.reviewCount)
  const starTotal = sumBy(groups, (group) => group.stars * group.reviewCount)
  const roleColumn = subject.role === "hirer" ? conversations.hirerId : conversations.freelancerId

  return {
    rating_avg: reviewCount > 0 ? starTotal / reviewCount : null,
    review_count: reviewCount,
    star_counts: range(1, MAX_STARS + 1).map(
      (stars) => groups.find((group) => group.stars === stars)?.reviewCount ?? 0,
    ),
    finished_count: await db.$count(
      conversations,
      and(eq(roleColumn, subject.userId), eq(conversations.dealState, "finished")),
    ),
  }
}

/** Recomputes the figures on a freelancer's profile from the records, so they cannot drift. */
export const refreshReputation = (context: DataContext, freelancerId: string) =>
  updateFreelancerStatistics(context, freelancerId, async (transactionContext) => {
    const subject: ReviewSubject = { userId: freelancerId, role: "freelancer" }
    const reputation = await computeReputation(transactionContext, subject)
    const clientCounts = await transactionContext.db
      .select({ clientCount: countDistinct(reviews.authorId) })
      .from(reviews)
      .where(isVisibleReviewOf(subject))
    return {
      ratingAverage: reputation.rating_avg,
      reviewCount: reputation.review_count,
      finishedJobCount: reputation.finished_count,
      ...getOnlyRow(clientCounts),
    }
  })
