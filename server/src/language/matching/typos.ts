import { distance } from "fastest-levenshtein"
import { createMultiIndex } from "./multiIndex.ts"

const MIN_LENGTH = 5
const MIN_LENGTH_FOR_ANY_WRONG_LETTER = 8
const MIN_LENGTH_FOR_TWO_EDITS = 10

/** Letters that Egyptians pronounce alike, and so confuse when they spell. */
const SOUNDALIKE_GROUPS = "aeiouy bp fv ckq sz gj ثسص ذزظ دض تط قك اويهء".split(" ")

const sortLetters = (word: string) => [...word].sort().join("")

const toSounds = (word: string) =>
  [...word]
    .map((letter) => SOUNDALIKE_GROUPS.find((group) => group.includes(letter)) ?? letter)
    .join()

const isTypoOf = (word: string, knownWord: string) => {
  if (Math.abs(word.length - knownWord.length) > 2) return false
  switch (distance(word, knownWord)) {
    case 1:
      // One other letter in a short word usually makes another word: "cooling" and "cooking".
      return (
        word.length !== knownWord.length ||
        word.length >= MIN_LENGTH_FOR_ANY_WRONG_LETTER ||
        toSounds(word) === toSounds(knownWord)
      )
    case 2:
      // Swapping two letters takes two edits but is one slip.
      return word.length >= MIN_LENGTH_FOR_TWO_EDITS || sortLetters(word) === sortLetters(knownWord)
    default:
      return false
  }
}

/** Creates a function that lists the known words of which a word may be a misspelling. */
export const createTypoFinder = (knownWords: Iterable<string>) => {
  // People rarely mistype the first letter.
  const getByInitial = createMultiIndex(knownWords, (word) =>
    word.length >= MIN_LENGTH ? [word.charAt(0)] : [],
  )
  return (writtenWord: string) => {
    const word = writtenWord.replace(/^ال/, "")
    if (word.length < MIN_LENGTH || /\d/.test(word)) return []
    return getByInitial(word.charAt(0)).filter((knownWord) => isTypoOf(word, knownWord))
  }
}
