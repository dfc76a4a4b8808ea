import type { ReportedItemType } from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { editProfile, findProfile } from "#features/freelancers/profiles.ts"
import { jobs } from "#features/jobs/tables.ts"
import { closeJobs, reopenJobs } from "#features/jobs/writeJobs.ts"
import { setReviewHidden } from "#features/reviews/reviews.ts"
import { reviews } from "#features/reviews/tables.ts"
import { jobListings } from "#features/sources/tables.ts"
import type { DataContext } from "#platform/context.ts"

interface TakeDownHandler {
  /** Returns null if there is nothing to take down. */
  isTakenDown: (context: DataContext, itemId: string) => Promise<boolean | null>
  takeDown: (context: DataContext, itemId: string) => Promise<unknown>
  restore: (context: DataContext, itemId: string) => Promise<unknown>
}

const profileHandler: TakeDownHandler = {
  async isTakenDown(context, userId) {
    const profile = await findProfile(context, userId)
    if (!profile || (!profile.firstPublishedAt && !profile.photoId && !profile.takenDownAt))
      return null
    return profile.takenDownAt !== null
  },
  takeDown: (context, userId) =>
    editProfile(context, userId, () => ({ isPublished: false, takenDownAt: context.clock.now() })),
  restore: (context, userId) => editProfile(context, userId, () => ({ takenDownAt: null })),
}

const jobHandler: TakeDownHandler = {
  async isTakenDown({ db }, jobId) {
    const [job] = await db.select().from(jobs).where(eq(jobs.id, jobId))
    return job ? job.takenDownAt !== null : null
  },
  async takeDown(context, jobId) {
    await closeJobs(context, [jobId])
    await context.db
      .update(jobs)
      .set({ takenDownAt: context.clock.now() })
      .where(eq(jobs.id, jobId))
  },
  // An imported job reopens if a site still lists it. A post waits for its hirer to reopen it.
  async restore(context, jobId) {
    await context.db.update(jobs).set({ takenDownAt: null }).where(eq(jobs.id, jobId))
    const isOpenListing = and(eq(jobListings.jobId, jobId), eq(jobListings.isOpen, true))
    if ((await context.db.$count(jobListings, isOpenListing)) > 0)
      await reopenJobs(context, [jobId])
  },
}

const reviewHandler: TakeDownHandler = {
  async isTakenDown({ db }, reviewId) {
    const [review] = await db.select().from(reviews).where(eq(reviews.id, reviewId))
    return review ? review.hiddenAt !== null : null
  },
  takeDown: (context, reviewId) => setReviewHidden(context, reviewId, true),
  restore: (context, reviewId) => setReviewHidden(context, reviewId, false),
}

/** Only public items can be taken down. Call the handlers inside a transaction. */
export const TAKE_DOWN_HANDLERS = {
  profile: profileHandler,
  job: jobHandler,
  review: reviewHandler,
}

export const isPublicItemType = (
  itemType: ReportedItemType,
): itemType is keyof typeof TAKE_DOWN_HANDLERS => itemType in TAKE_DOWN_HANDLERS
