import { distance } from "fastest-levenshtein"
import { createMultiIndex } from "./multiIndex.ts"

const MIN_LENGTH = 5
const LONG_WORD_LENGTH = 8
const ENGLISH_ENDING = /(ed|ing|ive|e)$/

/** Letters that Egyptians pronounce alike, and so confuse when they spell. */
const SOUNDALIKE_GROUPS = "aeiouy bp fv ckq sz gj ثسص ذزظ دض تط قك اويهء".split(" ")

const sortLetters = (word: string) => [...word].sort().join("")

/** Equal for two spellings of the same sounds: "marketting" and "markiting". */
const toSounds = (word: string) =>
  [...word]
    .map((letter) => SOUNDALIKE_GROUPS.find((group) => group.includes(letter))?.charAt(0) ?? letter)
    .join("")
    .replace(/(.)\1+/g, "$1")

/** "Developed" is a word of its own, not a misspelling of "developer". */
const isOtherForm = (word: string, knownWord: string) =>
  ENGLISH_ENDING.test(word) && knownWord.startsWith(word.replace(ENGLISH_ENDING, ""))

const isTypoOf = (word: string, knownWord: string) => {
  if (Math.abs(word.length - knownWord.length) > 2 || isOtherForm(word, knownWord)) return false
  switch (distance(word, knownWord)) {
    case 1:
      // One other letter in a short word usually makes another word: "cooling" and "cooking".
      return (
        word.length !== knownWord.length ||
        word.length >= LONG_WORD_LENGTH ||
        toSounds(word) === toSounds(knownWord)
      )
    case 2:
      // Swapping two letters takes two edits but is one slip.
      return (
        (word.length >= LONG_WORD_LENGTH && toSounds(word) === toSounds(knownWord)) ||
        sortLetters(word) === sortLetters(knownWord)
      )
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
