export type { MatchMode } from "./matching/lexicon.ts"
export { createPhraseMatcher, type PhraseMatch } from "./matching/phraseMatcher.ts"
export { selectBestMatches } from "./matching/selectMatches.ts"
export { findPlaces, readLocationField, type PlaceMatch } from "./places/findPlaces.ts"
export { getNearbyTownIds, getTown } from "./places/geography.ts"
export type { Place } from "./places/placePhrases.ts"
export { listQueryChips, removeQueryChip } from "./query/chips.ts"
export { detectLanguage } from "./query/detectLanguage.ts"
export { JOB_TYPE_LABELS, LEVEL_LABELS } from "./query/labels.ts"
export { mergeFollowUp } from "./query/mergeFollowUp.ts"
export {
  getLevelForYears,
  hasSubject,
  normalizeJobQuery,
  parseJobQuery,
} from "./query/parseJobQuery.ts"
export { createTermReader, type Term } from "./query/readTerms.ts"
export { listContentStems } from "./text/contentWords.ts"
export { foldText } from "./text/fold.ts"
export { stemWord } from "./text/stem.ts"
export { isStopWord } from "./text/stopWords.ts"
export { splitPhrases, splitWords, tokenize, type Span, type Token } from "./text/tokenize.ts"
export { getAffinities, getSkillTypicality } from "./vocabulary/affinity.ts"
export { findConcepts, isConceptStem, type ConceptMatch } from "./vocabulary/findConcepts.ts"
export { findTitleConcepts } from "./vocabulary/findTitleConcepts.ts"
export { suggestConceptIds } from "./vocabulary/suggestConcepts.ts"
export * from "./vocabulary/vocabulary.ts"
