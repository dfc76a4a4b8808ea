import type { ApplicationInput } from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { isEqual, uniq } from "es-toolkit"
import type { UserRow } from "#features/accounts/tables.ts"
import { retainSamples } from "#features/freelancers/portfolio.ts"
import { jobs } from "#features/jobs/tables.ts"
import { isJobVisibleTo } from "#features/jobs/visibleJobs.ts"
import { notifyUser } from "#features/notifications/notifyUser.ts"
import { advanceTracker } from "#features/trackers/advanceTracker.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { ApiError, InvalidInputError, requireFound } from "#platform/http/apiErrors.ts"
import { messages, notificationTexts } from "./messages.ts"
import { applications } from "./tables.ts"

/** The shared lock stops the post from closing or changing its questions before the commit. */
const lockOpenPost = async ({ db }: DataContext, applicantId: string, jobId: string) => {
  const [job] = await db
    .select()
    .from(jobs)
    .where(and(eq(jobs.id, jobId), isJobVisibleTo(applicantId)))
    .for("share")
  const { source, ownerId, status, title, questions } = requireFound(job)
  if (source !== "app" || ownerId === null)
    throw new ApiError(403, "not_posted_in_app", messages.notPostedInApp)
  if (ownerId === applicantId) throw new ApiError(403, "own_job", messages.ownJob)
  if (status === "closed") throw new ApiError(403, "job_closed", messages.jobClosed)
  return { hirerId: ownerId, title, questions }
}

const assertAnswersMatch = (input: ApplicationInput, questions: string[]) => {
  if (input.questions && !isEqual(input.questions, questions))
    throw new ApiError(409, "questions_changed", messages.questionsChanged)
  if (input.answers.length !== questions.length)
    throw new InvalidInputError({ answers: messages.answerCount })
}

/** Stores the application, moves the applicant's tracker and notifies the hirer, atomically. */
export const createApplication = (
  outerContext: ServerContext,
  applicant: Pick<UserRow, "id" | "name">,
  jobId: string,
  input: ApplicationInput,
) =>
  withTransaction(outerContext, async (context) => {
    const post = await lockOpenPost(context, applicant.id, jobId)
    assertAnswersMatch(input, post.questions)
    const portfolioIds = uniq(input.portfolio_ids)
    await retainSamples(context, applicant.id, portfolioIds)

    const [application] = await context.db
      .insert(applications)
      .values({
        jobId,
        freelancerId: applicant.id,
        priceEgp: input.price_egp,
        note: input.note,
        portfolioIds,
        questions: post.questions,
        answers: input.answers,
        createdAt: context.clock.now(),
      })
      .onConflictDoNothing()
      .returning({ id: applications.id })
    if (!application) throw new ApiError(409, "already_applied", messages.alreadyApplied)

    await advanceTracker(context, { userId: applicant.id, jobId, stage: "applied" })
    await notifyUser(context, {
      ...notificationTexts.created({
        jobTitle: post.title,
        applicantName: applicant.name,
        priceEgp: input.price_egp,
      }),
      userId: post.hirerId,
      actorId: applicant.id,
      kind: "application",
      target: { type: "applications", job_id: jobId },
      deduplicationKey: `application:${application.id}`,
    })
    return application.id
  })
