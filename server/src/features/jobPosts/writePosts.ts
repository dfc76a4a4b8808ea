import { toCairoDate, type JobPostInput, type NewJobPost } from "@sekka/contract"
import { and, eq } from "drizzle-orm"
import { uniq } from "es-toolkit"
import { saveJob, updateJob } from "#features/jobs/writeJobs.ts"
import { assertKnownSkills } from "#features/skills/assertKnownSkills.ts"
import { findPlaces } from "#language/index.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { isUniqueViolation } from "#platform/database/rows.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { InvalidInputError } from "#platform/http/apiErrors.ts"
import type { JobRow } from "#features/jobs/tables.ts"
import { messages } from "./messages.ts"
import { lockOwnPost } from "./ownPosts.ts"
import { computeExpiry } from "./postLifecycle.ts"
import { jobPostKeys } from "./tables.ts"

/** `storedDeadline` may stay on a post after it has passed, so that other fields can be edited. */
const assertValidPost = (input: JobPostInput, now: Date, storedDeadline: string | null = null) => {
  assertKnownSkills(input.skills)
  const deadline = input.needed_by
  if (deadline !== null && deadline !== storedDeadline && deadline < toCairoDate(now))
    throw new InvalidInputError({ needed_by: messages.pastDeadline })
}

const findTownId = ({ title, description, city }: JobPostInput) =>
  findPlaces(`${title}\n${description}`).find(
    (place) => place.governorateId === city && place.townId !== null,
  )?.townId ?? null

const toJobFields = (input: JobPostInput) => {
  const budgetMax = input.budget_max ?? input.budget_min
  return {
    title: input.title.replace(/\s+/g, " "),
    description: input.description,
    skills: uniq(input.skills),
    city: input.city,
    townId: findTownId(input),
    remote: input.remote,
    budgetMin: input.budget_min ?? budgetMax,
    budgetMax,
    currency: budgetMax === null ? null : "EGP",
    payPeriod: budgetMax === null ? null : ("job" as const),
    neededBy: input.needed_by,
    questions: input.questions,
  }
}

export const updatePost = (
  outerContext: DataContext,
  hirerId: string,
  jobId: string,
  input: JobPostInput,
) =>
  withTransaction(outerContext, async (context) => {
    const post = await lockOwnPost(context, hirerId, jobId)
    assertValidPost(input, context.clock.now(), post.neededBy)
    return updateJob(context, jobId, toJobFields(input))
  })

const insertPost = (outerContext: DataContext, hirerId: string, input: NewJobPost) =>
  withTransaction(outerContext, async (context) => {
    const post = await saveJob(context, {
      ...toJobFields(input),
      source: "app",
      ownerId: hirerId,
      jobTypes: ["freelance"],
      expiresAt: computeExpiry(context.clock.now()),
    })
    if (input.client_id)
      await context.db
        .insert(jobPostKeys)
        .values({ hirerId, clientId: input.client_id, jobId: post.id })
    return post
  })

const findPostIdByKey = async ({ db }: DataContext, hirerId: string, clientId: string) => {
  const [key] = await db
    .select()
    .from(jobPostKeys)
    .where(and(eq(jobPostKeys.hirerId, hirerId), eq(jobPostKeys.clientId, clientId)))
  return key?.jobId
}

/** A repeated `client_id` updates its post, so edits made before a retry are not lost. */
export const createPost = async (
  context: ServerContext,
  hirerId: string,
  input: NewJobPost,
): Promise<JobRow> => {
  const existingId = input.client_id && (await findPostIdByKey(context, hirerId, input.client_id))
  if (existingId) return updatePost(context, hirerId, existingId, input)

  assertValidPost(input, context.clock.now())
  await context.rateLimiter.consume("jobPosts", hirerId)
  try {
    return await insertPost(context, hirerId, input)
  } catch (error) {
    if (!input.client_id || !isUniqueViolation(error)) throw error
    // A concurrent request with the same key committed first.
    return createPost(context, hirerId, input)
  }
}
