import { parsePayField } from "#language/pay.ts"

const MAX_DISTANCE = 60
export const MIN_BARE_PAY = 1000
const REMARK = /\([^)]*\)(?=.*\p{Nd})/gu

/** In a list such as «كاشير 5500» no word says that the figure is pay. A year is not round. */
export const readBareFigure = (textAfterTitle: string) => {
  const [line = ""] = textAfterTitle.split("\n")
  const pay = parsePayField(line.slice(0, MAX_DISTANCE).replace(REMARK, ""))
  return pay && pay.min >= MIN_BARE_PAY && pay.min % 50 === 0 ? pay : null
}
