import { idSchema, PAGE_SIZE } from "@sekka/contract"
import { and, desc, getTableColumns, sql } from "drizzle-orm"
import { z } from "zod"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import { loadPeople } from "#features/freelancers/loadPeople.ts"
import type { ServerContext } from "#platform/context.ts"
import { cursorInstantSchema, decodeCursor, toPage } from "#platform/http/cursor.ts"
import { presentReview } from "./presentReview.ts"
import { isVisibleReviewOf, type ReviewSubject } from "./reputation.ts"
import { reviews } from "./tables.ts"

const cursorSchema = z.tuple([cursorInstantSchema, idSchema])

export const listReviews = async (
  context: ServerContext,
  viewerId: string,
  subject: ReviewSubject,
  cursor: string | undefined,
) => {
  const position = decodeCursor(cursorSchema, cursor)
  const rows = await context.db
    .select({
      ...getTableColumns(reviews),
      isAuthorVisible: isUserVisibleTo(viewerId, reviews.authorId),
    })
    .from(reviews)
    .where(
      and(
        isVisibleReviewOf(subject),
        position
          ? sql`(${reviews.createdAt}, ${reviews.id}) < (${position[0]}, ${position[1]})`
          : undefined,
      ),
    )
    .orderBy(desc(reviews.createdAt), desc(reviews.id))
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
