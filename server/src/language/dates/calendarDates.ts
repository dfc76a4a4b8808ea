import { isExists } from "date-fns"
import { createLookup, getMatchRange, joinAlternatives } from "../patterns.ts"
import { MONTHS } from "./dateWords.ts"

const MONTH_NAME = String.raw`(?<!\p{L})(?<month>${joinAlternatives(MONTHS)})(?!\p{L})\.?`
const DAY = String.raw`(?<day>\d{1,2})(?:st|nd|rd|th)?`
const YEAR = String.raw`(?<year>\d{4}|(?<=[-/.])\d{2})`

const DATE_PATTERNS = [
  String.raw`(?<year>\d{4})[-/.](?<month>\d{1,2})[-/.]${DAY}`,
  String.raw`${DAY}[-/.](?<month>\d{1,2})[-/.]${YEAR}`,
  String.raw`${DAY}(?:[ -]| of | من )?${MONTH_NAME}(?:[,،]?[ -]${YEAR})?`,
  String.raw`${MONTH_NAME} ${DAY}(?:[,،]? ${YEAR})?`,
  String.raw`${DAY}/(?<month>\d{1,2})`,
].map((source) => new RegExp(String.raw`(?<!\d)${source}(?!\d)`, "u"))

const lookUpMonth = createLookup(MONTHS)
const MIN_YEAR = 1990
const MAX_YEAR = 2199

const formatDate = (year: number, month: number, day: number) =>
  year >= MIN_YEAR && year <= MAX_YEAR && isExists(year, month - 1, day)
    ? [new Date(Date.UTC(year, month - 1, day)).toISOString().slice(0, 10)]
    : []

const listReadings = (match: RegExpExecArray, defaultYears: number[]) => {
  const { year, month = "", day } = match.groups ?? {}
  const years = year ? [Number(year.padStart(4, "20"))] : defaultYears
  const namedMonth = lookUpMonth(month)
  const monthNumber = Number(namedMonth ?? month)
  const isOrderFixed = namedMonth !== null || /^\d{4}/.test(match[0])
  return [
    ...years.flatMap((value) => formatDate(value, monthNumber, Number(day))),
    ...(isOrderFixed ? [] : years.flatMap((value) => formatDate(value, Number(day), monthNumber))),
  ]
}

/**
 * Finds a calendar date in normalized text. `readings` holds each YYYY-MM-DD that it can mean:
 * day first as Egypt writes it, then month first, in each of `defaultYears` if it names no year.
 */
export const findCalendarDate = (text: string, defaultYears: number[]) => {
  for (const pattern of DATE_PATTERNS) {
    const match = pattern.exec(text)
    if (match) return { ...getMatchRange(match), readings: listReadings(match, defaultYears) }
  }
  return null
}
