import { readMessage } from "#features/coach/understanding/readMessage.ts"
import { readHireTerms } from "#features/hireAssistant/understanding/readHireTerms.ts"
import { findPlaces, findTitleConcepts, suggestConceptIds } from "#language/index.ts"

/** Has a word in each script, because each has a transliterator of its own. */
const SAMPLE_TEXT = "accountant mo7aseb محاسب فوق 8 آلاف"

const TEXT_READERS = [readMessage, readHireTerms, findTitleConcepts, findPlaces, suggestConceptIds]

/** Builds the phrase matchers, which would otherwise delay the first request that needs each. */
export const warmUpMatchers = () => {
  for (const readText of TEXT_READERS) readText(SAMPLE_TEXT)
}
