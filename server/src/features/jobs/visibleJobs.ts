import { and, eq, sql, type SQLWrapper } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import { freelancerProfiles } from "#features/freelancers/tables.ts"
import type { DataContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { presentJob } from "./presentJob.ts"
import { jobs } from "./tables.ts"

/**
 * SQL: imported jobs are public, pasted ones private, and a post is as visible as its hirer.
 * A job that was taken down is visible to its owner only.
 */
export const isJobVisibleTo = (viewerId: string | SQLWrapper) => sql<boolean>`(
  ${jobs.ownerId} = ${viewerId}
  or (${jobs.takenDownAt} is null and (
    ${jobs.source} = 'external'
    or (${jobs.source} = 'app' and ${isUserVisibleTo(viewerId, jobs.ownerId)}))))`

const getVisibleJobsQuery = definePreparedQuery((db) => {
  const viewerId = sql.placeholder("viewerId")
  return db
    .select({ job: jobs, ownerName: users.name, rateEgp: freelancerProfiles.rateEgp })
    .from(jobs)
    .leftJoin(users, eq(users.id, jobs.ownerId))
    .leftJoin(freelancerProfiles, eq(freelancerProfiles.userId, viewerId))
    .where(and(sql`${jobs.id} = any(${sql.placeholder("jobIds")})`, isJobVisibleTo(viewerId)))
    .prepare("visible_jobs")
})

/** Returns the jobs in the order of `jobIds`, without those that are missing or hidden. */
export const loadVisibleJobs = async (context: DataContext, viewerId: string, jobIds: string[]) => {
  if (jobIds.length === 0) return []
  const rows = await getVisibleJobsQuery(context.db).execute({ viewerId, jobIds })
  const jobsById = new Map(
    rows.map(({ job, ...presentation }) => [job.id, presentJob(job, presentation)]),
  )
  return jobIds.flatMap((jobId) => jobsById.get(jobId) ?? [])
}

export const getVisibleJob = async (context: DataContext, viewerId: string, jobId: string) => {
  const [job] = await loadVisibleJobs(context, viewerId, [jobId])
  return requireFound(job)
}
