import { isArabicWord } from "../text/fold.ts"
import { splitPhrases, type Token } from "../text/tokenize.ts"
import { addCost, COSTS, type Lexicon, type MatchMode, type WordCandidate } from "./lexicon.ts"
import { LETTERS_BY_NAME } from "./spellingRules.ts"

/** One interpretation of `tokenCount` consecutive tokens as known words. */
export interface Reading {
  words: string[]
  tokenCount: number
  cost: number
}

/** Articles and conjunctions, which a phrase matches with or without. */
export const CONNECTORS = new Set(splitPhrases("the, of, and, el, al, il, w, ال, و"))

const MAX_ACRONYM_LENGTH = 4
const MIN_COMPOUND_PART_LENGTH = 2
const ARTICLE_WITH_PREFIX = /^(?:[وبف]?ال|لل)(?=..)/

const toReadings = (candidates: WordCandidate[], tokenCount: number): Reading[] =>
  candidates.map(({ word, cost }) => ({ words: [word], tokenCount, cost }))

/** "helpdesk" read as "help desk". */
const readAsTwoWords = (lexicon: Lexicon, word: string) => {
  const readings: Reading[] = []
  const lastIndex = word.length - MIN_COMPOUND_PART_LENGTH
  for (let index = MIN_COMPOUND_PART_LENGTH; index <= lastIndex; index++) {
    const firstWord = word.slice(0, index)
    if (!lexicon.hasWord(firstWord) || !lexicon.hasWord(word.slice(index))) continue
    readings.push({ words: [firstWord, word.slice(index)], tokenCount: 1, cost: COSTS.inflection })
  }
  return readings
}

/** "tele sales" read as "telesales", and «سوفت وير» as "software". */
const readAsOneWord = (lexicon: Lexicon, [first, second]: string[], mode: MatchMode) => {
  if (!first || !second || first.length < 2 || second.length < 2) return []
  const candidates = lexicon.findInflections(first + second)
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
    for (const acronym of index > 0 ? spellings.filter(lexicon.hasWord) : []) {
      readings.push({ words: [acronym], tokenCount: index + 1, cost: COSTS.transliteration })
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

/** Returns, for each token, every reading that starts at it. */
export const listReadings = (lexicon: Lexicon, tokens: Token[], mode: MatchMode) =>
  tokens.map((token, index): Reading[] => {
    const words = listClauseWords(tokens, index, MAX_ACRONYM_LENGTH)
    return [
      ...toReadings(lexicon.findCandidates(token.text, mode), 1),
      ...readAsOneWord(lexicon, words, mode),
      ...readAsTwoWords(lexicon, token.text),
      ...(mode === "query" ? readAsAcronym(lexicon, words) : []),
    ]
  })
