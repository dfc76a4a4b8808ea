import { once, sortBy, uniq } from "es-toolkit"
import { createMultiIndex } from "../matching/multiIndex.ts"
import { splitWords } from "../text/tokenize.ts"
import { findConcepts, getConceptMatcher } from "./findConcepts.ts"
import { getConcept, getDescendantIds, VOCABULARY } from "./vocabulary.ts"

const MAX_TYPED_WORDS = 6
const ARABIC_ARTICLE = /^ال(?=..)/

/** Lower is better. */
const PENALTIES = { alias: 1.5, laterWord: 1, perUntypedWord: 0.4, perLetter: 0.01, franco: 3 }

const splitBareWords = (text: string) =>
  splitWords(text).map((word) => word.replace(ARABIC_ARTICLE, ""))

const listPhrases = () =>
  VOCABULARY.flatMap(({ id, name, phrases }) =>
    phrases.map((phrase) => ({
      id,
      words: splitBareWords(phrase),
      basePenalty:
        phrase.length * PENALTIES.perLetter +
        (phrase === name.en || phrase === name.ar ? 0 : PENALTIES.alias),
    })),
  )

const toIndexKey = (word: string) => word.slice(0, 2)

const getPhraseIndex = once(() =>
  createMultiIndex(listPhrases(), ({ words }) =>
    words.flatMap((word) => [word.charAt(0), toIndexKey(word)]),
  ),
)

const listCandidatePhrases = (spellings: string[]) =>
  uniq(uniq(spellings.map(toIndexKey)).flatMap(getPhraseIndex()))

/** Finds phrases that have, for each typed word, a word starting with one of its spellings. */
const findByPrefixes = (spellingsByWord: string[][], extraPenalty: number) =>
  listCandidatePhrases(spellingsByWord[0] ?? []).flatMap(({ id, words, basePenalty }) => {
    const positions = spellingsByWord.map((spellings) =>
      words.findIndex((word) => spellings.some((spelling) => word.startsWith(spelling))),
    )
    if (positions.includes(-1)) return []
    const orderPenalty = positions.includes(0) ? 0 : PENALTIES.laterWord
    const lengthPenalty = (words.length - positions.length) * PENALTIES.perUntypedWord
    return { id, penalty: basePenalty + orderPenalty + lengthPenalty + extraPenalty }
  })

/** Returns the ids of the occupations and skills that partly typed text may mean, best first. */
export const suggestConceptIds = (text: string) => {
  const words = splitBareWords(text).slice(0, MAX_TYPED_WORDS)
  if (words.length === 0) return []

  const { lexicon } = getConceptMatcher()
  const asTyped = findByPrefixes(
    words.map((word) => [word]),
    0,
  )
  const asFranco = findByPrefixes(words.map(lexicon.listFrancoPrefixes), PENALTIES.franco)
  const completedIds = sortBy([...asTyped, ...asFranco], ["penalty"]).map(({ id }) => id)
  const understoodIds = findConcepts(text, "query").map(({ id }) => id)

  // A half-typed word can resemble an unrelated whole one, so completions get to confirm it.
  const confirmedIds = understoodIds.filter(
    (understoodId) => asTyped.length === 0 || asTyped.some(({ id }) => id === understoodId),
  )
  return uniq([
    ...confirmedIds,
    ...completedIds,
    ...understoodIds,
    ...confirmedIds.flatMap(getDescendantIds),
  ]).filter((id) => getConcept(id)?.kind !== "trade")
}
