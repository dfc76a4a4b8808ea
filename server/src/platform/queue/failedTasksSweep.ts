import { sql } from "drizzle-orm"
import type { Sweep } from "./tasks.ts"

/** The queue would keep a task that has used every attempt, and its payload, for good. */
export const failedTasksSweep: Sweep = {
  name: "delete_failed_tasks",
  schedule: "47 * * * *",
  async run({ db }) {
    await db.execute(sql`
      select graphile_worker.complete_jobs(array(
        select id from graphile_worker.jobs where attempts >= max_attempts and locked_at is null))`)
  },
}
