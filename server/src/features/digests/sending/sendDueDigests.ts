import { toCairoDate } from "@sekka/contract"
import { min } from "date-fns"
import { chunk, limitAsync, maxBy } from "es-toolkit"
import type { NotifierContext } from "#features/notifications/notifyUser.ts"
import { isQuietHour } from "#features/notifications/quietHours.ts"
import { registerJobArrivals } from "../jobArrivals.ts"
import { createJobMatcher } from "../matching/jobMatcher.ts"
import { loadNewJobs } from "../matching/newJobs.ts"
import { listDueUsers, loadRecipients } from "../matching/recipients.ts"
import { selectBestMatches } from "../matching/selectBestMatches.ts"
import { deliverDigests } from "./deliverDigests.ts"

/** Small enough that matching one batch does not stall the requests that share the process. */
const BATCH_SIZE = 500
/** Lets one batch be matched while the database reads and writes others. */
const CONCURRENT_BATCHES = 3

/** Sends today's digest to everyone who is owed one. It is safe to repeat, to race and to interrupt. */
export const sendDueDigests = async (context: NotifierContext) => {
  await registerJobArrivals(context)
  const now = context.clock.now()
  if (isQuietHour(now)) return

  const dueUsers = await listDueUsers(context, now)
  if (dueUsers.length === 0) return
  const newJobs = await loadNewJobs(context, min(dueUsers.map((user) => user.newSince)))
  const newestJob = maxBy(newJobs, (job) => job.registeredAtMs)
  if (!newestJob) return

  const run = { sentOn: toCairoDate(now), nextNewSince: new Date(newestJob.registeredAtMs + 1) }
  const listMatches = createJobMatcher(newJobs, now)
  const sendBatch = limitAsync(async (userIds: string[]) => {
    if (isQuietHour(context.clock.now())) return
    const selections = (await loadRecipients(context, userIds)).map((recipient) => ({
      recipient,
      matches: selectBestMatches(recipient, listMatches(recipient)),
    }))
    await deliverDigests(context, run, selections)
  }, CONCURRENT_BATCHES)

  const dueUserIds = dueUsers.map((user) => user.id)
  const batches = chunk(dueUserIds, BATCH_SIZE).map((userIds) => sendBatch(userIds))
  // A failed batch is reported only after the others have finished.
  await Promise.allSettled(batches)
  await Promise.all(batches)
}
