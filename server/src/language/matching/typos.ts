import { distance } from "fastest-levenshtein"
import { createMultiIndex } from "./multiIndex.ts"

const MIN_LENGTH_FOR_ONE_TYPO = 5
const MIN_LENGTH_FOR_TWO_TYPOS = 10

const sortLetters = (word: string) => [...word].sort().join("")

const isTypoOf = (word: string, knownWord: string) => {
  if (Math.abs(word.length - knownWord.length) > 2) return false
  const editCount = distance(word, knownWord)
  if (editCount !== 2) return editCount === 1
  // Swapping two letters takes two edits but is one slip.
  return word.length >= MIN_LENGTH_FOR_TWO_TYPOS || sortLetters(word) === sortLetters(knownWord)
}

/** Creates a function that lists the known words of which a word may be a misspelling. */
export const createTypoFinder = (knownWords: Iterable<string>) => {
  // People rarely mistype the first letter.
  const getByInitial = createMultiIndex(knownWords, (word) =>
    word.length >= MIN_LENGTH_FOR_ONE_TYPO ? [word.charAt(0)] : [],
  )
  return (writtenWord: string) => {
    const word = writtenWord.replace(/^ال/, "")
    if (word.length < MIN_LENGTH_FOR_ONE_TYPO || /\d/.test(word)) return []
    return getByInitial(word.charAt(0)).filter((knownWord) => isTypoOf(word, knownWord))
  }
}
