import type { ScamSign } from "@sekka/contract"
import { uniqBy } from "es-toolkit"
import { findPay, type Pay } from "#language/pay.ts"
import { readAmountContext } from "#language/pay/amountContext.ts"
import { type Amount, findAmounts } from "#language/pay/amounts.ts"
import { compileWords, getMatchRange, normalizeText, type TextRange } from "#language/patterns.ts"
import { isDenied } from "./denials.ts"
import { SCAM_RULES } from "./scamRules.ts"
import { MONEY } from "./scamWords.ts"

const SENTENCE = /(?:[^\n.!?؟•]|\.(?! ))+/g
const YEAR = /^20[1-3]\d$/
const NUMBER_LABEL_BEFORE = /(?:كود|عدد|سن|طول|شارع|عماره|code|ref\.?|age):? $/
const PRICE_MARK_BEFORE = /(?<!\p{L})(?:ب ?|(?:ب?مقابل|ب?مبلغ|رمزي|b|costs?) )$/u
const MIN_PRICE = 20
const QUOTE_MARGIN = 50
// Longer postings list benefits and company figures, which are side prices too.
const MAX_SHORT_AD_LENGTH = 1_000
const MIN_MONTHLY_PAY = 2_000
const MAX_FEE_SHARE = 0.25

const RULES = SCAM_RULES.map(({ latinStems, phrases, adContext, exceptions, ...rule }) => ({
  ...rule,
  hint: new RegExp(String.raw`[\u0621-\u064A]|\b(?:${latinStems})`),
  phrase: compileWords(phrases.join("|"), "g"),
  adContext: adContext ? compileWords(adContext) : null,
  exceptions: exceptions ? compileWords(exceptions) : null,
}))

/** Finds each sum that no word marks as the job's own pay. */
const findPrices = (sentence: string) =>
  findAmounts(sentence).filter((amount) => {
    const { isCount, label, period } = readAmountContext(sentence, amount)
    const isPay = label !== "cost" && (period !== null || (label !== null && label !== "other"))
    const isPlainNumber =
      isCount ||
      NUMBER_LABEL_BEFORE.test(sentence.slice(0, amount.start)) ||
      amount.max < MIN_PRICE ||
      YEAR.test(String(amount.max))
    return !isPay && !(isPlainNumber && amount.currency === null)
  })

const maskPrices = (sentence: string, prices: Amount[]) =>
  prices.reduce(
    (masked, { start, end }) =>
      masked.slice(0, start) + MONEY.repeat(end - start) + masked.slice(end),
    sentence,
  )

const isMarkedAsMoney = (sentence: string, { currency, start }: Amount) =>
  currency !== null || PRICE_MARK_BEFORE.test(sentence.slice(0, start))

/** A sum of the same order as a monthly pay is more likely to be the pay of another role or period. */
const isSidePrice = ({ max, currency }: Amount, pay: Pay) => {
  if (max === pay.max) return false
  const isComparable = pay.min >= MIN_MONTHLY_PAY && (currency ?? "EGP") === (pay.currency ?? "EGP")
  return !isComparable || max <= pay.min * MAX_FEE_SHARE
}

/** Returns the whole sentence, or in a long one the phrase with the whole words around it. */
const getQuoteRange = (sentence: string, { start, end }: TextRange): TextRange => {
  const nextSpace = sentence.indexOf(" ", end + QUOTE_MARGIN)
  return {
    start: start > QUOTE_MARGIN ? sentence.lastIndexOf(" ", start - QUOTE_MARGIN) + 1 : 0,
    end: nextSpace === -1 ? sentence.length : nextSpace,
  }
}

const findSign = (sentence: string, adText: string, pay: Pay | null) => {
  const rules = RULES.filter(({ hint }) => hint.test(sentence))
  if (rules.length === 0) return null
  const prices = findPrices(sentence)
  const masked = maskPrices(sentence, prices)
  const hasSidePrice =
    pay !== null &&
    prices.some((price) => isMarkedAsMoney(sentence, price) && isSidePrice(price, pay))
  for (const { kind, phrase, adContext, exceptions, needsSidePrice } of rules) {
    if (needsSidePrice && !hasSidePrice) continue
    for (const match of masked.matchAll(phrase)) {
      if (exceptions?.test(masked) || adContext?.test(adText) === false) break
      if (!isDenied(masked, match))
        return { kind, ...getQuoteRange(sentence, getMatchRange(match)) }
    }
  }
  return null
}

/** Finds the signs of job scams known in Egypt: at most one of each kind, quoted verbatim. */
export const findScamSigns = (source: string): ScamSign[] => {
  const { text, toSourceRange } = normalizeText(source)
  const pay = source.length <= MAX_SHORT_AD_LENGTH ? findPay(source) : null
  const signs: ScamSign[] = []
  for (const { 0: sentence, index } of text.matchAll(SENTENCE)) {
    const sign = findSign(sentence, text, pay)
    if (!sign) continue
    const { start, end } = toSourceRange({ start: index + sign.start, end: index + sign.end })
    signs.push({ kind: sign.kind, quote: source.slice(start, end).trim() })
  }
  return uniqBy(signs, ({ kind }) => kind)
}
