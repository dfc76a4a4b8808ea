import { formatNumber, type Job } from "@sekka/contract"
import type { TFunction } from "i18next"

export type Pay = Pick<Job, "budget_min" | "budget_max" | "currency" | "pay_period">

const CURRENCY_KEYS = new Map([
  ["EGP", "currency_egp"],
  ["USD", "currency_usd"],
  ["EUR", "currency_eur"],
  ["GBP", "currency_gbp"],
  ["SAR", "currency_sar"],
  ["AED", "currency_aed"],
] as const) as ReadonlyMap<string, `currency_${"egp" | "usd" | "eur" | "gbp" | "sar" | "aed"}`>

const addCurrency = (t: TFunction<"common">, amount: string, currency: string | null) => {
  if (currency === null) return amount
  const key = CURRENCY_KEYS.get(currency)
  return t("money", { amount, currency: key ? t(key) : currency })
}

/** "EGP 1,500" */
export const formatMoney = (t: TFunction<"common">, amount: number, currency = "EGP") =>
  addCurrency(t, formatNumber(amount), currency)

/** "EGP 8,000–10,000 a month", or null when no pay is stated. */
export const formatPay = (t: TFunction<"common">, pay: Pay) => {
  const figures = [...new Set([pay.budget_min, pay.budget_max])].filter((figure) => figure !== null)
  if (figures.length === 0) return null

  let money = addCurrency(t, figures.map(formatNumber).join("–"), pay.currency)
  if (pay.budget_max === null) money = t("pay_from", { money })
  if (pay.budget_min === null) money = t("pay_up_to", { money })

  const period = pay.pay_period
  return period === null || period === "job" ? money : t(`pay_per_${period}`, { money })
}
