import { findConcepts, isStopWord, splitWords } from "#language/index.ts"

const MIN_DISTINCT_SHARE = 0.35
const MAX_KEY_RUN_SHARE = 0.3
const KEYBOARD_ROWS = ["qwertyuiop", "asdfghjkl", "zxcvbnm", "ضصثقفغعهخحج", "شسيبلاتنمك"]
const KEY_RUN_LENGTH = 4

const KEY_RUNS = KEYBOARD_ROWS.flatMap((row) =>
  Array.from({ length: row.length - KEY_RUN_LENGTH + 1 }, (_, index) =>
    row.slice(index, index + KEY_RUN_LENGTH),
  ),
)

const isKeyRun = (word: string) => KEY_RUNS.some((run) => word.includes(run))

/** Whether an answer is language at all, rather than mashed keys or one word repeated. */
export const isReadable = (answer: string, hasKnownPhrase: boolean) => {
  const words = splitWords(answer)
  const hasKnownWord =
    hasKnownPhrase || words.some(isStopWord) || findConcepts(answer, "prose").length > 0
  return (
    hasKnownWord &&
    new Set(words).size >= words.length * MIN_DISTINCT_SHARE &&
    words.filter(isKeyRun).length <= words.length * MAX_KEY_RUN_SHARE
  )
}
