import type { NotificationTarget } from "./notification.ts"

/** Returns the path of the sekka:// link that opens `target`. The inbox, push and mail all use it. */
export const getTargetPath = (target: NotificationTarget) => {
  switch (target.type) {
    case "digest":
      return `/digests/${target.digest_id}`
    case "checkin":
      return `/coach?checkinTrackerId=${target.tracker_id}`
    case "plan":
      return `/plans/${target.tracker_id}`
    case "chat":
      return `/chats/${target.conversation_id}`
    case "job":
      return `/jobs/${target.job_id}`
    case "applications":
      return `/jobs/${target.job_id}/applications`
    case "freelancer":
      return `/freelancers/${target.user_id}`
    case "moderation_report":
      return `/moderation/${target.report_id}`
  }
}
