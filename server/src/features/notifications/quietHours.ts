import { TZDate } from "@date-fns/tz"
import { CAIRO_TIME_ZONE, NOTIFICATION_HOURS } from "@sekka/contract"

export const getCairoHour = (instant: Date) => new TZDate(instant, CAIRO_TIME_ZONE).getHours()

/** Digests, check-ins and reminders are never sent from 22:00 to 08:00 in Cairo. */
export const isQuietHour = (instant: Date) => {
  const hour = getCairoHour(instant)
  return hour < NOTIFICATION_HOURS.first || hour > NOTIFICATION_HOURS.last
}
