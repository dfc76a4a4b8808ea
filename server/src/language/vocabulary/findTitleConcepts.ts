import { selectBestMatches } from "../matching/selectMatches.ts"
import { tokenize, type Token } from "../text/tokenize.ts"
import { getConceptMatcher } from "./findConcepts.ts"
import { findScatteredOccupations } from "./findScatteredOccupations.ts"
import { CONFIDENCE, hasClauseBreak, type Finding, type TitleMatch } from "./titleMatches.ts"
import { getAncestorIds, isKindOf } from "./vocabulary.ts"

/** Titles are written with more care than requests, so fewer liberties are taken with them. */
const isCloseEnough = ({ cost, value }: TitleMatch) => cost <= (value.isAmbiguous ? 0.2 : 0.55)

const isPlainOccupation = ({ value }: TitleMatch) =>
  value.entry.kind === "occupation" && !value.isAmbiguous

const isPlainService = ({ value }: TitleMatch) =>
  value.entry.skillType === "service" && !value.isAmbiguous

/** In "Logistics Sales Executive" and "CEO Assistant", the first occupation describes the second. */
const isModifier = (match: TitleMatch, nextMatch: TitleMatch | undefined, title: string) =>
  nextMatch?.value.entry.kind === "occupation" &&
  nextMatch.value.entry.tradeId !== match.value.entry.tradeId &&
  !nextMatch.value.isAmbiguous &&
  // Every trade has operations: an "HR Operations Specialist" works in HR.
  !isKindOf(nextMatch.value.entry.id, "operations-specialist") &&
  /^[a-z] +$/i.test(title.slice(match.end - 1, nextMatch.start))

/** Next to the main occupation, a trade or an ambiguous word only tells where the work is done. */
const rateMatch = (match: TitleMatch, mainMatch: TitleMatch | undefined, tokens: Token[]) => {
  const { entry, isAmbiguous } = match.value
  const mainEntry = mainMatch?.value.entry
  if (!mainEntry || entry.kind === "skill" || isKindOf(entry.id, mainEntry.id))
    return CONFIDENCE.certain
  if (entry.kind === "trade") return CONFIDENCE.setting
  if (entry.tradeId === mainEntry.tradeId)
    return isAmbiguous ? CONFIDENCE.likely : CONFIDENCE.certain
  if (isAmbiguous) return CONFIDENCE.setting
  const isAside =
    match.startIndex < mainMatch.startIndex ||
    hasClauseBreak(tokens, mainMatch.startIndex, match.startIndex)
  return isAside ? CONFIDENCE.secondary : CONFIDENCE.certain
}

/** Returns what a job title names, each concept with a confidence from 0 to 1. */
export const findTitleConcepts = (title: string) => {
  const tokens = tokenize(title)
  const candidates = getConceptMatcher().findMatches(tokens, "title")
  const matches = selectBestMatches(candidates.filter(isCloseEnough))
  const mainMatch =
    matches.find(
      (match, index) => isPlainOccupation(match) && !isModifier(match, matches[index + 1], title),
    ) ?? matches.find(isPlainService)
  const findings = [
    ...matches.map((match): Finding => [match.value.entry.id, rateMatch(match, mainMatch, tokens)]),
    ...findScatteredOccupations(tokens, matches),
  ]

  const confidenceById = new Map<string, number>()
  for (const [id, confidence] of findings) {
    const isImplied = findings.some(
      ([otherId, otherConfidence]) =>
        otherConfidence >= confidence && getAncestorIds(otherId).includes(id),
    )
    if (!isImplied) confidenceById.set(id, Math.max(confidence, confidenceById.get(id) ?? 0))
  }
  return confidenceById
}
