import type { Concept } from "@sekka/contract"
import { once } from "es-toolkit"
import type { MatchMode } from "../matching/lexicon.ts"
import { createPhraseMatcher } from "../matching/phraseMatcher.ts"
import { selectBestMatches } from "../matching/selectMatches.ts"
import { readTerms } from "../query/readTerms.ts"
import { foldText } from "../text/fold.ts"
import { stemWord } from "../text/stem.ts"
import { tokenize, type Span } from "../text/tokenize.ts"
import { CONCEPT_PHRASES } from "./conceptPhrases.ts"
import type { VocabularyEntry } from "./vocabulary.ts"

export interface ConceptMatch extends Span {
  id: string
  kind: Concept["kind"]
}

export const getConceptMatcher = once(() => createPhraseMatcher(CONCEPT_PHRASES))

const getConceptStems = once(
  () => new Set(CONCEPT_PHRASES.map(({ phrase }) => stemWord(foldText(phrase)))),
)

const toConceptMatch = ({ id, kind }: VocabularyEntry, { start, end }: Span): ConceptMatch => ({
  id,
  kind,
  start,
  end,
})

/**
 * Finds each mention of a trade, occupation or skill, in order and without overlaps. Use "prose"
 * for descriptions and CVs, "title" for titles and lists of skills, "query" for typed requests.
 */
export const findConcepts = (text: string, mode: MatchMode): ConceptMatch[] => {
  if (mode === "query") {
    return readTerms(text).flatMap((term) =>
      term.type === "concept" ? toConceptMatch(term.entry, term) : [],
    )
  }
  const matches = getConceptMatcher()
    .findMatches(tokenize(text), mode)
    .filter(({ value }) => mode === "title" || !value.isAmbiguous)
  return selectBestMatches(matches).map((match) => toConceptMatch(match.value.entry, match))
}

/** Whether a word with this stem names a concept on its own. */
export const isConceptStem = (stem: string) => getConceptStems().has(stem)
