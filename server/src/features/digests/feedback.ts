import { and, eq } from "drizzle-orm"
import { jobs } from "#features/jobs/tables.ts"
import { isJobVisibleTo } from "#features/jobs/visibleJobs.ts"
import { RANKABLE_JOB_COLUMNS } from "#features/search/ranking/rankableJob.ts"
import type { DataContext } from "#platform/context.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { listOfferedTraits, listSimilarityTraitIds } from "./jobTraits.ts"
import { hiddenJobs, mutedTraits } from "./tables.ts"

const getRankableJob = async ({ db }: DataContext, userId: string, jobId: string) => {
  const [job] = await db
    .select(RANKABLE_JOB_COLUMNS)
    .from(jobs)
    .where(and(eq(jobs.id, jobId), isJobVisibleTo(userId)))
  return requireFound(job)
}

export const hideJob = async (context: DataContext, userId: string, jobId: string) => {
  const traitIds = listSimilarityTraitIds(await getRankableJob(context, userId, jobId))
  await context.db
    .insert(hiddenJobs)
    .values({ userId, jobId, traitIds, createdAt: context.clock.now() })
    .onConflictDoNothing()
}

export const unhideJob = async ({ db }: DataContext, userId: string, jobId: string) => {
  await db.delete(hiddenJobs).where(and(eq(hiddenJobs.userId, userId), eq(hiddenJobs.jobId, jobId)))
}

/** The label comes from the job, so a client can mute only what a job really has. */
export const muteJobTrait = async (
  context: DataContext,
  userId: string,
  jobId: string,
  traitId: string,
) => {
  const traits = listOfferedTraits(await getRankableJob(context, userId, jobId))
  const { label } = requireFound(traits.find(({ id }) => id === traitId))
  await context.db
    .insert(mutedTraits)
    .values({ userId, traitId, label, createdAt: context.clock.now() })
    .onConflictDoNothing()
}

export const unmuteJobTrait = async ({ db }: DataContext, userId: string, traitId: string) => {
  await db
    .delete(mutedTraits)
    .where(and(eq(mutedTraits.userId, userId), eq(mutedTraits.traitId, traitId)))
}

export const listMutedTraits = ({ db }: DataContext, userId: string) =>
  db
    .select({ id: mutedTraits.traitId, label: mutedTraits.label })
    .from(mutedTraits)
    .where(eq(mutedTraits.userId, userId))
    .orderBy(mutedTraits.createdAt, mutedTraits.traitId)
