import { TZDate } from "@date-fns/tz"
import { addCalendarDays, CAIRO_TIME_ZONE, toCairoDate } from "@sekka/contract"
import { millisecondsInDay } from "date-fns/constants"
import { createLookup, normalizeText } from "../patterns.ts"
import { findCalendarDate } from "./calendarDates.ts"
import { NAMED_DAYS } from "./dateWords.ts"
import { DURATION_SOURCE, evaluateDuration } from "./durations.ts"

const ZONED_TIMESTAMP =
  /^(?:\d{4}-|.*\b[a-z]{3} \d{2,4} ).*\d:\d\d(?:\.\d+)? ?(?:z|gmt|utc?|[ecmp][sd]t|[+-]\d\d:?\d\d)$/
const UNIX_TIMESTAMP = /^\d{10}(?:\d{3})?$/
const SPREADSHEET_SERIAL = /^[45]\d{4}(?:\.\d+)?$/
const SPREADSHEET_EPOCH = "1899-12-30"
const POSTED_PREFIX = /^(?:(?:re)?posted|published|active|نشرت?|تم النشر):? /
const ELAPSED = new RegExp(
  `^(?:(?:منذ|من|قبل|about|over|حوالي|اكثر من) )*${DURATION_SOURCE}(?: ago$| مضت$| واحده?$| و|$)`,
  "u",
)
const TIME =
  /(?<hour>\d{1,2}):(?<minute>\d\d)(?::(?<second>\d\d))? ?(?<meridiem>[ap]m|[صم])? ?(?<utc>gmt|utc)?/

const lookUpNamedDay = createLookup(NAMED_DAYS)

const toInstant = (date: string, timeText = "") => {
  const [year = 0, month = 1, day = 1] = date.split("-").map(Number)
  const { hour = 0, minute = 0, second = 0, meridiem, utc } = TIME.exec(timeText)?.groups ?? {}
  const afternoonOffset = meridiem === "pm" || meridiem === "م" ? 12 : 0
  const hours = meridiem ? (Number(hour) % 12) + afternoonOffset : Number(hour)
  const timeZone = utc ? "UTC" : CAIRO_TIME_ZONE
  return new Date(+new TZDate(year, month - 1, day, hours, +minute, +second, timeZone))
}

const parseRelativeDate = (text: string, now: Date) => {
  const dayOffset = lookUpNamedDay(text)
  if (dayOffset !== null) return new Date(+now + Number(dayOffset) * millisecondsInDay)
  const elapsed = ELAPSED.exec(text)
  return elapsed && new Date(+now - evaluateDuration(elapsed))
}

const parseMachineDate = (text: string) => {
  if (ZONED_TIMESTAMP.test(text)) return new Date(text.toUpperCase())
  if (UNIX_TIMESTAMP.test(text)) return new Date(Number(text.padEnd(13, "0")))
  if (!SPREADSHEET_SERIAL.test(text)) return null
  return toInstant(addCalendarDays(SPREADSHEET_EPOCH, Math.floor(Number(text))))
}

const parseCalendarDate = (text: string, now: Date, tense: "past" | "future") => {
  const today = toCairoDate(now)
  const year = Number(today.slice(0, 4))
  const found = findCalendarDate(text, [year, tense === "past" ? year - 1 : year + 1])
  if (!found) return null
  const hasTense = (date: string) => (tense === "past" ? date <= today : date >= today)
  const date = found.readings.find(hasTense) ?? found.readings[0]
  return date ? toInstant(date, text.slice(found.end)) : null
}

const MAX_DATE_LENGTH = 80

/**
 * Parses a text that is a date: "2027-01-05", "5/1/2027", «٥ يناير», "3 days ago", «منذ يومين».
 * A time without a zone is Cairo's. `tense` settles a missing year and the order of day and month.
 */
export const parseDate = (source: string, now: Date, tense: "past" | "future" = "past") => {
  if (source.length > MAX_DATE_LENGTH) return null
  const text = normalizeText(source).text.replace(/\s+/g, " ").trim().replace(POSTED_PREFIX, "")
  const date =
    parseMachineDate(text) ?? parseRelativeDate(text, now) ?? parseCalendarDate(text, now, tense)
  return date && date.getTime() > 0 ? date : null
}
