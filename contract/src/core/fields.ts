import { z } from "zod"
import type { LocalizedText } from "./language.ts"
import { LIMITS } from "./limits.ts"
import { formatNumber, parseWholeNumber, stripDirectionMarks } from "./numbers.ts"
import { withMessage } from "./validationMessages.ts"

/** Lower-cased, because PostgreSQL ignores an id's case and `===` does not. */
export const idSchema = z.uuid().toLowerCase()
export const idParamsSchema = z.object({ id: idSchema })
export const emptyOutputSchema = z.object({})

/** A calendar date as YYYY-MM-DD, within the years that people and PostgreSQL both use. */
export const dateSchema = z.iso.date().refine((date) => date >= "1900" && date < "2200")

/** An instant in a response: a handler returns a Date and the client reads an ISO string. */
export const timestampSchema = z
  .union([z.date().transform((date) => date.toISOString()), z.iso.datetime()])
  .meta({ type: "string", format: "date-time" })

export const createTextSchema = (maxLength: number) => z.string().trim().min(1).max(maxLength)

/** A `transform` callback that reports `message` when `parse` returns null. */
export const parseOrReport =
  <Input, Output>(parse: (input: Input) => Output | null, message: LocalizedText) =>
  (input: Input, context: z.core.$RefinementCtx) => {
    const output = parse(input)
    if (output !== null) return output
    context.addIssue({ code: "custom", ...withMessage(message) })
    return z.NEVER
  }

/** A whole number given as a number, or as text in either kind of digits with any separators. */
export const createWholeNumberSchema = (min: number, max: number) => {
  const parseInRange = (input: number | string) => {
    const value = typeof input === "string" ? parseWholeNumber(input) : input
    return value !== null && Number.isInteger(value) && value >= min && value <= max ? value : null
  }
  return z.union([z.number(), z.string()]).transform(
    parseOrReport(parseInRange, {
      en: `Enter a whole number from ${formatNumber(min)} to ${formatNumber(max)}`,
      ar: `اكتب رقم من ${formatNumber(min)} لحد ${formatNumber(max)}، من غير كسور`,
    }),
  )
}

export const priceSchema = createWholeNumberSchema(LIMITS.minPriceEgp, LIMITS.maxPriceEgp)

// React Native's URL class does not validate, so the form and the server share a pattern.
const WEB_LINK = /^(https?:\/\/)?([a-z0-9-]+\.)+[a-z]{2,}(:\d{1,5})?([/?#]\S*)?$/i

const parseWebLink = (text: string) => {
  const link = stripDirectionMarks(text).trim()
  if (!WEB_LINK.test(link)) return null
  return /^https?:/i.test(link) ? link : `https://${link}`
}

/** An http(s) link that a person typed. A missing scheme becomes https. */
export const webLinkSchema = z
  .string()
  .max(300)
  .transform(
    parseOrReport(parseWebLink, {
      en: "Enter a web link, like instagram.com/name",
      ar: "اكتب لينك صحيح، زي instagram.com/name",
    }),
  )
