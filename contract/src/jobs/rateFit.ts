import type { Job } from "./job.ts"

type JobPay = Pick<Job, "budget_max" | "currency" | "pay_period">

/** Returns the most a job pays in EGP for the job or an hour. A salary is not a budget. */
export const getBudgetEgp = (pay: JobPay) =>
  pay.currency === "EGP" && (pay.pay_period === "job" || pay.pay_period === "hour")
    ? pay.budget_max
    : null

export const fitsRate = (pay: JobPay, rateEgp: number | null) => {
  const budgetEgp = getBudgetEgp(pay)
  return budgetEgp !== null && rateEgp !== null && budgetEgp >= rateEgp
}
