import { createJobQuery, formatNumber, type JobQuery } from "@sekka/contract"
import { and, eq, inArray, sql } from "drizzle-orm"
import { jobs } from "#features/jobs/tables.ts"
import { joinNames } from "#features/requirements/joinNames.ts"
import { rankWindow } from "#features/search/rankWindow.ts"
import { hasSubject, toConcepts } from "#language/index.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import type { Reply, Turn } from "../turn.ts"
import { joinTexts } from "../wording/composeText.ts"
import { searchMessages } from "../wording/searchMessages.ts"
import { toJobSearch } from "./jobSearch.ts"
import { FIND_JOBS, suggestAdvice, suggestSearch } from "./suggestions.ts"

const MIN_AD_COUNT = 5
const ROUNDING_STEP_EGP = 100

const formatRounded = (amount: number) =>
  formatNumber(Math.round(amount / ROUNDING_STEP_EGP) * ROUNDING_STEP_EGP)

/** Returns the quartiles of the ads' midpoints, or null if too few state a monthly salary in EGP. */
const measureStatedPay = async (turn: Turn, query: JobQuery) => {
  const { context } = turn
  const { rankedJobs } = await rankWindow(context, toJobSearch(turn, query), context.clock.now())
  const jobIds = rankedJobs
    .filter(({ isDirectMatch, job }) => isDirectMatch && job.scamSigns.length === 0)
    .map(({ job }) => job.id)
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

export const replyWithPay = async (turn: Turn, query: JobQuery): Promise<Reply> => {
  if (!hasSubject(query)) {
    return {
      text: searchMessages.askForPaySubject,
      suggestions: [suggestAdvice("negotiation"), FIND_JOBS],
      state: { pendingQuestion: "pay_subject" },
    }
  }

  const concepts = query.concepts.length > 0 ? query.concepts : query.background
  const work = joinNames(
    toConcepts(concepts).map(({ name }) => name),
    "and",
  )
  const filteredPay = await measureStatedPay(turn, { ...query, min_pay: null })
  const pay = filteredPay ?? (await measureStatedPay(turn, createJobQuery({ concepts })))
  return {
    text: pay
      ? joinTexts([
          searchMessages.payRange(work, pay.adCount, pay.quartiles.map(formatRounded)),
          !filteredPay && searchMessages.payIsNationwide,
        ])
      : searchMessages.payIsUnknown(work, MIN_AD_COUNT),
    suggestions: [
      suggestSearch({ en: "Show these jobs", ar: "ورّيني الوظايف دي" }, query),
      suggestAdvice("negotiation"),
    ],
  }
}
