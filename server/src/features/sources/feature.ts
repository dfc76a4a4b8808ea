import { z } from "zod"
import { withTransaction } from "#platform/database/transaction.ts"
import type { Feature } from "#platform/feature.ts"
import { defineTask, enqueueTask } from "#platform/queue/tasks.ts"
import { deleteStalePages } from "./fetching/linkLoader.ts"
import { claimDueSources, findSource } from "./jobSources.ts"
import { closeExpiredListings } from "./listings/closeListings.ts"
import { pollSource } from "./pollSource.ts"

const pollSourceTask = defineTask({
  name: "poll_source",
  payloadSchema: z.object({ name: z.string() }),
  async run(context, { name }) {
    const source = await findSource(context, name)
    if (!source || source.isPaused) return
    const { result, hasFailed } = await pollSource(context, source)
    context.logger[hasFailed ? "warn" : "info"]({ source: name, result }, "Polled a job source")
  },
})

export const sourcesFeature: Feature = {
  tasks: [pollSourceTask],
  sweeps: [
    {
      name: "poll_due_sources",
      schedule: "*/5 * * * *",
      run: (outerContext) =>
        withTransaction(outerContext, async (context) => {
          for (const source of await claimDueSources(context)) {
            await enqueueTask(context, pollSourceTask, source)
          }
        }),
    },
    {
      name: "close_expired_listings",
      schedule: "*/15 * * * *",
      async run(context) {
        await closeExpiredListings(context)
        await deleteStalePages(context)
      },
    },
  ],
}
