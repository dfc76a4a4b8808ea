import { findConcepts, isStopWord, splitWords } from "#language/index.ts"

const MIN_DISTINCT_SHARE = 0.35
const MAX_KEY_RUN_SHARE = 0.3
const KEYBOARD_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm", "ضصثقفغعهخحج", "شسيبلاتنمك"]
const KEY_RUN_LENGTH = 4
const SHORT_PHRASE_LENGTHS = [2, 3]

const KEY_RUNS = KEYBOARD_ROWS.flatMap((row) =>
  Array.from({ length: row.length - KEY_RUN_LENGTH + 1 }, (_, index) =>
    row.slice(index, index + KEY_RUN_LENGTH),
  ),
)

const isKeyRun = (word: string) => KEY_RUNS.some((run) => word.includes(run))

const isOnOneRow = (word: string) =>
  KEYBOARD_ROWS.some((row) => [...word].every((letter) => row.includes(letter)))

/** Whether an answer is language at all, rather than mashed keys or one word repeated. */
export const isReadable = (answer: string, hasKnownPhrase: boolean) => {
  const words = splitWords(answer)
  const hasKnownWord =
    hasKnownPhrase || words.some(isStopWord) || findConcepts(answer, "prose").length > 0
  // A short phrase can be real without any common word: «هحاول اقنعه».
  const isShortPhrase = SHORT_PHRASE_LENGTHS.includes(words.length) && !words.some(isOnOneRow)
  return (
    (hasKnownWord || isShortPhrase) &&
    new Set(words).size >= words.length * MIN_DISTINCT_SHARE &&
    words.filter(isKeyRun).length <= words.length * MAX_KEY_RUN_SHARE
  )
}
