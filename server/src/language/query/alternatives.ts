import {
  getConcept,
  getOccupationIdsUsingSkill,
  type VocabularyEntry,
} from "../vocabulary/vocabulary.ts"
import type { Term } from "./readTerms.ts"

const ALTERNATIVE_WORDS = ["or", "او", "ولا"]

export const isAlternativeWord = (term: Term | undefined) =>
  ALTERNATIVE_WORDS.includes(term?.phrase ?? "")

/** Next to ".NET developer", "Java" stands for "Java developer". Otherwise returns `entry`. */
export const toParallelOccupation = (
  entry: VocabularyEntry,
  other: VocabularyEntry | undefined,
) => {
  if (other?.kind !== "occupation") return entry
  const parallel = getOccupationIdsUsingSkill(entry.id)
    .map(getConcept)
    .find(
      (occupation) => occupation?.tradeId === other.tradeId && occupation.skillIds[0] === entry.id,
    )
  return parallel && parallel !== other ? parallel : entry
}

/** Reads a skill that is offered as an alternative to an occupation as an occupation too. */
export const completeAlternatives = (terms: Term[]) =>
  terms.map((term, index): Term => {
    if (term.type !== "concept") return term
    const [other] = [-1, 1].flatMap((step) => {
      const neighbor = terms[index + 2 * step]
      const isOccupation = neighbor?.type === "concept" && neighbor.entry.kind === "occupation"
      return isOccupation && isAlternativeWord(terms[index + step]) ? neighbor.entry : []
    })
    return { ...term, entry: toParallelOccupation(term.entry, other) }
  })
