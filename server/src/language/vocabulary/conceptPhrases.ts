import type { PhraseEntry } from "../matching/phraseMatcher.ts"
import { foldText } from "../text/fold.ts"
import { VOCABULARY, type VocabularyEntry } from "./vocabulary.ts"

export interface ConceptSense {
  entry: VocabularyEntry
  /** Whether the phrase is also an ordinary word. */
  isAmbiguous: boolean
}

export const CONCEPT_PHRASES: PhraseEntry<ConceptSense>[] = VOCABULARY.flatMap((entry) => {
  const ambiguousPhrases = entry.ambiguousPhrases.map(foldText)
  return entry.phrases.map((phrase) => ({
    phrase,
    // "Canvas" is not the plural of Canva.
    isName: entry.skillType === "tool" && /^[A-Z][a-z]+$/.test(phrase) && !phrase.endsWith("s"),
    value: { entry, isAmbiguous: ambiguousPhrases.includes(foldText(phrase)) },
  }))
})
