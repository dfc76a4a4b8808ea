import { findScamSigns } from "#features/scams/findScamSigns.ts"
import { findPay, type MoneyMention } from "#language/pay.ts"
import { MIN_BARE_PAY, readBareFigure } from "./readBareFigure.ts"
import type { AdSection } from "./splitAd.ts"

const MAX_BARE_PAY = 100_000
const MAX_PAY_LINE_LENGTH = 40
// «السعر» is what a freelancer gets, but also what a bought post costs.
const PRICE_LABEL_BEFORE = /سعر:? $/

const isUnmarked = ({ purpose, period }: MoneyMention) => purpose === "unstated" && period === null

const isMinorSum = (pay: MoneyMention) =>
  isUnmarked(pay) && pay.currency === "EGP" && pay.max < MIN_BARE_PAY

const removeQuotes = (text: string, quotes: string[]) =>
  quotes.reduce((rest, quote) => rest.replace(quote, ""), text)

/** In a scam's sentence, a sum that nothing marks as pay is more likely to be the demand. */
const findOfferedPay = (text: string, scamQuotes: string[]) => {
  const pay = findPay(text)
  const isDoubtful = pay && (isUnmarked(pay) || PRICE_LABEL_BEFORE.test(text.slice(0, pay.start)))
  return isDoubtful ? findPay(removeQuotes(text, scamQuotes)) : pay
}

/** Looks beside the title, and then in short lines, where a figure has no other likely meaning. */
const findBareFigure = (textAfterTitle: string) =>
  textAfterTitle
    .split("\n")
    .filter((line, index) => index === 0 || line.length <= MAX_PAY_LINE_LENGTH)
    .map(readBareFigure)
    .find((pay) => pay && pay.max <= MAX_BARE_PAY)

export const readAdPay = ({ title, ownText, sharedText, description }: AdSection) => {
  const scamQuotes = findScamSigns(description).map(({ quote }) => quote)
  const pay = findOfferedPay(ownText, scamQuotes)
  if (pay && !isMinorSum(pay)) return pay

  const honestText = removeQuotes(ownText, scamQuotes)
  const textAfterTitle = honestText.split(title).slice(1).join(title)
  return findBareFigure(textAfterTitle) ?? pay ?? findOfferedPay(sharedText, scamQuotes)
}
