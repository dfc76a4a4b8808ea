import type { ScamSign } from "@sekka/contract"
import { uniqBy } from "es-toolkit"
import type { Pay } from "#language/pay.ts"
import { compileWords, getMatchRange, normalizeText, type TextRange } from "#language/patterns.ts"
import { isDenied } from "./denials.ts"
import { findPrices, findReferencePay, isSidePrice, maskPrices } from "./prices.ts"
import { SCAM_RULES } from "./scamRules.ts"

const SENTENCE = /(?:[^\n.!?؟•]|\.(?! ))+/g
const QUOTE_MARGIN = 50

const RULES = SCAM_RULES.map(({ latinStems, phrases, adContext, exceptions, ...rule }) => ({
  ...rule,
  hint: new RegExp(String.raw`[\u0621-\u064A]|\b(?:${latinStems})`),
  phrase: compileWords(phrases.join("|"), "g"),
  adContext: adContext ? compileWords(adContext) : null,
  exceptions: exceptions ? compileWords(exceptions) : null,
}))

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
  const hasSidePrice = pay !== null && prices.some((price) => isSidePrice(sentence, price, pay))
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
  const pay = findReferencePay(source)
  const signs: ScamSign[] = []
  for (const { 0: sentence, index } of text.matchAll(SENTENCE)) {
    const sign = findSign(sentence, text, pay)
    if (!sign) continue
    const { start, end } = toSourceRange({ start: index + sign.start, end: index + sign.end })
    signs.push({ kind: sign.kind, quote: source.slice(start, end).trim() })
  }
  return uniqBy(signs, ({ kind }) => kind)
}
