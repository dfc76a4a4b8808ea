import { TZDate } from "@date-fns/tz"
import { CAIRO_TIME_ZONE, toCairoDate } from "@sekka/contract"
import { queueJobArrivals } from "@sekka/server/features/digests/jobArrivals.ts"
import { createSavedSearch } from "@sekka/server/features/digests/savedSearches.ts"
import { mailDigestTask } from "@sekka/server/features/digests/sending/mailDigestTask.ts"
import { sendDueDigests } from "@sekka/server/features/digests/sending/sendDueDigests.ts"
import { digestLog, jobArrivals } from "@sekka/server/features/digests/tables.ts"
import { jobs } from "@sekka/server/features/jobs/tables.ts"
import { notifications } from "@sekka/server/features/notifications/tables.ts"
import { set, subDays } from "date-fns"
import { and, eq, lt, lte, sql } from "drizzle-orm"
import type { Seeder } from "./seeder.ts"

const EARLIER_DIGEST_DAYS_AGO = [6, 3]
const FOLLOWED_DAYS_AGO = 7

/** Replays the sample jobs' arrival over the last week, sending the real digests along the way. */
export const seedDigests: Seeder = async (context, { seeker, freelancer }) => {
  const { db } = context
  const now = context.clock.now()
  await createSavedSearch(context, seeker.id, { text: "accounting in Dakahlia or remote" })
  await createSavedSearch(context, seeker.id, { text: "bank teller in Mansoura, I just graduated" })
  await createSavedSearch(context, freelancer.id, { text: "مصمم جرافيك في اسكندرية أو من البيت" })

  const newSince = subDays(now, FOLLOWED_DAYS_AGO)
  await db.insert(digestLog).values(
    [seeker, freelancer].map(({ id }) => ({
      userId: id,
      lastSent: toCairoDate(newSince),
      newSince,
    })),
  )

  const earlierMornings = EARLIER_DIGEST_DAYS_AGO.map(
    (dayCount) =>
      new Date(set(subDays(new TZDate(now, CAIRO_TIME_ZONE), dayCount), { hours: 10, minutes: 0 })),
  )
  await db.delete(jobArrivals)
  for (const instant of [...earlierMornings, now]) {
    await queueJobArrivals(context, await db.select().from(jobs).where(lte(jobs.postedAt, instant)))
    await sendDueDigests({ ...context, clock: { now: () => instant } })
  }
  await db
    .update(notifications)
    .set({ readAt: now })
    .where(and(eq(notifications.kind, "digest"), lt(notifications.createdAt, now)))
  // The history is not mailed.
  await db.execute(sql`
    select graphile_worker.complete_jobs(array_agg(id)) from graphile_worker.jobs
    where task_identifier = ${mailDigestTask.name}`)
}
