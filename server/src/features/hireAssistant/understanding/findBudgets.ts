import { LIMITS } from "@sekka/contract"
import { clamp } from "es-toolkit"
import { foldText } from "#language/index.ts"
import { findMoneyMentions, parsePayField, type MoneyMention } from "#language/pay.ts"
import type { Budget } from "../hireRequest.ts"
import { blankSpans } from "#language/text/blankSpans.ts"

const MIN_BARE_BUDGET_EGP = 50
const MAX_BARE_NUMBER_COUNT = 6

/** Words after which a number with no currency is a price: «بـ 300», "under 900". */
const PRICE_LEAD_IN =
  /(?:^|[\s,،])(?:و?ب|حدود|حوالي|معايا|اخري|هدفع|for|around|about|pay|max|be?|7o?d[ou]+d|ma?3aya)\s*$/
const CLAUSE_START = /(?:^|[,،.])\s*$/
const CLAUSE_END = /^\s*(?:max|only|tops|بس|بالكتير|bas)?\s*(?:[,،.]|$)/i

const isPrice = ({ bound, start, end, max }: MoneyMention, text: string) => {
  const textBefore = text.slice(0, start)
  const standsAlone = CLAUSE_START.test(textBefore) && CLAUSE_END.test(text.slice(end))
  const isIntroduced = bound !== null || PRICE_LEAD_IN.test(foldText(textBefore))
  return max >= MIN_BARE_BUDGET_EGP && (standsAlone || isIntroduced)
}

const findBareAmounts = (text: string) => {
  const amounts: MoneyMention[] = []
  while (amounts.length < MAX_BARE_NUMBER_COUNT) {
    const amount = parsePayField(blankSpans(text, amounts))
    if (!amount) break
    amounts.push(amount)
  }
  return amounts.filter((amount) => isPrice(amount, text))
}

/** Finds the sums of money in a hirer's message, in order. */
export const findBudgetMentions = (text: string) => {
  const mentions = findMoneyMentions(text)
  return mentions.length > 0 ? mentions : findBareAmounts(text)
}

const toPrice = (amount: number) =>
  clamp(Math.round(amount), LIMITS.minPriceEgp, LIMITS.maxPriceEgp)

/** Returns null for a sum that sets no upper limit in EGP on the whole job. */
export const toBudget = (mention: MoneyMention | undefined, isShared: boolean): Budget | null => {
  if (!mention || (mention.currency ?? "EGP") !== "EGP") return null
  if (mention.bound === "at_least") return null
  return { minEgp: toPrice(mention.min), maxEgp: toPrice(mention.max), isShared }
}
