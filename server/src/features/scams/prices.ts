import { findPay, type Pay } from "#language/pay.ts"
import { readAmountContext } from "#language/pay/amountContext.ts"
import { type Amount, findAmounts } from "#language/pay/amounts.ts"
import { MONEY } from "./scamWords.ts"

const YEAR = /^20[1-3]\d$/
const NUMBER_LABEL_BEFORE = /(?:كود|عدد|سن|طول|شارع|عماره|\b(?:code|ref\.?|age)):? $/
const PRICE_MARK_BEFORE = /(?<!\p{L})(?:ب ?|(?:ب?مقابل|ب?مبلغ|رمزي|b|costs?) )$/u
const LABEL_LENGTH = 12
const MIN_PRICE = 20
const MAX_SHORT_AD_LENGTH = 1_000
const MIN_MONTHLY_PAY = 2_000
const MAX_FEE_SHARE = 0.25

const getTextBefore = (sentence: string, { start }: Amount) =>
  sentence.slice(Math.max(0, start - LABEL_LENGTH), start)

/** Finds each sum that no word marks as the job's own pay. */
export const findPrices = (sentence: string) =>
  findAmounts(sentence).filter((amount) => {
    const { isCount, label, period } = readAmountContext(sentence, amount)
    const isPay = label !== "cost" && (period !== null || (label !== null && label !== "other"))
    const isPlainNumber =
      isCount ||
      NUMBER_LABEL_BEFORE.test(getTextBefore(sentence, amount)) ||
      amount.max < MIN_PRICE ||
      YEAR.test(String(amount.max))
    return !isPay && !(isPlainNumber && amount.currency === null)
  })

/** Replaces each of `prices` with MONEY characters of the same length. */
export const maskPrices = (sentence: string, prices: Amount[]) =>
  prices.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + MONEY.repeat(end - start) + masked.slice(end),
    sentence,
  )

/** Returns null for long postings and projects, which name benefits and parts' prices as well. */
export const findReferencePay = (adText: string) => {
  const pay = adText.length <= MAX_SHORT_AD_LENGTH ? findPay(adText) : null
  if (!pay || pay.period === "job") return null
  return pay.purpose === "pay" || pay.period !== null || pay.min >= MIN_MONTHLY_PAY ? pay : null
}

/** Whether `price` is plainly money, and too small to be the pay of another role or period. */
export const isSidePrice = (sentence: string, price: Amount, pay: Pay) => {
  const { max, currency } = price
  const isMoney = currency !== null || PRICE_MARK_BEFORE.test(getTextBefore(sentence, price))
  if (!isMoney || max === pay.max) return false
  const isComparable = pay.min >= MIN_MONTHLY_PAY && (currency ?? "EGP") === (pay.currency ?? "EGP")
  return !isComparable || max <= pay.min * MAX_FEE_SHARE
}
