import type { PayPeriod } from "@sekka/contract"
import { type AmountContext, readAmountContext } from "./pay/amountContext.ts"
import { type Amount, findAmounts } from "./pay/amounts.ts"
import { normalizeText, type TextRange } from "./patterns.ts"

/** Pay as stated. One figure fills both `min` and `max`; what the text omits is null. */
export interface Pay {
  min: number
  max: number
  /** An ISO 4217 code. */
  currency: string | null
  period: PayPeriod | null
}

/** A sum of money in a text. The range covers the figures, currency, bound and period. */
export interface MoneyMention extends Pay, TextRange {
  /** Set for «فوق 8 آلاف» and "up to $500". */
  bound: "at_least" | "at_most" | null
  /** "pay" follows a word such as «مرتب»; "not_pay" is a commission, an allowance or a fee. */
  purpose: "pay" | "not_pay" | "unstated"
}

const MIN_BARE_RATE = 20
const MIN_BARE_AMOUNT = 100

const isMoney = ({ currency, scale, max }: Amount, context: AmountContext) => {
  if (currency) return true
  if (context.isCount) return false
  if (scale > 1) return true
  const isRate = context.period !== null || context.label === "hour"
  if (max < (isRate ? MIN_BARE_RATE : MIN_BARE_AMOUNT)) return false
  return context.period !== null || context.label !== null
}

const getPeriod = ({ currency }: Amount, { period, label }: AmountContext): PayPeriod | null => {
  const statedPeriod = period ?? label
  switch (statedPeriod) {
    case "salary":
      // Salaries in Egypt are quoted by the month; elsewhere they may be by the year.
      return currency === null || currency === "EGP" ? "month" : null
    case "week":
    case "other":
    case "extra":
    case "cost":
      return null
    default:
      return statedPeriod
  }
}

const getPurpose = ({ label }: AmountContext) => {
  if (label === null) return "unstated"
  return label === "extra" || label === "cost" ? "not_pay" : "pay"
}

const findMentions = (source: string, isAccepted: typeof isMoney): MoneyMention[] => {
  const { text, toSourceRange } = normalizeText(source)
  return findAmounts(text).flatMap((amount) => {
    const context = readAmountContext(text, amount)
    if (!isAccepted(amount, context)) return []
    return {
      ...toSourceRange(context.range),
      min: amount.min,
      max: amount.max,
      currency: amount.currency,
      period: getPeriod(amount, context),
      bound: amount.min === amount.max ? context.bound : null,
      purpose: getPurpose(context),
    }
  })
}

/** Finds every sum of money in free text. Years, hours, ages and phone numbers are not money. */
export const findMoneyMentions = (text: string) => findMentions(text, isMoney)

/** Finds the pay that free text offers or asks for, ignoring commissions, allowances and fees. */
export const findPay = (text: string) => {
  const mentions = findMoneyMentions(text)
  return (
    mentions.find(({ purpose, bound }) => purpose === "pay" && bound !== "at_most") ??
    mentions.find(({ purpose }) => purpose === "pay") ??
    mentions.find(({ purpose, period }) => purpose === "unstated" && period !== null) ??
    mentions.find(({ purpose }) => purpose === "unstated") ??
    null
  )
}

/** Reads text that is known to be about pay, such as a salary field, where a bare number counts. */
export const parsePayField = (text: string) =>
  findMentions(text, ({ currency }, { isCount }) => currency !== null || !isCount).find(
    ({ purpose }) => purpose !== "not_pay",
  ) ?? null
