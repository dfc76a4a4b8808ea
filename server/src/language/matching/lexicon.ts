import { once, uniq } from "es-toolkit"
import { distance } from "fastest-levenshtein"
import { isArabicWord } from "../text/fold.ts"
import {
  getEnglishRoot,
  guessArabicSingulars,
  removeArabicPrefixes,
  stemWord,
} from "../text/stem.ts"
import { createMultiIndex } from "./multiIndex.ts"
import { FRANCO_RULES, LOAN_WORD_RULES } from "./spellingRules.ts"
import { createTransliterator } from "./transliterate.ts"

/**
 * How freely words are matched. Each mode includes the one before it.
 * - prose: prefixes, feminine forms and plurals.
 * - title: word families, irregular plurals and typos.
 * - query: Franco, and English in Arabic letters.
 */
export type MatchMode = "prose" | "title" | "query"

/** A known word that a written word may stand for. `cost` is 0 for an exact match, up to 1. */
export interface WordCandidate {
  word: string
  cost: number
}

export const COSTS = {
  inflection: 0.08,
  prefix: 0.1,
  transliteration: 0.15,
  derivation: 0.25,
  typo: 0.45,
}

const FRANCO_PREFIX = /^(?:[wfbl3]?[aei]l|[wfbl]l?)(?=.{4})/
const MIN_LENGTH_FOR_ONE_TYPO = 5
const MIN_LENGTH_FOR_TWO_TYPOS = 9
const MAX_WORD_LENGTH = 30

export const addCost = <Item extends { cost: number }>(items: Item[], cost: number) =>
  items.map((item) => ({ ...item, cost: item.cost + cost }))

const toCandidates = (words: string[], cost: number) => words.map((word) => ({ word, cost }))

const sortLetters = (word: string) => [...word].sort().join("")

const isTypoOf = (word: string, knownWord: string) => {
  if (Math.abs(word.length - knownWord.length) > 2) return false
  const editCount = distance(word, knownWord)
  if (editCount !== 2) return editCount === 1
  return word.length >= MIN_LENGTH_FOR_TWO_TYPOS || sortLetters(word) === sortLetters(knownWord)
}

/** A listed phrase may attach a prefix to a word, as «استيراد وتصدير» does. */
const listIndexStems = (word: string) =>
  uniq([word, word.replace(/^(و|لل|بال)(?=.{4})/, "")].map(stemWord))

const listInflections = (word: string) => {
  const endings = isArabicWord(word) ? ["", "ه", "ا", "ات", "ين"] : ["", "s"]
  const inflections = listIndexStems(word).flatMap((stem) => endings.map((end) => stem + end))
  return [word, word.replace(/^ال/, ""), ...inflections]
}

/** Indexes folded words so that they are found from the other ways people write them. */
export const createLexicon = (words: ReadonlySet<string>) => {
  const arabicWords = [...words].filter(isArabicWord)
  const latinWords = [...words].filter((word) => !isArabicWord(word))
  const longWords = [...words].filter((word) => word.length >= MIN_LENGTH_FOR_ONE_TYPO)
  const getByStem = createMultiIndex(words, listIndexStems)
  const getByRoot = createMultiIndex(latinWords, (word) => [getEnglishRoot(word)])
  const getLongByInitial = createMultiIndex(longWords, (word) => [word.charAt(0)])
  const getFrancoTransliterator = once(() =>
    createTransliterator(FRANCO_RULES, "latin", arabicWords.flatMap(listInflections)),
  )
  const getLoanWordTransliterator = once(() =>
    createTransliterator(LOAN_WORD_RULES, "arabic", latinWords.flatMap(listInflections)),
  )

  const findInflections = (word: string): WordCandidate[] =>
    getByStem(stemWord(word)).map((knownWord) => ({
      word: knownWord,
      cost: knownWord === word ? 0 : COSTS.inflection,
    }))

  const findDerivations = (word: string) =>
    toCandidates(
      isArabicWord(word)
        ? guessArabicSingulars(word).flatMap(getByStem)
        : getByRoot(getEnglishRoot(word)),
      COSTS.derivation,
    )

  const findTypos = (word: string) => {
    if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) return []
    const similarWords = getLongByInitial(word.charAt(0)).filter((known) => isTypoOf(word, known))
    return toCandidates(similarWords, COSTS.typo)
  }

  const findTransliterations = (word: string) => {
    const transliterator = isArabicWord(word)
      ? getLoanWordTransliterator()
      : getFrancoTransliterator()
    return [...transliterator.findWords(word)].flatMap(([spelling, cost]) =>
      addCost(findInflections(spelling), COSTS.transliteration + cost),
    )
  }

  const listBareForms = (word: string, mode: MatchMode) => {
    if (words.has(word) && !word.startsWith("و")) return []
    if (isArabicWord(word)) return uniq(removeArabicPrefixes(word))
    return mode === "query" && FRANCO_PREFIX.test(word) ? [word.replace(FRANCO_PREFIX, "")] : []
  }

  const findCandidates = (word: string, mode: MatchMode): WordCandidate[] => {
    if (word.length > MAX_WORD_LENGTH) return []
    const bareForms = listBareForms(word, mode)
    const findInAllForms = (find: (form: string) => WordCandidate[]) => [
      ...find(word),
      ...addCost(bareForms.flatMap(find), COSTS.prefix),
    ]
    const inflections = findInAllForms(findInflections)
    if (mode === "prose" || /^\d+$/.test(word)) return inflections
    return [
      ...inflections,
      ...findInAllForms(findDerivations),
      ...(inflections.length === 0 ? findInAllForms(findTypos) : []),
      ...(mode === "query" ? findInAllForms(findTransliterations) : []),
    ]
  }

  return {
    hasWord: (word: string) => words.has(word),
    findCandidates,
    findInflections,
    findTransliterations,
    listFrancoPrefixes: (prefix: string) =>
      [...getFrancoTransliterator().findPrefixes(prefix.slice(0, MAX_WORD_LENGTH)).keys()].filter(
        (arabic) => arabic.length > 1,
      ),
  }
}

export type Lexicon = ReturnType<typeof createLexicon>
