import { dateSchema, parseOrReport, toCairoDate, withMessage } from "@sekka/contract"
import { z } from "zod"

export const DATE_PART_LENGTHS = { day: 2, month: 2, year: 4 } as const

const datePartsSchema = z.object({ day: z.string(), month: z.string(), year: z.string() })

export type DateParts = z.infer<typeof datePartsSchema>

/** Returns the date as YYYY-MM-DD, or null if it does not exist or has not come yet. */
const parsePastDate = ({ day, month, year }: DateParts) => {
  const date = `${year}-${month.padStart(2, "0")}-${day.padStart(2, "0")}`
  return dateSchema.safeParse(date).success && date <= toCairoDate(new Date()) ? date : null
}

export const birthDateFormSchema = z.object({
  birthDate: datePartsSchema
    .refine(
      ({ day, month, year }) => day && month && year.length === DATE_PART_LENGTHS.year,
      withMessage({
        en: "Enter the day, the month and the full year, like 2001",
        ar: "محتاجين اليوم والشهر والسنة كاملة، زي 2001",
      }),
    )
    .transform(
      parseOrReport(parsePastDate, {
        en: "That date doesn't look right. Check the day, month and year",
        ar: "التاريخ ده مش مظبوط. راجع اليوم والشهر والسنة",
      }),
    ),
})
