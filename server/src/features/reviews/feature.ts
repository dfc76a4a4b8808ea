import { eq } from "drizzle-orm"
import type { Feature } from "#platform/feature.ts"
import { presentReview } from "./presentReview.ts"
import { reviewRoutes } from "./routes.ts"
import { reviews } from "./tables.ts"

// Erasure needs no step here: a review holds no contact, and its author's account becomes anonymous.
export const reviewsFeature: Feature = {
  routes: reviewRoutes,

  async exportPersonalData({ db }, userId) {
    const written = await db.select().from(reviews).where(eq(reviews.authorId, userId))
    const received = await db.select().from(reviews).where(eq(reviews.subjectId, userId))
    return {
      reviews_written: written.map(presentReview),
      reviews_received: received.map(presentReview),
    }
  },
}
