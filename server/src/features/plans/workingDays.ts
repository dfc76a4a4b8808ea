import { addCalendarDays } from "@sekka/contract"

const FRIDAY = 5
const SATURDAY = 6

const isWeekend = (date: string) => [FRIDAY, SATURDAY].includes(new Date(date).getUTCDay())

/** Adds days of Egypt's working week, Sunday to Thursday, to a YYYY-MM-DD date. */
export const addWorkingDays = (date: string, dayCount: number): string => {
  if (dayCount === 0) return date
  const nextDate = addCalendarDays(date, 1)
  return addWorkingDays(nextDate, isWeekend(nextDate) ? dayCount : dayCount - 1)
}
