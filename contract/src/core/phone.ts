import { parsePhoneNumberFromString } from "libphonenumber-js/max"
import { z } from "zod"
import { parseOrReport } from "./fields.ts"
import { stripDirectionMarks } from "./numbers.ts"

const parseEgyptianNumber = (text: string) => {
  const phone = parsePhoneNumberFromString(stripDirectionMarks(text).trim(), {
    defaultCountry: "EG",
    extract: false,
  })
  return phone?.country === "EG" && phone.isValid() ? phone : null
}

/** Returns a valid Egyptian mobile or landline number as E.164, or null. */
export const parseEgyptianPhone = (text: string): string | null =>
  parseEgyptianNumber(text)?.number ?? null

/** Returns a valid Egyptian mobile number as E.164, or null. */
export const parseEgyptianMobile = (text: string): string | null => {
  const phone = parseEgyptianNumber(text)
  return phone?.getType() === "MOBILE" ? phone.number : null
}

export const phoneSchema = z
  .string()
  .max(40)
  .transform(
    parseOrReport(parseEgyptianPhone, {
      en: "Enter an Egyptian number, like 01012345678",
      ar: "اكتب رقم مصري صحيح، زي 01012345678",
    }),
  )
