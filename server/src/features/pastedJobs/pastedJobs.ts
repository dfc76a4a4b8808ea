import type { PastedJobFields } from "@sekka/contract"
import { and, eq, inArray } from "drizzle-orm"
import { jobs } from "#features/jobs/tables.ts"
import { getVisibleJob, loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import { saveJobs, updateJob } from "#features/jobs/writeJobs.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { computeHash } from "#platform/hashing.ts"
import { InvalidInputError, requireFound } from "#platform/http/apiErrors.ts"
import { messages } from "./messages.ts"
import { type AdJob, readAd } from "./reading/readAd.ts"
import { findPastedLink } from "./reading/recognizeAd.ts"
import { readLinkedAd } from "./readLinkedAd.ts"

const isPastedBy = (userId: string) => and(eq(jobs.ownerId, userId), eq(jobs.source, "pasted"))

/** Pasting an ad again, as a retry on a weak connection does, gives the same jobs. */
const saveNewJobs = async (context: DataContext, userId: string, adJobs: AdJob[]) => {
  const inputs = adJobs.map((job) => ({
    ...job,
    source: "pasted" as const,
    ownerId: userId,
    externalRef: computeHash(`${job.title}\n${job.description}`),
  }))
  const refs = inputs.map(({ externalRef }) => externalRef)
  const storedRows = await context.db
    .select({ id: jobs.id, externalRef: jobs.externalRef })
    .from(jobs)
    .where(and(isPastedBy(userId), inArray(jobs.externalRef, refs)))
  const newInputs = inputs.filter(
    (input) => !storedRows.some((row) => row.externalRef === input.externalRef),
  )
  const rows = [...storedRows, ...(await saveJobs(context, newInputs))]
  return refs.flatMap((ref) => rows.find(({ externalRef }) => externalRef === ref)?.id ?? [])
}

/**
 * Reads an ad, or the page that a link leads to, into jobs that only `userId` can see. Throws
 * InvalidInputError with the code "link_unreadable" or "no_job_found" if there is none.
 */
export const createPastedJobs = async (context: ServerContext, userId: string, text: string) => {
  await context.rateLimiter.consume("pastedJobs", userId)
  const link = findPastedLink(text)
  const adJobs = link ? await readLinkedAd(context.feedFetcher, link) : readAd(text)
  if (adJobs.length === 0) {
    throw link
      ? new InvalidInputError({ text: messages.linkUnreadable }, "link_unreadable")
      : new InvalidInputError({ text: messages.noJobFound }, "no_job_found")
  }
  return loadVisibleJobs(context, userId, await saveNewJobs(context, userId, adJobs))
}

export const correctPastedJob = async (
  context: DataContext,
  userId: string,
  jobId: string,
  fields: PastedJobFields,
) => {
  const [row] = await context.db
    .select({ city: jobs.city })
    .from(jobs)
    .where(and(isPastedBy(userId), eq(jobs.id, jobId)))
  const hasMoved = requireFound(row).city !== fields.city
  const budgetMin = fields.budget_min ?? fields.budget_max

  await updateJob(context, jobId, {
    title: fields.title,
    company: fields.company || null,
    city: fields.city,
    ...(hasMoved && { townId: null, otherCities: [] }),
    ...(fields.city && { eligibility: "eligible" }),
    remote: fields.remote,
    budgetMin,
    budgetMax: fields.budget_max ?? budgetMin,
    currency: budgetMin === null ? null : fields.currency,
    payPeriod: budgetMin === null ? null : fields.pay_period,
  })
  return getVisibleJob(context, userId, jobId)
}

export const listPastedJobs = async (context: DataContext, userId: string) => {
  const rows = await context.db
    .select({ id: jobs.id })
    .from(jobs)
    .where(isPastedBy(userId))
    .orderBy(jobs.postedAt)
  return loadVisibleJobs(
    context,
    userId,
    rows.map(({ id }) => id),
  )
}

export const deletePastedJobs = async ({ db }: DataContext, userId: string) => {
  await db.delete(jobs).where(isPastedBy(userId))
}
