import { sql } from "drizzle-orm"
import { expect, it } from "vitest"
import { setUpTestServer } from "../../../../test/server/testServer.ts"

const server = setUpTestServer()

const addAttemptedTask = (name, attemptCount) =>
  server.context.db.execute(sql`
    select graphile_worker.reschedule_jobs(array[task.id], attempts => ${attemptCount})
    from graphile_worker.add_job(${name}, run_at => now() + interval '1 day', max_attempts => 2) task`)

it("deletes only the tasks that have used every attempt", async () => {
  await addAttemptedTask("retried", 1)
  await addAttemptedTask("exhausted", 2)

  await server.runSweeps()

  const { rows } = await server.context.db.execute(
    sql`select task_identifier from graphile_worker.jobs`,
  )
  expect(rows).toEqual([{ task_identifier: "retried" }])
})
