import { formatNumber, type JobQuery } from "@sekka/contract"
import { and, eq, inArray, sql } from "drizzle-orm"
import { jobs } from "#features/jobs/tables.ts"
import { getVisibleJob } from "#features/jobs/visibleJobs.ts"
import { hasSubject } from "#language/index.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import type { Reply, Turn } from "../turn.ts"
import { joinTexts } from "../wording/composeText.ts"
import { searchMessages } from "../wording/searchMessages.ts"
import { keepSubjectOnly, listMarketJobs, MIN_AD_COUNT, nameSubject } from "./marketJobs.ts"
import { FIND_JOBS, suggestAdvice, suggestTheseJobs } from "./suggestions.ts"

const ROUNDING_STEP_EGP = 100

const formatRounded = (amount: number) =>
  formatNumber(Math.round(amount / ROUNDING_STEP_EGP) * ROUNDING_STEP_EGP)

/** Returns the quartiles of the ads' midpoints, or null if too few state a monthly salary in EGP. */
const measureStatedPay = async (turn: Turn, query: JobQuery) => {
  const { context } = turn
  const jobIds = (await listMarketJobs(turn, query)).map(({ id }) => id)
  const midpoint = sql`(${jobs.budgetMin} + ${jobs.budgetMax}) / 2`
  const pay = getOnlyRow(
    await context.db
      .select({
        adCount: sql`count(${midpoint})`.mapWith(Number),
        quartiles: sql<
          number[]
        >`percentile_cont(array[0.25, 0.5, 0.75]) within group (order by ${midpoint})`,
      })
      .from(jobs)
      .where(and(inArray(jobs.id, jobIds), eq(jobs.currency, "EGP"), eq(jobs.payPeriod, "month"))),
  )
  return pay.adCount >= MIN_AD_COUNT ? pay : null
}

const describeMarketPay = async (turn: Turn, query: JobQuery) => {
  const work = nameSubject(query)
  const filteredPay = await measureStatedPay(turn, { ...query, min_pay: null })
  const pay = filteredPay ?? (await measureStatedPay(turn, keepSubjectOnly(query)))
  if (!pay) return searchMessages.payIsUnknown(work, MIN_AD_COUNT)
  return joinTexts([
    searchMessages.payRange(work, pay.adCount, pay.quartiles.map(formatRounded)),
    !filteredPay && searchMessages.payIsNationwide,
  ])
}

export const replyWithPay = async (turn: Turn, query: JobQuery, jobId?: string): Promise<Reply> => {
  const job = jobId ? await getVisibleJob(turn.context, turn.user.id, jobId) : null
  const citedJobs = job ? [job] : []
  const jobPay =
    job && (job.budget_max === null ? searchMessages.adOmitsPay : searchMessages.adStatesPay)
  if (!hasSubject(query)) {
    return {
      jobs: citedJobs,
      text: jobPay ?? searchMessages.askForPaySubject,
      suggestions: [suggestAdvice("negotiation"), FIND_JOBS],
      state: { pendingQuestion: job ? null : "pay_subject" },
    }
  }
  return {
    jobs: citedJobs,
    text: joinTexts([jobPay, await describeMarketPay(turn, query)], "\n"),
    suggestions: [suggestTheseJobs(query), suggestAdvice("negotiation")],
  }
}
