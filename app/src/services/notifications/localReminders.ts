import {
  getTargetPath,
  hasReminder,
  REMINDER_HOUR,
  type PlanStep,
  type Tracker,
} from "@sekka/contract"
import { parseISO } from "date-fns/parseISO"
import { setHours } from "date-fns/setHours"
import { compact, sortBy } from "es-toolkit"
import type { LocalReminder, PushGateway } from "#ports/PushGateway.ts"

const ID_PREFIX = "follow-up:"
/** iOS keeps only 64 pending notifications per app. Later reminders are scheduled as these fire. */
const MAX_REMINDER_COUNT = 50

const toReminder = (tracker: Tracker, step: PlanStep): LocalReminder | null => {
  if (tracker.archived || step.due === null || !hasReminder(step, tracker.stage)) return null
  return {
    id: ID_PREFIX + step.id,
    title: step.text,
    body: tracker.job.title,
    path: getTargetPath({ type: "plan", tracker_id: tracker.id }),
    fireAt: setHours(parseISO(step.due), REMINDER_HOUR),
  }
}

/** Lists the reminders that the device should have scheduled at `now`, soonest first. */
export const listLocalReminders = (trackers: Tracker[], now: Date) => {
  const reminders = compact(
    trackers.flatMap((tracker) => tracker.plan?.steps.map((step) => toReminder(tracker, step))),
  )
  const upcomingReminders = reminders.filter(({ fireAt }) => fireAt > now)
  return sortBy(upcomingReminders, ["fireAt"]).slice(0, MAX_REMINDER_COUNT)
}

/** Makes the gateway's follow-up reminders equal `reminders`. It stops once `signal` is aborted. */
export const reconcileReminders = async (
  gateway: PushGateway,
  reminders: LocalReminder[],
  signal: AbortSignal,
) => {
  const expectedIds = new Set(reminders.map(({ id }) => id))
  for (const id of await gateway.getScheduledIds()) {
    if (id.startsWith(ID_PREFIX) && !expectedIds.has(id)) await gateway.cancel(id)
  }
  if (reminders.length === 0 || signal.aborted || !(await gateway.register())) return
  for (const reminder of reminders) {
    if (signal.aborted) return
    await gateway.schedule(reminder)
  }
}
