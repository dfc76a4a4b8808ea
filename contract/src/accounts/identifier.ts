import { z } from "zod"
import {
  parseEgyptianMobile,
  parseOrReport,
  stripDirectionMarks,
  toLatinDigits,
} from "../core/index.ts"

export const SIGN_IN_CODE_LENGTH = 6

export const isEmailIdentifier = (identifier: string) => identifier.includes("@")

const parseEmail = (text: string) =>
  z.email().safeParse(toLatinDigits(stripDirectionMarks(text)).trim().toLowerCase()).data ?? null

const parseIdentifier = (text: string) =>
  isEmailIdentifier(text) ? parseEmail(text) : parseEgyptianMobile(text)

/** A sign-in identity, normalized to a lower-case e-mail address or an E.164 mobile number. */
export const identifierSchema = z
  .string()
  .max(254)
  .transform(
    parseOrReport(parseIdentifier, {
      en: "Enter an e-mail address or an Egyptian mobile number",
      ar: "اكتب إيميل أو رقم موبايل مصري",
    }),
  )

const parseSignInCode = (text: string) => {
  const digits = toLatinDigits(text).replace(/\D/g, "")
  return digits.length === SIGN_IN_CODE_LENGTH ? digits : null
}

export const signInCodeSchema = z
  .string()
  .max(40)
  .transform(
    parseOrReport(parseSignInCode, {
      en: "Enter the 6-digit code",
      ar: "اكتب الكود كامل، 6 أرقام",
    }),
  )
