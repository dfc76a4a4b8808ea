import { once, uniq } from "es-toolkit"
import { isArabicWord } from "../text/fold.ts"
import {
  getEnglishRoot,
  guessArabicBaseForms,
  hasSameEnding,
  isPlural,
  removeArabicPrefixes,
  stemWord,
} from "../text/stem.ts"
import { FRANCO_STOP_WORDS, isStopWord } from "../text/stopWords.ts"
import {
  addCost,
  COSTS,
  keepBestCandidates,
  markLoose,
  withCost,
  type WordCandidate,
} from "./candidates.ts"
import { createMultiIndex } from "./multiIndex.ts"
import { listRoleSynonyms, RANK_WORDS } from "./roleWords.ts"
import { FRANCO_RULES, LOAN_WORD_RULES } from "./spellingRules.ts"
import { createTransliterator } from "./transliterate.ts"
import { createTypoFinder } from "./typos.ts"

/**
 * How freely words are matched.
 * - prose: prefixes, feminine forms and plurals.
 * - title: also word families, synonyms of roles, irregular plurals and typos.
 * - query: also Franco, and English in Arabic letters.
 */
export type MatchMode = "prose" | "title" | "query"

const FRANCO_PREFIX = /^(?:[wfbl3]?[aei]l|[wfbl]l|w)(?=.{4})/

/** Many short Arabic words happen to spell an English one: «يجي» and "yoga". */
const isDoubtfulLoanWord = (arabicWord: string, englishWord: string, cost: number) =>
  Math.min(arabicWord.length, englishWord.length) < 5 || cost > arabicWord.length * 0.015

/** Letters and endings that Franco does not use. */
const ENGLISH_SPELLING = /[pvx]|c(?!h)|(ing|[^aeiouy\d]e)$/

export const MAX_WORD_LENGTH = 24

const toCandidates = (words: string[], cost: number): WordCandidate[] =>
  words.map((word) => ({ word, ...withCost(cost) }))

const isNeverRespelled = (word: string) =>
  /^\d+$/.test(word) || (isStopWord(word) && word.length <= 3 && !FRANCO_STOP_WORDS.includes(word))

/** Without its ending, a listed word can mean something else: «حسابات», «كتابة», "sales". */
const lacksEnding = (word: string, knownWord: string) =>
  isPlural(knownWord) ? !isPlural(word) : knownWord.endsWith("ه") && !/(ه|ا|ات)$/.test(word)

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
  const getByStem = createMultiIndex(words, listIndexStems)
  const getByRoot = createMultiIndex(latinWords, (word) => [getEnglishRoot(word)])
  const findSimilarWords = createTypoFinder(words)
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
      isLoose: lacksEnding(word, knownWord),
      isInflected: !hasSameEnding(word, knownWord),
    }))

  const findDerivations = (word: string): WordCandidate[] => {
    const isArabic = isArabicWord(word)
    const baseWords = isArabic
      ? guessArabicBaseForms(word)
          .flatMap(getByStem)
          .filter((knownWord) => !isPlural(knownWord))
      : getByRoot(getEnglishRoot(word))
    const confidence = { cost: COSTS.derivation, isLoose: !isArabic, isInflected: true }
    return baseWords.map((baseWord) => ({ word: baseWord, ...confidence }))
  }

  const findTypos = (word: string) => toCandidates(findSimilarWords(word), COSTS.typo)

  const findTransliterations = (word: string) => {
    const isLoanWord = isArabicWord(word)
    const transliterator = isLoanWord ? getLoanWordTransliterator() : getFrancoTransliterator()
    const spellings = uniq([word, word.replace(/^ال/, "")]).flatMap((form) => [
      ...transliterator.findWords(form),
    ])
    return spellings.flatMap(([spelling, cost]) => {
      // Without this, "team" would spell «تام» and pass as «تامين» without its ending.
      const inflections = findInflections(spelling).filter(
        (inflection) => isLoanWord || !(inflection.isLoose && isPlural(inflection.word)),
      )
      const candidates = addCost(inflections, COSTS.transliteration + cost)
      const isDoubtful = isLoanWord
        ? isDoubtfulLoanWord(word, spelling, cost)
        : ENGLISH_SPELLING.test(word)
      return isDoubtful ? markLoose(candidates) : candidates
    })
  }

  const listBareForms = (word: string, mode: MatchMode) => {
    if (words.has(word) && !/^(و|لل|بال)/.test(word)) return []
    if (isArabicWord(word)) return uniq(removeArabicPrefixes(word))
    return mode === "query" && FRANCO_PREFIX.test(word) ? [word.replace(FRANCO_PREFIX, "")] : []
  }

  const findCandidates = (word: string, mode: MatchMode): WordCandidate[] => {
    const bareForms = listBareForms(word, mode)
    const findInAllForms = (find: (form: string) => WordCandidate[]) => [
      ...find(word),
      ...addCost(bareForms.flatMap(find), COSTS.prefix),
    ]
    // What is left of a Franco word without "al" or "fel" is Franco, even if it looks English.
    const inflections = isArabicWord(word) ? findInAllForms(findInflections) : findInflections(word)
    if (mode === "prose" || isNeverRespelled(word)) return inflections

    const isKnown = inflections.length > 0
    const guesses = [
      ...findInAllForms(findDerivations),
      ...(isKnown ? [] : findInAllForms(findTypos)),
      ...(mode === "query" ? findInAllForms(findTransliterations) : []),
    ]
    const spellings = [...inflections, ...(isKnown ? markLoose(guesses) : guesses)]
    const synonyms = spellings.flatMap((spelling) =>
      toCandidates(listRoleSynonyms(spelling.word), spelling.cost + COSTS.synonym),
    )
    if (mode === "title" && RANK_WORDS.has(word)) {
      synonyms.push(...toCandidates(["specialist"], COSTS.derivation))
    }
    return keepBestCandidates([...spellings, ...markLoose(synonyms)])
  }

  const listFrancoPrefixes = (prefix: string) =>
    [...getFrancoTransliterator().findPrefixes(prefix.slice(0, MAX_WORD_LENGTH)).keys()].filter(
      (arabicPrefix) => arabicPrefix.length > 1,
    )

  return {
    hasWord: (word: string) => words.has(word),
    findCandidates,
    findTransliterations,
    listFrancoPrefixes,
  }
}

export type Lexicon = ReturnType<typeof createLexicon>
