import { addCalendarDays, hasReminder, REMINDER_HOUR, toCairoDate } from "@sekka/contract"
import { and, between, eq, notExists, sql } from "drizzle-orm"
import { isActiveUser } from "#features/blocks/visibility.ts"
import { jobs } from "#features/jobs/tables.ts"
import { isJobVisibleTo } from "#features/jobs/visibleJobs.ts"
import { notifyUsers, type NewNotification } from "#features/notifications/notifyUser.ts"
import { getCairoHour, isQuietHour } from "#features/notifications/quietHours.ts"
import { notifications } from "#features/notifications/tables.ts"
import { planSteps } from "#features/plans/tables.ts"
import { trackers } from "#features/trackers/tables.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"

/** A reminder that an outage delayed is still sent this many days late. */
const MAX_DELAY_DAYS = 7

/** A step that moves to another date gets a new key, and so a new reminder. */
const deduplicationKey = sql<string>`concat('reminder:', ${planSteps.id}, ':', ${planSteps.due})`

const listUnremindedSteps = ({ db }: DataContext, lastDueDate: string) => {
  const sentReminder = db
    .select()
    .from(notifications)
    .where(
      and(
        eq(notifications.userId, trackers.userId),
        eq(notifications.deduplicationKey, deduplicationKey),
      ),
    )
  return db
    .select({ step: planSteps, tracker: trackers, jobTitle: jobs.title, deduplicationKey })
    .from(planSteps)
    .innerJoin(trackers, eq(trackers.id, planSteps.trackerId))
    .innerJoin(jobs, eq(jobs.id, trackers.jobId))
    .where(
      and(
        eq(planSteps.kind, "follow_up"),
        eq(planSteps.done, false),
        between(planSteps.due, addCalendarDays(lastDueDate, -MAX_DELAY_DAYS), lastDueDate),
        notExists(sentReminder),
        eq(trackers.archived, false),
        isActiveUser(trackers.userId),
        isJobVisibleTo(trackers.userId),
      ),
    )
}

/** Puts each due follow-up step in its owner's inbox, whether or not a device also reminds them. */
export const sendDueReminders = async (context: ServerContext) => {
  const now = context.clock.now()
  if (isQuietHour(now) || getCairoHour(now) < REMINDER_HOUR) return

  const rows = await listUnremindedSteps(context, toCairoDate(now))
  const reminders = rows
    .filter(({ tracker, step }) => hasReminder(step, tracker.stage))
    .map(({ tracker, step, jobTitle, deduplicationKey }): NewNotification => ({
      userId: tracker.userId,
      kind: "reminder",
      title: step.text,
      body: { en: jobTitle, ar: jobTitle },
      target: { type: "plan", tracker_id: tracker.id },
      deduplicationKey,
    }))
  await notifyUsers(context, reminders)
}
