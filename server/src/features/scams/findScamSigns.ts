import type { ScamSign } from "@sekka/contract"
import { uniqBy } from "es-toolkit"
import { readAmountContext } from "#language/pay/amountContext.ts"
import { findAmounts } from "#language/pay/amounts.ts"
import { compileWords, getMatchRange, normalizeText, type TextRange } from "#language/patterns.ts"
import { isDenied } from "./denials.ts"
import { SCAM_RULES } from "./scamRules.ts"
import { MONEY } from "./scamWords.ts"

const SENTENCE = /(?:[^\n.!?؟•]|\.(?! ))+/g
const YEAR = /^20[1-3]\d$/
const MIN_PRICE = 20
const QUOTE_MARGIN = 50

const RULES = SCAM_RULES.map(({ kind, latinStems, phrases, adContext, exceptions }) => ({
  kind,
  hint: new RegExp(String.raw`[\u0621-\u064A]|\b(?:${latinStems})`),
  phrase: compileWords(phrases.join("|"), "g"),
  adContext: adContext ? compileWords(adContext) : null,
  exceptions: exceptions ? compileWords(exceptions) : null,
}))

/** Replaces each sum other than the job's own pay with MONEY characters of the same length. */
const maskPrices = (sentence: string) =>
  findAmounts(sentence).reduce((masked, amount) => {
    const { isCount, label, period } = readAmountContext(sentence, amount)
    const isPay = label !== "cost" && (period !== null || (label !== null && label !== "other"))
    const isPlainNumber = isCount || amount.max < MIN_PRICE || YEAR.test(String(amount.max))
    if (isPay || (isPlainNumber && amount.currency === null)) return masked
    const { start, end } = amount
    return masked.slice(0, start) + MONEY.repeat(end - start) + masked.slice(end)
  }, sentence)

/** Returns the whole sentence, or in a long one the phrase with the whole words around it. */
const getQuoteRange = (sentence: string, { start, end }: TextRange): TextRange => {
  const nextSpace = sentence.indexOf(" ", end + QUOTE_MARGIN)
  return {
    start: start > QUOTE_MARGIN ? sentence.lastIndexOf(" ", start - QUOTE_MARGIN) + 1 : 0,
    end: nextSpace === -1 ? sentence.length : nextSpace,
  }
}

const findSign = (sentence: string, adText: string) => {
  const rules = RULES.filter(({ hint }) => hint.test(sentence))
  if (rules.length === 0) return null
  const masked = maskPrices(sentence)
  for (const { kind, phrase, adContext, exceptions } of rules) {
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
  const signs: ScamSign[] = []
  for (const { 0: sentence, index } of text.matchAll(SENTENCE)) {
    const sign = findSign(sentence, text)
    if (!sign) continue
    const { start, end } = toSourceRange({ start: index + sign.start, end: index + sign.end })
    signs.push({ kind: sign.kind, quote: source.slice(start, end).trim() })
  }
  return uniqBy(signs, ({ kind }) => kind)
}
