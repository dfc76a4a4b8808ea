import { findDigitGroups, omitSpelledGroups, type DigitGroup } from "./digitGroups.ts"
import type { TextRange } from "./normalizeText.ts"
import { PHONE_RULES, type PhoneCandidate } from "./phoneRules.ts"

const MIN_DIGIT_COUNT = 7
const MAX_GROUP_COUNT = 16
const CONTEXT_LENGTH = 32

/** Lists the candidates that start at `groups[0]`, longest first. */
const listCandidates = (text: string, groups: DigitGroup[], precedingText: string) => {
  const candidates: (PhoneCandidate & { end: number })[] = []
  let digits = ""
  for (const [index, group] of groups.entries()) {
    if (index > 0 && group.gap === "distant") break
    digits += group.digits
    const next = groups[index + 1]
    const hasAdjacentGroup = next?.gap === "separator"
    // A number that is read out in words is never cut short, because its length is approximate.
    const isContinued = hasAdjacentGroup && group.isSpelled && next.isSpelled
    if (digits.length >= MIN_DIGIT_COUNT && !isContinued)
      candidates.unshift({
        groups: groups.slice(0, index + 1),
        digits,
        precedingText,
        followingText: text.slice(group.end, group.end + CONTEXT_LENGTH),
        hasAdjacentGroup,
        end: group.end,
      })
  }
  return candidates
}

const selectPhoneNumber = <Candidate extends PhoneCandidate>(candidates: Candidate[]) => {
  for (const rule of PHONE_RULES) {
    const candidate = candidates.find(rule)
    if (candidate) return candidate
  }
  return undefined
}

/** Returns the length of the plus sign and opening bracket that belong to the number after them. */
const measurePrefix = (precedingText: string, numberText: string) => {
  const prefix = /^[^(]*\)/.test(numberText) ? /\+?\(\+?$|\+\s?$/ : /\+\s?$/
  return prefix.exec(precedingText)?.[0].length ?? 0
}

const matchPhoneNumbers = (text: string, groups: DigitGroup[]) => {
  const ranges: TextRange[] = []
  for (const [index, { start }] of groups.entries()) {
    if (start < (ranges.at(-1)?.end ?? 0)) continue
    const precedingText = text.slice(Math.max(0, start - CONTEXT_LENGTH), start)
    const candidates = listCandidates(
      text,
      groups.slice(index, index + MAX_GROUP_COUNT),
      precedingText,
    )
    const end = selectPhoneNumber(candidates)?.end
    if (end)
      ranges.push({ start: start - measurePrefix(precedingText, text.slice(start, end)), end })
  }
  return ranges
}

export const findPhoneNumbers = (text: string) => {
  const groups = findDigitGroups(text)
  const ranges = matchPhoneNumbers(text, groups)
  if (!groups.some(({ isSpelled }) => isSpelled)) return ranges
  const isUnmatched = (range: TextRange) =>
    ranges.every(({ start, end }) => range.end <= start || end <= range.start)
  return [...ranges, ...matchPhoneNumbers(text, omitSpelledGroups(groups)).filter(isUnmatched)]
}
