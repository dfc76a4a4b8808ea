import { sumBy } from "es-toolkit"
import { splitWords, type Span, type Token } from "../text/tokenize.ts"
import { createLexicon, type MatchMode } from "./lexicon.ts"
import { CONNECTORS, createReadingFinder } from "./readings.ts"
import { listWordOrders, ROLE_WORDS } from "./roleWords.ts"

export interface PhraseEntry<Value> {
  phrase: string
  value: Value
  /** A proper name is not inflected: «قناة» is not a form of «قنا». */
  isName?: boolean
}

export interface PhraseMatch<Value> extends Span, PhraseEntry<Value> {
  /** Indexes into the tokens; `endIndex` is exclusive. */
  startIndex: number
  endIndex: number
  /** 0 when the text has the phrase as listed; higher the more its spelling differs. */
  cost: number
}

interface TrieNode<Value> {
  children?: Map<string, TrieNode<Value>>
  entries?: PhraseEntry<Value>[]
}

type Progress = Pick<PhraseMatch<unknown>, "startIndex" | "endIndex" | "cost"> & {
  isInflected: boolean
}

/** Short words resemble many others, so the cost that a match may have grows with its letters. */
const MAX_COST_PER_LETTER = 0.085

const MAX_MATCH_TOKENS = 8

export const splitPhraseWords = (phrase: string) => {
  const words = splitWords(phrase)
  // A final connector stays, or "out of" would become "out".
  return words.filter((word, index) => !CONNECTORS.has(word) || index === words.length - 1)
}

const buildTrie = <Value>(entries: PhraseEntry<Value>[]) => {
  const root: TrieNode<Value> = {}
  const knownWords = new Set(ROLE_WORDS)
  for (const entry of entries) {
    for (const words of listWordOrders(splitPhraseWords(entry.phrase))) {
      let node = root
      for (const word of words) {
        knownWords.add(word)
        const child = node.children?.get(word) ?? {}
        node.children = (node.children ?? new Map<string, TrieNode<Value>>()).set(word, child)
        node = child
      }
      node.entries = [...(node.entries ?? []), entry]
    }
  }
  return { root, knownWords }
}

/** Indexes phrases to find them in text, however their words are inflected or spelled. */
export const createPhraseMatcher = <Value>(entries: PhraseEntry<Value>[]) => {
  const { root, knownWords } = buildTrie(entries)
  const lexicon = createLexicon(knownWords)
  const listReadings = createReadingFinder(lexicon)

  const followWords = (node: TrieNode<Value>, words: string[]) =>
    words.reduce<TrieNode<Value> | undefined>((parent, word) => parent?.children?.get(word), node)

  /** Returns every match in order of position, overlapping ones included. */
  const findMatches = (tokens: Token[], mode: MatchMode) => {
    const readings = listReadings(tokens, mode)
    const matches: PhraseMatch<Value>[] = []

    const addMatches = (
      phraseEntries: PhraseEntry<Value>[],
      { isInflected, ...range }: Progress,
    ) => {
      const matchedTokens = tokens.slice(range.startIndex, range.endIndex)
      const letterCount = sumBy(matchedTokens, (token) => token.text.length)
      if (range.cost > letterCount * MAX_COST_PER_LETTER) return
      const span = { start: matchedTokens[0]?.start ?? 0, end: matchedTokens.at(-1)?.end ?? 0 }
      for (const entry of phraseEntries) {
        if (!(entry.isName && isInflected)) matches.push({ ...entry, ...range, ...span })
      }
    }

    const extendMatch = (node: TrieNode<Value>, progress: Progress) => {
      const token = tokens[progress.endIndex]
      const isFirstWord = node === root
      if (!token || !node.children || (!isFirstWord && token.startsClause)) return
      const canSkip = !isFirstWord && progress.endIndex - progress.startIndex < MAX_MATCH_TOKENS
      if (canSkip && CONNECTORS.has(token.text)) {
        extendMatch(node, { ...progress, endIndex: progress.endIndex + 1 })
      }
      for (const reading of readings[progress.endIndex] ?? []) {
        const child = followWords(node, reading.words)
        if (!child) continue
        const nextProgress = {
          startIndex: progress.startIndex,
          endIndex: progress.endIndex + reading.tokenCount,
          cost: progress.cost + reading.cost,
          isInflected: progress.isInflected || reading.isInflected,
        }
        if (child.entries && !(isFirstWord && reading.isLoose))
          addMatches(child.entries, nextProgress)
        extendMatch(child, nextProgress)
      }
    }

    for (const index of tokens.keys()) {
      extendMatch(root, { startIndex: index, endIndex: index, cost: 0, isInflected: false })
    }
    return matches
  }

  return { findMatches, lexicon }
}
