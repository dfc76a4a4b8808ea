import { getBudgetEgp } from "@sekka/contract"
import type { JobRow } from "./tables.ts"

type JobPay = Pick<JobRow, "budgetMax" | "currency" | "payPeriod">

const MONTHS_PER_YEAR = 12

/** Returns the most that a salaried job pays in EGP a month, or null if it does not say. */
export const getMonthlyPayEgp = ({ budgetMax, currency, payPeriod }: JobPay) => {
  if (budgetMax === null || currency !== "EGP") return null
  if (payPeriod === "year") return budgetMax / MONTHS_PER_YEAR
  return payPeriod === "month" || payPeriod === null ? budgetMax : null
}

export const getJobBudgetEgp = ({ budgetMax, currency, payPeriod }: JobPay) =>
  getBudgetEgp({ budget_max: budgetMax, currency, pay_period: payPeriod })
