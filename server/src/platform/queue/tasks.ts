import { sql } from "drizzle-orm"
import type { z } from "zod"
import type { DataContext, ServerContext } from "../context.ts"

const MAX_ATTEMPTS = 8
/** The queue runs lower numbers first, and its default is 0. */
const BULK_PRIORITY = 1

/** Background work that is retried with backoff, so it must be safe to run twice. */
export interface Task<Payload = unknown> {
  name: string
  payloadSchema: z.ZodType<Payload>
  run(context: ServerContext, payload: Payload): Promise<void>
}

/** Periodic work that finds what is due by the clock port. It must be safe to repeat and to race. */
export interface Sweep {
  name: string
  /** A five-field cron pattern, in UTC. */
  schedule: string
  run(context: ServerContext): Promise<void>
}

export const defineTask = <Payload>(task: Task<Payload>) => task

/** Queues a task. Inside a transaction it runs only if the transaction commits. */
export const enqueueTask = async <Payload>(
  { db }: DataContext,
  task: Task<Payload>,
  payload: Payload,
) => {
  await db.execute(
    sql`select graphile_worker.add_job(${task.name}, ${JSON.stringify(payload)}::json, max_attempts => ${MAX_ATTEMPTS})`,
  )
}

/** Queues one task per payload in one statement. They wait for all other tasks and sweeps. */
export const enqueueBulkTasks = async <Payload>(
  { db }: DataContext,
  task: Task<Payload>,
  payloads: Payload[],
) => {
  if (payloads.length === 0) return
  const specs = payloads.map((payload) => ({
    identifier: task.name,
    payload,
    max_attempts: MAX_ATTEMPTS,
    priority: BULK_PRIORITY,
  }))
  await db.execute(sql`
    select count(*) from graphile_worker.add_jobs(array(
      select json_populate_recordset(null::graphile_worker.job_spec, ${JSON.stringify(specs)})))`)
}
