import { isNull, sql } from "drizzle-orm"
import type { JobRow } from "#features/jobs/tables.ts"
import type { DataContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { jobArrivals } from "./tables.ts"

// A job's `firstSeenAt` is set before its transaction commits, so a digest that used it as a cursor
// would skip an import that commits late. Instead, a job is queued in its own transaction and gets
// its timestamp from the first digest run that can see it.

/** Call it in the transaction that saves `rows`. A job that was queued before is not queued again. */
export const queueJobArrivals = async (
  { db }: DataContext,
  rows: Pick<JobRow, "id" | "source">[],
) => {
  const jobIds = rows.filter((row) => row.source !== "pasted").map((row) => row.id)
  await db.execute(sql`
    insert into ${jobArrivals} (job_id) select unnest(${sql.param(jobIds)}::uuid[])
    on conflict do nothing`)
}

/** Timestamps the queued jobs. The lock makes timestamps increase strictly in commit order. */
export const registerJobArrivals = (context: DataContext) =>
  withTransaction(context, async ({ db, clock }) => {
    await db.execute(sql`select pg_advisory_xact_lock(hashtext('register_job_arrivals'))`)
    const afterLatest = sql`(select max(registered_at) + interval '1 millisecond' from ${jobArrivals})`
    await db
      .update(jobArrivals)
      .set({ registeredAt: sql`greatest(${clock.now()}::timestamptz, ${afterLatest})` })
      .where(isNull(jobArrivals.registeredAt))
  })
