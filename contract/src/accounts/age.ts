import { toCairoDate, type LocalizedText } from "../core/index.ts"

const MINIMUM_AGE = 18

export const UNDERAGE_MESSAGE: LocalizedText = {
  en: "You must be 18 or older to use Sekka",
  ar: "سِكّة للي عندهم 18 سنة أو أكتر",
}

/** Whether someone born on `birthDate` (YYYY-MM-DD) has reached MINIMUM_AGE by the date in Cairo. */
export const isAdult = (birthDate: string, now: Date) => {
  const birthYear = Number(birthDate.slice(0, 4))
  const adulthoodDate = `${birthYear + MINIMUM_AGE}${birthDate.slice(4)}`
  return adulthoodDate <= toCairoDate(now)
}
