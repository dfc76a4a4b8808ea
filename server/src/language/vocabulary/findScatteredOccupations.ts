import { once } from "es-toolkit"
import { createMultiIndex } from "../matching/multiIndex.ts"
import { splitPhraseWords } from "../matching/phraseMatcher.ts"
import { isArabicWord } from "../text/fold.ts"
import { stemWord } from "../text/stem.ts"
import { splitWords, type Token } from "../text/tokenize.ts"
import { CONCEPT_PHRASES } from "./conceptPhrases.ts"
import { CONFIDENCE, hasClauseBreak, type Finding, type TitleMatch } from "./titleMatches.ts"
import { getTradeId, isKindOf } from "./vocabulary.ts"

interface OccupationPhrase {
  id: string
  stems: string[]
}

const MAX_PHRASE_GAP = 2

/** A "Civil Site Engineer" is a civil engineer, but an "IT Account Manager" is no IT manager. */
const PROFESSION_WORDS = splitWords(
  "engineer developer designer teacher accountant technician مهندس مطور مصمم مدرس معلم محاسب فني",
)

/** An "Electrical Sales Engineer" is an electrical engineer, but a "Software Sales Engineer" does not program. */
const isComputing = (id: string) => ["software", "it-infrastructure"].includes(getTradeId(id) ?? "")

const getPhrasesByFirstStem = once(() => {
  const phrases = CONCEPT_PHRASES.filter(({ value }) => value.entry.kind === "occupation")
    .map(({ phrase, value }) => ({
      id: value.entry.id,
      stems: splitPhraseWords(phrase).map(stemWord),
    }))
    .filter(({ stems }) => new Set(stems).size > 1)
  return createMultiIndex(phrases, ({ stems }) => stems.slice(0, 1))
})

const coversIndex = (match: TitleMatch, index: number) =>
  match.startIndex <= index && index < match.endIndex

/** `indexes` are those of the tokens that hold the phrase's words. Returns 0 for a coincidence. */
const ratePhrase = (
  { id, stems }: OccupationPhrase,
  indexes: number[],
  tokens: Token[],
  matches: TitleMatch[],
) => {
  const occupationMatches = matches.filter(({ value }) => value.entry.kind === "occupation")
  const isTaken = (index: number) =>
    occupationMatches.some(
      (match) =>
        match.endIndex - match.startIndex > 1 &&
        coversIndex(match, index) &&
        !isKindOf(id, match.value.entry.id),
    )
  const headPosition = isArabicWord(stems[0] ?? "") ? 0 : stems.length - 1
  if (indexes.some((index, position) => position !== headPosition && isTaken(index))) return 0

  const [firstIndex, lastIndex] = [Math.min(...indexes), Math.max(...indexes)]
  const isOneName =
    indexes[0] === firstIndex &&
    lastIndex - firstIndex < indexes.length + MAX_PHRASE_GAP &&
    !hasClauseBreak(tokens, firstIndex, lastIndex)
  const narrowsMatch = occupationMatches.some((match) => isKindOf(id, match.value.entry.id))
  if (!isOneName && !narrowsMatch) return 0
  const isSalesTitle = occupationMatches.some(({ value }) =>
    isKindOf(value.entry.id, "salesperson"),
  )
  if (isSalesTitle && isComputing(id)) return CONFIDENCE.setting
  if (indexes.some(isTaken)) {
    return PROFESSION_WORDS.includes(stems[headPosition] ?? "")
      ? CONFIDENCE.likely
      : CONFIDENCE.secondary
  }
  return isOneName && narrowsMatch ? CONFIDENCE.certain : CONFIDENCE.likely
}

/**
 * Finds occupations whose words are apart, out of order or shared with one of `matches`:
 * "Electrical Site Engineer", "Accountant (Cost)", "Project Planning Engineer".
 */
export const findScatteredOccupations = (tokens: Token[], matches: TitleMatch[]) => {
  const titleStems = tokens.map((token) => stemWord(token.text))
  return titleStems.flatMap(getPhrasesByFirstStem()).flatMap((phrase): Finding[] => {
    const indexes = phrase.stems.map((stem) => titleStems.indexOf(stem))
    const isInsideMatch = matches.some((match) =>
      indexes.every((index) => coversIndex(match, index)),
    )
    if (indexes.includes(-1) || isInsideMatch) return []
    const confidence = ratePhrase(phrase, indexes, tokens, matches)
    return confidence > 0 ? [[phrase.id, confidence]] : []
  })
}
