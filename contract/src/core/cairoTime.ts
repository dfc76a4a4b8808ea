export const CAIRO_TIME_ZONE = "Africa/Cairo"

const cairoFormat = new Intl.DateTimeFormat("en-US", {
  timeZone: CAIRO_TIME_ZONE,
  year: "numeric",
  month: "2-digit",
  day: "2-digit",
})

/** Returns the calendar date in Cairo at `instant`, as YYYY-MM-DD. */
export const toCairoDate = (instant: Date) => {
  const [month, day, year] = cairoFormat.format(instant).split("/")
  return `${year}-${month}-${day}`
}

/** Adds calendar days to a YYYY-MM-DD date. UTC arithmetic keeps clock changes out of it. */
export const addCalendarDays = (date: string, dayCount: number) => {
  const result = new Date(`${date}T00:00:00Z`)
  result.setUTCDate(result.getUTCDate() + dayCount)
  return result.toISOString().slice(0, 10)
}
