/** Neither event has a payload, so one broadcast serves any number of recipients. */
export interface NotificationServerEvents {
  "notification:new": () => void
  "notification:read": () => void
}
