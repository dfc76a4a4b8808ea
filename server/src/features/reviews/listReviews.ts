import { PAGE_SIZE } from "@sekka/contract"
import { and, getTableColumns } from "drizzle-orm"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import { loadPeople } from "#features/freelancers/loadPeople.ts"
import type { ServerContext } from "#platform/context.ts"
import { defineKeyset } from "#platform/database/keyset.ts"
import { toPage } from "#platform/http/cursor.ts"
import { presentReview } from "./presentReview.ts"
import { isVisibleReviewOf, type ReviewSubject } from "./reputation.ts"
import { reviews } from "./tables.ts"

const keyset = defineKeyset([reviews.createdAt, reviews.id])

export const listReviews = async (
  context: ServerContext,
  viewerId: string,
  subject: ReviewSubject,
  cursor: string | undefined,
) => {
  const rows = await context.db
    .select({
      ...getTableColumns(reviews),
      isAuthorVisible: isUserVisibleTo(viewerId, reviews.authorId),
    })
    .from(reviews)
    .where(and(isVisibleReviewOf(subject), keyset.isAfter(cursor)))
    .orderBy(...keyset.ordering)
    .limit(PAGE_SIZE + 1)

  const page = toPage(rows, PAGE_SIZE, ({ createdAt, id }) => [createdAt, id])
  const getPerson = await loadPeople(
    context,
    page.items.map(({ authorId }) => authorId),
  )
  const items = page.items.map((review) => ({
    ...presentReview(review),
    author: review.isAuthorVisible ? getPerson(review.authorId) : null,
  }))
  return { ...page, items }
}
