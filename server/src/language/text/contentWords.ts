import { uniq } from "es-toolkit"
import { stemWord } from "./stem.ts"
import { isStopWord } from "./stopWords.ts"
import { splitWords } from "./tokenize.ts"

const SEARCHABLE_WORD = /^(?!\d+$).{2,30}$/

/** Returns the distinct stems by which text search finds a text. */
export const listContentStems = (text: string) =>
  uniq(
    uniq(splitWords(text))
      .filter((word) => SEARCHABLE_WORD.test(word) && !isStopWord(word))
      .map(stemWord),
  )
