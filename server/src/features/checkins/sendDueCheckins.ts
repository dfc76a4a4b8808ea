import { STAGES, toCairoDate } from "@sekka/contract"
import { subHours } from "date-fns"
import { groupBy, orderBy } from "es-toolkit"
import { isQuietHour } from "#features/notifications/quietHours.ts"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { deliverCheckin } from "./deliverCheckin.ts"
import { claimTrackers, listDueTrackers, type DueTracker } from "./dueTrackers.ts"
import { messages } from "./messages.ts"

const INTERVIEW_DELAY_HOURS = 24
const IDLE_DELAY_HOURS = 5 * 24
/** A check-in also covers jobs that would be due this soon, so a user gets at most one a day. */
const IDLE_LOOKAHEAD_HOURS = 24

const sendInterviewCheckin = async (context: ServerContext, dueTracker: DueTracker) => {
  const [tracker] = await claimTrackers(context, "interview", [dueTracker])
  if (!tracker) return
  // The time of day is unknown, so an interview dated today may not have happened yet.
  const isAhead =
    tracker.interviewDate !== null && tracker.interviewDate >= toCairoDate(context.clock.now())
  const composeText = isAhead ? messages.beforeInterview : messages.afterInterview
  await deliverCheckin(context, tracker, composeText(tracker.jobTitle))
}

const isIdle = ({ clock }: ServerContext, { triggeredAt }: DueTracker) =>
  triggeredAt <= subHours(clock.now(), IDLE_DELAY_HOURS)

/** Sends one check-in for all of a user's idle jobs. It opens the one at the furthest stage. */
const sendIdleCheckin = async (context: ServerContext, dueTrackers: DueTracker[]) => {
  const claimedTrackers = await claimTrackers(context, "idle", dueTrackers)
  // A racing worker may have taken every job but those that are not idle yet.
  if (!claimedTrackers.some((claimed) => isIdle(context, claimed))) return

  const [tracker, ...otherTrackers] = orderBy(
    claimedTrackers,
    [({ stage }) => STAGES.indexOf(stage), "triggeredAt"],
    ["desc", "asc"],
  )
  if (!tracker) return
  const text =
    otherTrackers.length > 0
      ? messages.idleJobs(tracker.jobTitle, otherTrackers.length)
      : messages.idleJob(tracker.jobTitle, tracker.stage)
  await deliverCheckin(context, tracker, text)
}

/** Sends every check-in that is due. It is safe to repeat, to race and to interrupt. */
export const sendDueCheckins = async (context: ServerContext) => {
  const now = context.clock.now()
  if (isQuietHour(now)) return

  const interviewCutoff = subHours(now, INTERVIEW_DELAY_HOURS)
  for (const tracker of await listDueTrackers(context, "interview", interviewCutoff)) {
    await withTransaction(context, (transaction) => sendInterviewCheckin(transaction, tracker))
  }

  const idleCutoff = subHours(now, IDLE_DELAY_HOURS - IDLE_LOOKAHEAD_HOURS)
  const idleTrackers = await listDueTrackers(context, "idle", idleCutoff)
  for (const userTrackers of Object.values(groupBy(idleTrackers, ({ userId }) => userId))) {
    if (!userTrackers.some((tracker) => isIdle(context, tracker))) continue
    await withTransaction(context, (transaction) => sendIdleCheckin(transaction, userTrackers))
  }
}
