import { sortBy, uniqBy } from "es-toolkit"

export interface Confidence {
  /** 0 for the listed spelling, and higher the further a spelling is from it. */
  cost: number
  /** Whether the guess is safe only when the other words of a phrase confirm it. */
  isLoose: boolean
  /** Whether the word is another grammatical form, which a proper name never takes. */
  isInflected: boolean
}

/** A known word that a written word may stand for. */
export interface WordCandidate extends Confidence {
  word: string
}

export const COSTS = {
  inflection: 0.08,
  prefix: 0.1,
  synonym: 0.12,
  transliteration: 0.15,
  derivation: 0.25,
  typo: 0.42,
}

export const withCost = (cost: number): Confidence => ({ cost, isLoose: false, isInflected: false })

export const addCost = <Item extends Confidence>(items: Item[], cost: number) =>
  items.map((item) => ({ ...item, cost: item.cost + cost }))

export const markLoose = <Item extends Confidence>(items: Item[]) =>
  items.map((item) => ({ ...item, isLoose: true }))

export const keepBestCandidates = (candidates: WordCandidate[]) =>
  uniqBy(
    sortBy(candidates, ["cost"]),
    ({ word, isLoose, isInflected }) => `${word} ${isLoose} ${isInflected}`,
  )
