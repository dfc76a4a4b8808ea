import { isArabicWord } from "../text/fold.ts"
import { isStopWord, mayBeFranco } from "../text/stopWords.ts"
import { splitPhrases, type Token } from "../text/tokenize.ts"
import { addCost, COSTS, withCost, type Confidence, type WordCandidate } from "./candidates.ts"
import { MAX_WORD_LENGTH, type Lexicon, type MatchMode } from "./lexicon.ts"
import { LETTERS_BY_NAME } from "./spellingRules.ts"

/** One interpretation of `tokenCount` consecutive tokens as known words. */
export interface Reading extends Confidence {
  words: string[]
  tokenCount: number
}

/** Articles and conjunctions, which a phrase matches with or without. */
export const CONNECTORS = new Set(splitPhrases("the, of, and, el, al, il, w, we, wel, ال, و"))

const MAX_ACRONYM_LENGTH = 4
const MIN_COMPOUND_PART_LENGTH = 2
/** Guessing at spellings is slow, so the rest of a longer text is read as prose. */
const MAX_GUESSED_TOKENS = 120
const MAX_CACHED_WORDS = 20_000
const ARTICLE_WITH_PREFIX = /^(?:[وبف]?ال|لل)(?=..)/

const toReadings = (candidates: WordCandidate[], tokenCount: number): Reading[] =>
  candidates.map(({ word, ...confidence }) => ({ words: [word], tokenCount, ...confidence }))

/** "helpdesk" read as "help desk". */
const readAsTwoWords = (lexicon: Lexicon, word: string) => {
  const readings: Reading[] = []
  const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index++) {
    const words = [word.slice(0, index), word.slice(index)]
    if (!words.every(lexicon.hasWord)) continue
    readings.push({ words, tokenCount: 1, ...withCost(COSTS.inflection) })
  }
  return readings
}

/** "tele sales" read as "telesales", and «سوفت وير» as "software". */
const readAsOneWord = (lexicon: Lexicon, first: string, second: string, mode: MatchMode) => {
  const isPart = (word: string) => word.length >= MIN_COMPOUND_PART_LENGTH && !isStopWord(word)
  if (!isPart(first) || !isPart(second)) return []
  const candidates = lexicon.hasWord(first + second)
    ? [{ word: first + second, ...withCost(0) }]
    : []
  if (mode === "query" && isArabicWord(first) && isArabicWord(second)) {
    const compound = first.replace(ARTICLE_WITH_PREFIX, "") + second
    candidates.push(...lexicon.findTransliterations(compound))
  }
  return addCost(toReadings(candidates, 2), COSTS.inflection)
}

/** «اس كيو ال» read as "sql". */
const readAsAcronym = (lexicon: Lexicon, words: string[]) => {
  const readings: Reading[] = []
  let spellings = [""]
  for (const [index, word] of words.entries()) {
    const letterName = index === 0 ? word.replace(ARTICLE_WITH_PREFIX, "") : word
    const letters = [...(LETTERS_BY_NAME.get(letterName) ?? "")]
    spellings = spellings.flatMap((spelling) => letters.map((letter) => spelling + letter))
    // «في اي» and «او اي» are ordinary words far more often than letters.
    if (index === 0 || words.slice(0, index + 1).every(isStopWord)) continue
    for (const acronym of spellings.filter(lexicon.hasWord)) {
      readings.push({ words: [acronym], tokenCount: index + 1, ...withCost(COSTS.transliteration) })
    }
  }
  return readings
}

const listClauseWords = (tokens: Token[], startIndex: number, maxCount: number) => {
  const words: string[] = []
  for (const token of tokens.slice(startIndex, startIndex + maxCount)) {
    if (token.startsClause && words.length > 0) break
    words.push(token.text)
  }
  return words
}

const isNotFranco = ({ words, cost }: Reading) =>
  cost < COSTS.transliteration || !words.some(isArabicWord)

/** Creates a function that returns, for each token, every reading that starts at it. */
export const createReadingFinder = (lexicon: Lexicon) => {
  const cache = new Map<string, Reading[]>()

  const readCached = (cacheKey: string, read: () => Reading[]) => {
    const readings = cache.get(cacheKey) ?? read()
    if (cache.size >= MAX_CACHED_WORDS) cache.clear()
    cache.set(cacheKey, readings)
    return readings
  }

  const readWord = (word: string, mode: MatchMode) =>
    word.length > MAX_WORD_LENGTH
      ? []
      : readCached(`${mode} ${word}`, () => [
          ...toReadings(lexicon.findCandidates(word, mode), 1),
          ...readAsTwoWords(lexicon, word),
        ])

  // Only a request's pairs are transliterated, and one request is read several times.
  const readPair = ([first = "", second = ""]: string[], mode: MatchMode) => {
    if (first.length + second.length > MAX_WORD_LENGTH) return []
    const read = () => readAsOneWord(lexicon, first, second, mode)
    return mode === "query" ? readCached(`pair ${first} ${second}`, read) : read()
  }

  return (tokens: Token[], requestedMode: MatchMode) => {
    const isFrancoDoubtful =
      requestedMode === "query" && !mayBeFranco(tokens.map(({ text }) => text))
    return tokens.map((token, index): Reading[] => {
      const mode = index < MAX_GUESSED_TOKENS ? requestedMode : "prose"
      const words = listClauseWords(tokens, index, MAX_ACRONYM_LENGTH)
      const wordReadings = readWord(token.text, mode)
      return [
        ...(isFrancoDoubtful && !isArabicWord(token.text)
          ? wordReadings.filter(isNotFranco)
          : wordReadings),
        ...readPair(words, mode),
        ...(mode === "query" ? readAsAcronym(lexicon, words) : []),
      ]
    })
  }
}
