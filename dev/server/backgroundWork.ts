import { setTimeout as sleep } from "node:timers/promises"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { listSweeps } from "@sekka/server/platform/queue/worker.ts"
import { sql } from "drizzle-orm"

const POLL_INTERVAL_MS = 20

const hasPendingTasks = async ({ db }: ServerContext) => {
  // A lock older than a minute was left by a process that was killed.
  const { rowCount } = await db.execute(sql`
    select from graphile_worker.jobs
    where locked_at > now() - interval '1 minute'
       or (locked_at is null and run_at <= now() and attempts < max_attempts)
    limit 1`)
  return rowCount === 1
}

export const waitForTasks = async (context: ServerContext) => {
  while (await hasPendingTasks(context)) await sleep(POLL_INTERVAL_MS)
}

/** Runs every sweep, and resolves when the tasks they queued have finished. */
export const runSweeps = async (context: ServerContext) => {
  for (const sweep of listSweeps(context)) {
    await sweep.run(context)
    await waitForTasks(context)
  }
}
