import { splitWords, type Span, type Token } from "../text/tokenize.ts"
import { createLexicon, type MatchMode } from "./lexicon.ts"
import { CONNECTORS, listReadings } from "./readings.ts"

export interface PhraseEntry<Value> {
  phrase: string
  value: Value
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

/** Short words resemble many others, so the cost that a match may have grows with its letters. */
const MAX_COST_PER_LETTER = 0.085

export const splitPhraseWords = (phrase: string) => {
  const words = splitWords(phrase)
  const contentWords = words.filter((word) => !CONNECTORS.has(word))
  return contentWords.length > 0 ? contentWords : words
}

const countLetters = (tokens: Token[]) => tokens.reduce((sum, token) => sum + token.text.length, 0)

/** Indexes phrases to find them in text, however their words are inflected or spelled. */
export const createPhraseMatcher = <Value>(entries: PhraseEntry<Value>[]) => {
  const root: TrieNode<Value> = {}
  const knownWords = new Set<string>()
  for (const entry of entries) {
    let node = root
    for (const word of splitPhraseWords(entry.phrase)) {
      knownWords.add(word)
      const child = node.children?.get(word) ?? {}
      node.children = (node.children ?? new Map<string, TrieNode<Value>>()).set(word, child)
      node = child
    }
    node.entries = [...(node.entries ?? []), entry]
  }
  const lexicon = createLexicon(knownWords)

  const followWords = (node: TrieNode<Value>, words: string[]) =>
    words.reduce<TrieNode<Value> | undefined>((parent, word) => parent?.children?.get(word), node)

  /** Returns every match in order of position, overlapping ones included. */
  const findMatches = (tokens: Token[], mode: MatchMode) => {
    const readings = listReadings(lexicon, tokens, mode)
    const matches: PhraseMatch<Value>[] = []

    const addMatches = (
      node: TrieNode<Value>,
      startIndex: number,
      endIndex: number,
      cost: number,
    ) => {
      if (!node.entries) return
      const matchedTokens = tokens.slice(startIndex, endIndex)
      if (cost > countLetters(matchedTokens) * MAX_COST_PER_LETTER) return
      const start = matchedTokens[0]?.start ?? 0
      const end = matchedTokens.at(-1)?.end ?? 0
      for (const entry of node.entries) {
        matches.push({ ...entry, start, end, startIndex, endIndex, cost })
      }
    }

    const extendMatch = (
      node: TrieNode<Value>,
      startIndex: number,
      index: number,
      cost: number,
    ) => {
      const token = tokens[index]
      if (!token || (node !== root && token.startsClause)) return
      if (node !== root && CONNECTORS.has(token.text))
        extendMatch(node, startIndex, index + 1, cost)
      for (const reading of readings[index] ?? []) {
        const child = followWords(node, reading.words)
        if (!child) continue
        addMatches(child, startIndex, index + reading.tokenCount, cost + reading.cost)
        extendMatch(child, startIndex, index + reading.tokenCount, cost + reading.cost)
      }
    }

    tokens.forEach((_, index) => extendMatch(root, index, index, 0))
    return matches
  }

  return { findMatches, lexicon }
}
