const ARABIC_DIGIT = /[\u0660-\u0669\u06F0-\u06F9]/g
const DIRECTION_MARK = /[\u061C\u200E\u200F\u202A-\u202E\u2066-\u2069]/g
const WHOLE_NUMBER = /^(\d+|[1-9]\d{0,2}([,.٬،'\s]\d{3})+)$/

/** Converts Arabic-Indic and Persian digits. In both blocks the low four bits are the value. */
export const toLatinDigits = (text: string) =>
  text.replace(ARABIC_DIGIT, (digit) => String(digit.charCodeAt(0) % 16))

/** Removes the invisible bidirectional marks that copied Arabic text carries. */
export const stripDirectionMarks = (text: string) => text.replace(DIRECTION_MARK, "")

/** Parses "1500", "1,500", "1.500" or "١٬٥٠٠". Returns null for anything else, such as "1.5". */
export const parseWholeNumber = (text: string) => {
  const normalized = toLatinDigits(stripDirectionMarks(text)).trim()
  return WHOLE_NUMBER.test(normalized) ? Number(normalized.replace(/\D/g, "")) : null
}

const numberFormat = new Intl.NumberFormat("en-US")

/** Formats with Latin digits and comma grouping, which both languages show. */
export const formatNumber = (value: number) => numberFormat.format(value)
