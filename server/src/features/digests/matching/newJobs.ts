import { subDays } from "date-fns"
import { and, desc, eq, gt, gte, isNull, or, sql } from "drizzle-orm"
import { isActiveUser } from "#features/blocks/visibility.ts"
import { getJobBudgetEgp } from "#features/jobs/jobPay.ts"
import { jobs } from "#features/jobs/tables.ts"
import { RANKABLE_JOB_COLUMNS, type RankableJob } from "#features/search/ranking/rankableJob.ts"
import type { DataContext } from "#platform/context.ts"
import { listTraitIds } from "../jobTraits.ts"
import { jobArrivals } from "../tables.ts"

/** After this long a job is no longer news, even to someone who has had no digest since. */
const MAX_AGE_DAYS = 7
/** Bounds a run's memory after a very large import. */
const MAX_JOB_COUNT = 50_000

export interface NewJob extends RankableJob {
  ownerId: string | null
  registeredAtMs: number
  budgetEgp: number | null
  traitIds: string[]
}

/** Loads the open jobs registered from `newSince` on that may be recommended to anyone. */
export const loadNewJobs = async ({ db, clock }: DataContext, newSince: Date) => {
  const now = clock.now()
  const rows = await db
    .select({
      ...RANKABLE_JOB_COLUMNS,
      ownerId: jobs.ownerId,
      registeredAt: sql`${jobArrivals.registeredAt}`.mapWith(jobArrivals.registeredAt),
    })
    .from(jobArrivals)
    .innerJoin(jobs, eq(jobs.id, jobArrivals.jobId))
    .where(
      and(
        gte(jobArrivals.registeredAt, newSince),
        gte(jobArrivals.registeredAt, subDays(now, MAX_AGE_DAYS)),
        eq(jobs.status, "open"),
        or(isNull(jobs.expiresAt), gt(jobs.expiresAt, now)),
        or(isNull(jobs.ownerId), isActiveUser(jobs.ownerId)),
        eq(jobs.scamSigns, []),
      ),
    )
    .orderBy(desc(jobArrivals.registeredAt), desc(jobs.postedAt))
    .limit(MAX_JOB_COUNT)

  return rows.map(({ registeredAt, ...job }): NewJob => ({
    ...job,
    registeredAtMs: registeredAt.getTime(),
    budgetEgp: getJobBudgetEgp(job),
    traitIds: listTraitIds(job),
  }))
}
