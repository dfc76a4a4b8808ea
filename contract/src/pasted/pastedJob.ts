import { z } from "zod"
import {
  createTextSchema,
  LIMITS,
  parseOrReport,
  parseWholeNumber,
  toLatinDigits,
  withMessage,
} from "../core/index.ts"
import { payPeriodSchema } from "../jobs/index.ts"
import { governorateIdSchema } from "../places/index.ts"

export const MAX_PASTED_NAME_LENGTH = 200
const MAX_PAY = 100_000_000
const DECIMAL_NUMBER = /^\d+[.,٫]\d{1,2}$/

export const pastedTextSchema = z.object({ text: createTextSchema(LIMITS.pastedTextLength) })

const parseAmount = (text: string) => {
  const digits = toLatinDigits(text).trim()
  return DECIMAL_NUMBER.test(digits) ? Number(digits.replace(/\D/, ".")) : parseWholeNumber(digits)
}

const parsePayFigure = (input: number | string | null) => {
  if (input === null || String(input).trim() === "") return { amount: null }
  const amount = typeof input === "string" ? parseAmount(input) : input
  return amount !== null && amount > 0 && amount <= MAX_PAY ? { amount } : null
}

/** A figure as a number or as typed. Empty text means that the ad states none. */
const payFigureSchema = z
  .union([z.number(), z.string(), z.null()])
  .transform(
    parseOrReport(parsePayFigure, {
      en: "Enter an amount in digits, like 8000",
      ar: "اكتب المبلغ بالأرقام، زي 8000",
    }),
  )
  .transform(({ amount }) => amount)

export const pastedJobFieldsSchema = z
  .object({
    title: createTextSchema(MAX_PASTED_NAME_LENGTH),
    company: z.string().trim().max(MAX_PASTED_NAME_LENGTH).nullable(),
    city: governorateIdSchema.nullable(),
    remote: z.boolean(),
    budget_min: payFigureSchema,
    budget_max: payFigureSchema,
    currency: z.string().regex(/^[A-Z]{3}$/),
    pay_period: payPeriodSchema.nullable(),
  })
  .refine(({ budget_min, budget_max }) => (budget_min ?? 0) <= (budget_max ?? Infinity), {
    path: ["budget_max"],
    ...withMessage({
      en: "This can't be less than the first amount",
      ar: "المبلغ ده مينفعش يقل عن المبلغ الأول",
    }),
  })
export type PastedJobFields = z.output<typeof pastedJobFieldsSchema>
