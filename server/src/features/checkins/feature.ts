import type { Feature } from "#platform/feature.ts"
import { mailCheckinTask } from "./deliverCheckin.ts"
import { sendDueCheckins } from "./sendDueCheckins.ts"
import { sendDueReminders } from "./sendDueReminders.ts"

// A check-in's text is exported with the inbox, and its record is deleted with its tracker.
export const checkinsFeature: Feature = {
  tasks: [mailCheckinTask],
  sweeps: [
    { name: "send_checkins", schedule: "*/5 * * * *", run: sendDueCheckins },
    { name: "send_reminders", schedule: "*/5 * * * *", run: sendDueReminders },
  ],
}
