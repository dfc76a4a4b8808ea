import { toLatinDigits } from "@sekka/contract"
import { createCharacterReplacer, LETTER_VARIANTS } from "./text/fold.ts"

/** A half-open range of UTF-16 indexes. */
export interface TextRange {
  start: number
  end: number
}

/** Text with one spelling for each letter, which unlike a token list keeps its punctuation. */
export interface NormalizedText {
  text: string
  /** Maps a range of `text` back to the text that it was made from. */
  toSourceRange: (range: TextRange) => TextRange
}

// Diacritics, tatweel and invisible formatting characters.
const IGNORED_CHARACTER = /[\p{Mn}\p{Cf}\u0640]/gu
const replaceVariants = createCharacterReplacer({
  ...LETTER_VARIANTS,
  أ: "ا",
  إ: "ا",
  آ: "ا",
  İ: "i",
  "’": "'",
  "\u00A0": " ",
  "\u202F": " ",
})

/** Prepares text for patterns written in lower case with Latin digits, ا, ه and ي. */
export const normalizeText = (source: string): NormalizedText => {
  const removedRanges = [...source.matchAll(IGNORED_CHARACTER)].map(getMatchRange)
  const text = replaceVariants(toLatinDigits(source.replace(IGNORED_CHARACTER, ""))).toLowerCase()

  const toSourceIndex = (index: number) => {
    let sourceIndex = index
    for (const { start, end } of removedRanges) {
      if (start > sourceIndex) break
      sourceIndex += end - start
    }
    return sourceIndex
  }

  return {
    text,
    toSourceRange: ({ start, end }) => ({ start: toSourceIndex(start), end: toSourceIndex(end) }),
  }
}

export const getMatchRange = (match: RegExpExecArray): TextRange => ({
  start: match.index,
  end: match.index + match[0].length,
})

/** Matches a pattern written for normalized text, and returns the ranges in `source`. */
export const findInSource = (source: string, pattern: RegExp) => {
  const { text, toSourceRange } = normalizeText(source)
  const matches = pattern.global ? [...text.matchAll(pattern)] : [pattern.exec(text)]
  return matches.flatMap((match) => (match ? toSourceRange(getMatchRange(match)) : []))
}

/** The conjunctions, prepositions and article that Arabic attaches to the front of a word. */
export const ARABIC_PREFIX = "(?:[وف]?(?:بال|فال|عال|لل|ال|ب|ل)?)"

/** Wraps alternatives so that they match whole words only; `\b` knows no Arabic letters. */
export const toWordsSource = (alternatives: string) =>
  String.raw`(?<!\p{L})${ARABIC_PREFIX}(?:${alternatives})(?!\p{L})`

export const compileWords = (alternatives: string, flags = "") =>
  new RegExp(toWordsSource(alternatives), `u${flags}`)

/** Returns a function that gives the first key of `table` whose alternatives match a whole text. */
export const createLookup = <Key extends string>(table: Record<Key, string>) => {
  const patterns = Object.entries<string>(table).map(
    ([key, alternatives]) => [key as Key, new RegExp(`^(?:${alternatives})$`, "u")] as const,
  )
  return (text: string) => patterns.find(([, pattern]) => pattern.test(text))?.[0] ?? null
}

export const joinAlternatives = (table: Record<string, string>) => Object.values(table).join("|")
