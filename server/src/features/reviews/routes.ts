import { endpoints } from "@sekka/contract"
import { canSeeUser } from "#features/blocks/visibility.ts"
import { toParticipantKey } from "#features/conversations/access.ts"
import { listVisibleProfiles } from "#features/freelancers/visibleProfiles.ts"
import type { DataContext } from "#platform/context.ts"
import { NotFoundError } from "#platform/http/apiErrors.ts"
import { defineRoute } from "#platform/http/route.ts"
import { listReviews } from "./listReviews.ts"
import { presentReview } from "./presentReview.ts"
import { computeReputation, type ReviewSubject } from "./reputation.ts"
import { createReview } from "./reviews.ts"

/** A freelancer's reviews are as visible as their profile, and a hirer's as their account. */
const assertSubjectVisible = async (
  context: DataContext,
  viewerId: string,
  { userId, role }: ReviewSubject,
) => {
  if (userId === viewerId) return
  const isVisible =
    role === "hirer"
      ? await canSeeUser(context, viewerId, userId)
      : (await listVisibleProfiles(context, viewerId, [userId])).length > 0
  if (!isVisible) throw new NotFoundError()
}

export const reviewRoutes = [
  defineRoute(endpoints.createReview, async (context, request) =>
    presentReview(await createReview(context, toParticipantKey(request), request.body)),
  ),

  defineRoute(endpoints.listReviews, async (context, { user, params, query }) => {
    const subject = { userId: params.id, role: query.role }
    await assertSubjectVisible(context, user.id, subject)
    return listReviews(context, user.id, subject, query.cursor)
  }),

  defineRoute(endpoints.getReputation, async (context, { user, params, query }) => {
    const subject = { userId: params.id, role: query.role }
    await assertSubjectVisible(context, user.id, subject)
    return computeReputation(context, subject)
  }),
]
