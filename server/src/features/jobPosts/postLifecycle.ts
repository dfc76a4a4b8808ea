import { POST_LIMITS, toCairoDate } from "@sekka/contract"
import { addDays } from "date-fns"
import { and, eq, inArray, lte, sql } from "drizzle-orm"
import { applications } from "#features/applications/tables.ts"
import { isActiveUser } from "#features/blocks/visibility.ts"
import { jobs, type JobRow } from "#features/jobs/tables.ts"
import { closeJobs, updateJob } from "#features/jobs/writeJobs.ts"
import { notifyUsers, type NewNotification } from "#features/notifications/notifyUser.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { ApiError } from "#platform/http/apiErrors.ts"
import { messages, notificationTexts } from "./messages.ts"
import { lockOwnPost } from "./ownPosts.ts"

const EXPIRY_BATCH_SIZE = 200

const POST_COLUMNS = {
  jobId: jobs.id,
  // A check constraint guarantees that a post has an owner.
  hirerId: sql<string>`${jobs.ownerId}`,
  title: jobs.title,
  expiresAt: jobs.expiresAt,
}

export const computeExpiry = (now: Date) => addDays(now, POST_LIMITS.lifetimeDays)

/** Each applicant is notified once, however often the post is reopened and closed. */
const closePosts = async (context: ServerContext, jobIds: string[]) => {
  await closeJobs(context, jobIds)
  const pendingApplications = await context.db
    .select({ ...POST_COLUMNS, freelancerId: applications.freelancerId })
    .from(applications)
    .innerJoin(jobs, eq(jobs.id, applications.jobId))
    .where(
      and(
        inArray(applications.jobId, jobIds),
        inArray(applications.status, ["submitted", "shortlisted"]),
        isActiveUser(jobs.ownerId),
      ),
    )
  await notifyUsers(
    context,
    pendingApplications.map(({ jobId, hirerId, title, freelancerId }) => ({
      ...notificationTexts.closed(title),
      userId: freelancerId,
      actorId: hirerId,
      kind: "post",
      target: { type: "job", job_id: jobId },
      deduplicationKey: `post_closed:${jobId}`,
    })),
  )
}

export const closePost = (outerContext: ServerContext, hirerId: string, jobId: string) =>
  withTransaction(outerContext, async (context): Promise<JobRow> => {
    const post = await lockOwnPost(context, hirerId, jobId)
    if (post.status === "open") await closePosts(context, [jobId])
    return { ...post, status: "closed" }
  })

/** Keeps `postedAt`, so that reopening a post cannot push it back to the top of Jobs. */
export const renewPost = (outerContext: DataContext, hirerId: string, jobId: string) =>
  withTransaction(outerContext, async (context) => {
    const now = context.clock.now()
    const { neededBy, takenDownAt } = await lockOwnPost(context, hirerId, jobId)
    if (takenDownAt) throw new ApiError(403, "taken_down", messages.takenDown)
    return updateJob(context, jobId, {
      status: "open",
      expiresAt: computeExpiry(now),
      neededBy: neededBy !== null && neededBy < toCairoDate(now) ? null : neededBy,
    })
  })

const selectPostsExpiringBy = ({ db }: DataContext, instant: Date) =>
  db
    .select(POST_COLUMNS)
    .from(jobs)
    .where(and(eq(jobs.source, "app"), eq(jobs.status, "open"), lte(jobs.expiresAt, instant)))

type ExpiringPost = Awaited<ReturnType<typeof selectPostsExpiringBy>>[number]

const notifyHirers = (
  context: ServerContext,
  posts: ExpiringPost[],
  event: "expiring" | "expired",
) =>
  notifyUsers(
    context,
    posts.map(({ jobId, hirerId, title, expiresAt }): NewNotification => ({
      ...notificationTexts[event](title),
      userId: hirerId,
      kind: "post",
      target: { type: "applications", job_id: jobId },
      deduplicationKey: `post_${event}:${jobId}:${expiresAt?.getTime()}`,
    })),
  )

/** Returns how many posts it closed. */
const closeExpiredBatch = (outerContext: ServerContext) =>
  withTransaction(outerContext, async (context) => {
    const posts = await selectPostsExpiringBy(context, context.clock.now())
      .limit(EXPIRY_BATCH_SIZE)
      .for("no key update", { skipLocked: true })
    const jobIds = posts.map((post) => post.jobId)
    await closePosts(context, jobIds)
    await notifyHirers(context, posts, "expired")
    return posts.length
  })

/** Closes the posts that have expired, and prompts the hirers of those that soon will. */
export const expirePosts = async (context: ServerContext) => {
  let closedCount: number
  do {
    closedCount = await closeExpiredBatch(context)
  } while (closedCount === EXPIRY_BATCH_SIZE)

  const noticeThreshold = addDays(context.clock.now(), POST_LIMITS.renewalNoticeDays)
  await notifyHirers(context, await selectPostsExpiringBy(context, noticeThreshold), "expiring")
}
