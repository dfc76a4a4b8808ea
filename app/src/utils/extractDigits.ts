import { toLatinDigits } from "@sekka/contract"

/** Returns the digits of `text` as Latin digits, whichever kind was typed. */
export const extractDigits = (text: string) => toLatinDigits(text).replace(/\D/g, "")
