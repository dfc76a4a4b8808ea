import { milliseconds } from "date-fns"
import { evaluateNumber, NUMBER_SOURCE } from "../numberWords.ts"
import { createLookup, joinAlternatives } from "../patterns.ts"
import { DUAL_UNITS, UNITS } from "./dateWords.ts"

const VAGUE_COUNTS: Record<string, string> = {
  2: "(?:a )?couple(?: of)?",
  3: "كام|بضعه?|(?:a )?few|kam",
  1: "an?",
}

/** Matches «3 ايام», «يومين», «اسبوع», "a week" and "30+ days" in normalized text. */
export const DURATION_SOURCE =
  `(?:(?<dualUnit>${joinAlternatives(DUAL_UNITS)})|` +
  String.raw`(?:(?<count>${NUMBER_SOURCE})\+? ?|(?<vagueCount>${joinAlternatives(VAGUE_COUNTS)}) |(?=\p{L}{3}))` +
  String.raw`(?<unit>${joinAlternatives(UNITS)}))(?!\p{L})`

const lookUpUnit = createLookup(UNITS)
const lookUpDualUnit = createLookup(DUAL_UNITS)
const lookUpVagueCount = createLookup(VAGUE_COUNTS)

/** Returns the length in milliseconds of a match that includes DURATION_SOURCE. */
export const evaluateDuration = ({ groups = {} }: RegExpExecArray) => {
  const { dualUnit, count, vagueCount = "a", unit = "" } = groups
  if (dualUnit) return milliseconds({ [`${lookUpDualUnit(dualUnit)}s`]: 2 })
  const unitCount = count ? evaluateNumber(count).value : Number(lookUpVagueCount(vagueCount))
  return milliseconds({ [`${lookUpUnit(unit)}s`]: unitCount })
}
