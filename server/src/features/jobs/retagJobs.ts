import { gt, lt, or } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import type { Sweep } from "#platform/queue/tasks.ts"
import { jobs } from "./tables.ts"
import { TAGGING_VERSION } from "./tagging/deriveJobFields.ts"
import { saveJobs } from "./writeJobs.ts"

/** Small, because tagging a batch holds up the requests that the same process serves. */
const BATCH_SIZE = 25
/** Shutdown waits for a running sweep, so each run is kept to seconds. */
const MAX_BATCHES_PER_RUN = 40

const retagBatch = (context: DataContext) =>
  withTransaction(context, async (transaction) => {
    const staleJobs = await transaction.db
      .select()
      .from(jobs)
      // Unlike <>, two ranges can be read from the index.
      .where(or(lt(jobs.taggingVersion, TAGGING_VERSION), gt(jobs.taggingVersion, TAGGING_VERSION)))
      .limit(BATCH_SIZE)
      .for("no key update", { skipLocked: true })
    await saveJobs(transaction, staleJobs)
    return staleJobs.length
  })

/** Tags and indexes again the jobs that an older vocabulary tagged. */
export const retagJobsSweep: Sweep = {
  name: "retag-jobs",
  schedule: "* * * * *",
  run: async (context) => {
    for (let batchIndex = 0; batchIndex < MAX_BATCHES_PER_RUN; batchIndex++) {
      if ((await retagBatch(context)) < BATCH_SIZE) return
    }
  },
}
