import { once } from "es-toolkit"
import { createMultiIndex } from "../matching/multiIndex.ts"
import { splitPhraseWords, type PhraseMatch } from "../matching/phraseMatcher.ts"
import { selectBestMatches } from "../matching/selectMatches.ts"
import { isArabicWord } from "../text/fold.ts"
import { stemWord } from "../text/stem.ts"
import { tokenize, type Token } from "../text/tokenize.ts"
import { CONCEPT_PHRASES, type ConceptSense } from "./conceptPhrases.ts"
import { getConceptMatcher } from "./findConcepts.ts"
import { getAncestorIds, isKindOf } from "./vocabulary.ts"

type Match = PhraseMatch<ConceptSense>
type Finding = [id: string, confidence: number]

const CONFIDENCE = { certain: 1, likely: 0.85, secondary: 0.7, setting: 0.55 }
const MAX_PHRASE_GAP = 2

const getId = (match: Match) => match.value.entry.id
const isPlainOccupation = ({ value }: Match) =>
  value.entry.kind === "occupation" && !value.isAmbiguous
const coversIndex = (match: Match, index: number) =>
  match.startIndex <= index && index < match.endIndex

const hasClauseBreak = (tokens: Token[], firstIndex: number, lastIndex: number) =>
  tokens.slice(firstIndex + 1, lastIndex + 1).some((token) => token.startsClause)

/** Next to the main occupation, a trade or an ambiguous word only tells where the work is done. */
const rateMatch = (match: Match, mainMatch: Match | undefined, tokens: Token[]) => {
  const { entry, isAmbiguous } = match.value
  if (!mainMatch || entry.kind === "skill") return CONFIDENCE.certain
  if (isAmbiguous || entry.kind === "trade") return CONFIDENCE.setting
  const isAside =
    entry.tradeId !== mainMatch.value.entry.tradeId &&
    hasClauseBreak(tokens, mainMatch.startIndex, match.startIndex)
  return isAside ? CONFIDENCE.secondary : CONFIDENCE.certain
}

const getOccupationPhrasesByStem = once(() => {
  const phrases = CONCEPT_PHRASES.filter(({ value }) => value.entry.kind === "occupation")
    .map(({ phrase, value }) => ({
      id: value.entry.id,
      stems: splitPhraseWords(phrase).map(stemWord),
    }))
    .filter(({ stems }) => new Set(stems).size > 1)
  return createMultiIndex(phrases, ({ stems }) => stems.slice(0, 1))
})

/**
 * Finds occupations whose words are apart, out of order or shared with another match:
 * "Electrical Site Engineer", "Accountant (Cost)", "Medical Sales Representative".
 */
const findScatteredOccupations = (tokens: Token[], matches: Match[]) => {
  const stems = tokens.map((token) => stemWord(token.text))
  const occupationMatches = matches.filter(({ value }) => value.entry.kind === "occupation")

  return stems
    .flatMap(getOccupationPhrasesByStem())
    .flatMap(({ id, stems: phraseStems }): Finding[] => {
      const indexes = phraseStems.map((stem) => stems.indexOf(stem))
      const isInsideMatch = matches.some((match) =>
        indexes.every((index) => coversIndex(match, index)),
      )
      if (indexes.includes(-1) || isInsideMatch) return []

      const modifierIndexes = isArabicWord(phraseStems[0] ?? "")
        ? indexes.slice(1)
        : indexes.slice(0, -1)
      const isModifierTaken = matches.some(
        (match) =>
          match.endIndex - match.startIndex > 1 &&
          !isKindOf(id, getId(match)) &&
          modifierIndexes.some((index) => coversIndex(match, index)) &&
          !(indexes.includes(match.startIndex) && indexes.includes(match.endIndex - 1)),
      )
      if (isModifierTaken) return []

      const firstIndex = Math.min(...indexes)
      const lastIndex = Math.max(...indexes)
      const isOneName =
        indexes[0] === firstIndex &&
        lastIndex - firstIndex < indexes.length + MAX_PHRASE_GAP &&
        !hasClauseBreak(tokens, firstIndex, lastIndex)
      const narrowsMatch = occupationMatches.some((match) => isKindOf(id, getId(match)))
      if (isOneName && narrowsMatch) return [[id, CONFIDENCE.certain]]
      return isOneName || narrowsMatch ? [[id, CONFIDENCE.likely]] : []
    })
}

/** Returns what a job title names, each concept with a confidence from 0 to 1. */
export const findTitleConcepts = (title: string) => {
  const tokens = tokenize(title)
  const matches = selectBestMatches(getConceptMatcher().findMatches(tokens, "title"))
  const mainMatch = matches.find(isPlainOccupation)
  const findings = [
    ...matches.map((match): Finding => [getId(match), rateMatch(match, mainMatch, tokens)]),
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
