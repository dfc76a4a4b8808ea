import { Logger as WorkerLogger, parseCronItems, run, type TaskList } from "graphile-worker"
import type { ServerContext } from "../context.ts"
import { createPool } from "../database/connection.ts"
import { redactError } from "../monitoring/redactError.ts"
import { reportError } from "../monitoring/reportError.ts"
import { failedTasksSweep } from "./failedTasksSweep.ts"

const CONCURRENCY = 4
const MAX_CONNECTIONS = 3

export const listSweeps = ({ features }: ServerContext) => [
  ...features.flatMap((feature) => feature.sweeps ?? []),
  failedTasksSweep,
]

const createTaskList = (context: ServerContext) => {
  const handleFailure = (error: unknown) => {
    reportError(context, error)
    // The queue stores and logs the message of whatever a task throws.
    throw redactError(error)
  }
  const taskList: TaskList = {}
  for (const task of context.features.flatMap((feature) => feature.tasks ?? [])) {
    taskList[task.name] = (payload) =>
      task.run(context, task.payloadSchema.parse(payload)).catch(handleFailure)
  }
  for (const sweep of listSweeps(context)) {
    taskList[sweep.name] = () => sweep.run(context).catch(handleFailure)
  }
  return taskList
}

/** Starts running queued tasks and, if asked, sweeps on their schedules. Returns a stop function. */
export const startWorker = async (context: ServerContext, hasScheduledSweeps: boolean) => {
  const pool = createPool(context.settings.databaseUrl, context.logger, MAX_CONNECTIONS)
  const scheduledSweeps = hasScheduledSweeps ? listSweeps(context) : []
  const runner = await run({
    pgPool: pool,
    concurrency: CONCURRENCY,
    noHandleSignals: true,
    // Unless completions are batched, stopping does not wait for them to be stored.
    preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    taskList: createTaskList(context),
    parsedCronItems: parseCronItems(
      scheduledSweeps.map(({ name, schedule }) => ({
        task: name,
        match: schedule,
        options: { maxAttempts: 1 },
      })),
    ),
    logger: new WorkerLogger(
      () => (level, message) => context.logger.debug({ workerLevel: level }, message),
    ),
  })
  return async () => {
    await runner.stop()
    await pool.end()
  }
}
