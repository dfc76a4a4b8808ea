import { addCalendarDays, toCairoDate } from "@sekka/contract"
import { millisecondsInDay } from "date-fns/constants"
import {
  compileWords,
  createLookup,
  getMatchRange,
  joinAlternatives,
  normalizeText,
  type TextRange,
} from "../patterns.ts"
import { findCalendarDate } from "./calendarDates.ts"
import { NAMED_DAYS, WEEKDAYS } from "./dateWords.ts"
import { DURATION_SOURCE, evaluateDuration } from "./durations.ts"

export interface Deadline extends TextRange {
  /** The Cairo date, as YYYY-MM-DD. */
  date: string
}

const THURSDAY = 4
const DAYS_IN_WEEK = 7
const BY = "(?:قبل|لحد|لغايه|حتي|بحلول|يوم|by|before|until|till|on|due|2?abl|le?7ad|yo+m)"
const LEAD_IN = `(?:${BY} ){0,2}`
const END_OF = "(?:(?:اخر|نهايه|خلال|(?:the )?end of(?: the)?|a5er|akher) )"
const WEEK = "(?:الاسبوع|week|el ?[eo]sbo+u?3)"
const MONTH = "(?:الشهر|month|el ?shahr)"
const THIS = "(?:د[ها]|الحالي|dah?)"
const NEXT = "(?:(?:ال|اللي )جايه?|القادمه?|المقبله?|el ?gay+)"
const CALENDAR_LEAD_IN = new RegExp(
  String.raw`(?:^|(?<!\p{L})(?:${BY} ){1,2}|(?:deadline|موعد|ميعاد|تسليم):? )$`,
  "u",
)

const lookUpWeekday = createLookup(WEEKDAYS)
const lookUpNamedDay = createLookup(NAMED_DAYS)

const getWeekday = (date: string) => new Date(`${date}T00:00:00Z`).getUTCDay()

/** Returns the first date on or after `date` that falls on `weekday`. */
const advanceToWeekday = (date: string, weekday: number) =>
  addCalendarDays(date, (weekday - getWeekday(date) + DAYS_IN_WEEK) % DAYS_IN_WEEK)

const getMonthEnd = (date: string, monthOffset: number) => {
  const [year = 0, month = 1] = date.split("-").map(Number)
  return new Date(Date.UTC(year, month + monthOffset, 0)).toISOString().slice(0, 10)
}

type ResolveDate = (today: string, match: RegExpExecArray) => string

// The working week in Egypt runs from Sunday to Thursday.
const RULES: [source: string, resolveDate: ResolveDate][] = [
  [
    `${LEAD_IN}(?:this |next )?(?<weekday>${joinAlternatives(WEEKDAYS)})(?: ${NEXT})?`,
    (today, { groups }) =>
      advanceToWeekday(addCalendarDays(today, 1), Number(lookUpWeekday(groups?.weekday ?? ""))),
  ],
  [
    `(?<!في |ف |طول )${LEAD_IN}(?<!ب)(?<day>${[2, 1, 0].map((offset) => NAMED_DAYS[offset]).join("|")})`,
    (today, { groups }) => addCalendarDays(today, Number(lookUpNamedDay(groups?.day ?? ""))),
  ],
  [
    `${LEAD_IN}${END_OF}?(?:${WEEK} ${NEXT}|next week)`,
    (today) => addCalendarDays(advanceToWeekday(addCalendarDays(today, 1), 0), THURSDAY),
  ],
  [
    `${LEAD_IN}(?:${END_OF}?(?:${WEEK} ${THIS}|(?:this|هذا) ${WEEK})|${END_OF}${WEEK})`,
    (today) => advanceToWeekday(today, THURSDAY),
  ],
  [`${LEAD_IN}${END_OF}?(?:${MONTH} ${NEXT}|next month)`, (today) => getMonthEnd(today, 1)],
  [
    `${LEAD_IN}(?:${END_OF}?(?:${MONTH} ${THIS}|(?:this|هذا) ${MONTH})|${END_OF}${MONTH})`,
    (today) => getMonthEnd(today, 0),
  ],
  [
    `(?:(?:في )?خلال|في ظرف|في|بعد|قدامي|within|in|after|(?:kh|5)[ei]lal|ba3d|f[ie]?) ${DURATION_SOURCE}`,
    (today, match) => {
      const dayCount = Math.round(evaluateDuration(match) / millisecondsInDay)
      return addCalendarDays(today, Math.min(dayCount, MAX_DAY_COUNT))
    },
  ],
  [
    "مستعجله?|(?:في )?اسرع وقت|asap|as soon as possible|urgent(?:ly)?|mesta3gel",
    (today) => addCalendarDays(today, 1),
  ],
]
const MAX_DAY_COUNT = 3650
const COMPILED_RULES = RULES.map(([source, resolve]) => [compileWords(source), resolve] as const)

/** Requires a word such as «قبل» in a sentence, because «6 أكتوبر» and «15 مايو» are also towns. */
const findCalendarDeadline = (text: string, today: string): Deadline | null => {
  const year = Number(today.slice(0, 4))
  const found = findCalendarDate(text, [year, year + 1])
  const date = found?.readings.find((reading) => reading >= today)
  const leadIn = found && CALENDAR_LEAD_IN.exec(text.slice(0, found.start))
  return date && leadIn ? { date, start: leadIn.index, end: found.end } : null
}

const findRelativeDeadline = (text: string, today: string): Deadline | null => {
  for (const [pattern, resolveDate] of COMPILED_RULES) {
    const match = pattern.exec(text)
    if (match) return { date: resolveDate(today, match), ...getMatchRange(match) }
  }
  return null
}

/** Finds a future day in free text: «قبل الخميس», «خلال ٣ أيام», "this week", "by 15/1". */
export const findDeadline = (source: string, now: Date): Deadline | null => {
  const { text, toSourceRange } = normalizeText(source)
  const today = toCairoDate(now)
  const deadline = findCalendarDeadline(text, today) ?? findRelativeDeadline(text, today)
  return deadline && { date: deadline.date, ...toSourceRange(deadline) }
}
