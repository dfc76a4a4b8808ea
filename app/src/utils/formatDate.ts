import { CAIRO_TIME_ZONE, toCairoDate } from "@sekka/contract"
import { memoize } from "es-toolkit"
import type { TFunction } from "i18next"

type Translate = TFunction<"common">

const MINUTE_MS = 60_000
const HOUR_MS = 3_600_000
const DAY_MS = 86_400_000
const DATE_LENGTH = "YYYY-MM-DD".length

const cairoClockFormat = new Intl.DateTimeFormat("en-GB", {
  timeZone: CAIRO_TIME_ZONE,
  hour: "2-digit",
  minute: "2-digit",
  hour12: false,
})

// Intl is slow on Hermes, and Cairo's date changes only on the hour.
const getDateAtHour = memoize((epochHour: number) => toCairoDate(new Date(epochHour * HOUR_MS)))

/** The date in Cairo at `timestamp`, which is in milliseconds since the epoch. */
export const getCairoDate = (timestamp: number) => getDateAtHour(Math.floor(timestamp / HOUR_MS))

// Every `value` below is a YYYY-MM-DD date or an ISO instant, which is read in Cairo time.
const toUtcMidnight = (value: string) =>
  new Date(value.length === DATE_LENGTH ? value : getCairoDate(Date.parse(value)))

export const getToday = () => getCairoDate(Date.now())

/** Calendar days from today to `value`; negative for the past. */
export const countDaysFromToday = (value: string) =>
  (toUtcMidnight(value).getTime() - toUtcMidnight(getToday()).getTime()) / DAY_MS

export const getCalendarNames = (
  t: Translate,
  key: "months" | "months_short" | "weekdays" | "weekdays_short" | "weekdays_narrow",
) => t(key).split(",")

const formatDayAndMonth = (t: Translate, date: Date, key: "months" | "months_short") => {
  const text = `${date.getUTCDate()} ${getCalendarNames(t, key)[date.getUTCMonth()]}`
  const year = String(date.getUTCFullYear())
  return getToday().startsWith(year) ? text : `${text} ${year}`
}

/** "Sun 10 Jan" */
export const formatShortDate = (t: Translate, value: string) => {
  const date = toUtcMidnight(value)
  const weekday = getCalendarNames(t, "weekdays_short")[date.getUTCDay()]
  return `${weekday} ${formatDayAndMonth(t, date, "months_short")}`
}

/** "Sunday 10 January" */
export const formatLongDate = (t: Translate, value: string) => {
  const date = toUtcMidnight(value)
  const weekday = getCalendarNames(t, "weekdays")[date.getUTCDay()]
  return `${weekday} ${formatDayAndMonth(t, date, "months")}`
}

/** "Yesterday", "Today", "Tomorrow" or a short date: for due dates and day separators. */
export const formatDay = (t: Translate, value: string) => {
  const dayOffset = countDaysFromToday(value)
  if (dayOffset === -1) return t("yesterday")
  if (dayOffset === 0) return t("today")
  if (dayOffset === 1) return t("tomorrow")
  return formatShortDate(t, value)
}

/** "today", "2 days ago", "3 weeks ago": for use inside a sentence. */
export const formatDaysAgo = (t: Translate, value: string) => {
  const dayCount = -countDaysFromToday(value)
  if (dayCount <= 0) return t("today").toLowerCase()
  if (dayCount === 1) return t("yesterday").toLowerCase()
  if (dayCount < 7) return t("days_ago", { count: dayCount })
  if (dayCount < 30) return t("weeks_ago", { count: Math.floor(dayCount / 7) })
  if (dayCount < 365) return t("months_ago", { count: Math.floor(dayCount / 30) })
  return formatDayAndMonth(t, toUtcMidnight(value), "months_short")
}

/** "just now", "5 min ago", "2 hours ago", then as formatDaysAgo. */
export const formatTimeAgo = (t: Translate, instant: string) => {
  const minuteCount = Math.floor((Date.now() - Date.parse(instant)) / MINUTE_MS)
  if (minuteCount < 1) return t("just_now")
  if (minuteCount < 60) return t("minutes_ago", { count: minuteCount })
  if (minuteCount < 24 * 60) return t("hours_ago", { count: Math.floor(minuteCount / 60) })
  return formatDaysAgo(t, instant)
}

/** "10:00 AM", from an `hour` of 0 to 23. */
export const formatTimeOfDay = (t: Translate, hour: number, minuteText = "00") =>
  t(hour < 12 ? "time_am" : "time_pm", { time: `${hour % 12 || 12}:${minuteText}` })

/** "2:14 PM" */
export const formatClockTime = (t: Translate, instant: string) => {
  const [hourText, minuteText] = cairoClockFormat.format(new Date(instant)).split(":")
  // Some engines print midnight as 24.
  return formatTimeOfDay(t, Number(hourText) % 24, minuteText)
}
