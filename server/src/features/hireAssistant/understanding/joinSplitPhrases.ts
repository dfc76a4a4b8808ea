import { readHireTerms, type HireTerm } from "./readHireTerms.ts"

const MAX_GAP_TERM_COUNT = 4
/** Bounds the cost on a long message. A need is stated near its start. */
const MAX_SCANNED_TERM_COUNT = 40

/** Cues count because some are also parts of phrases, as in "sell online". */
const WORD_TYPES = new Set<HireTerm["type"]>(["unknown", "concept", "self", "anywhere"])
const GAP_TYPES = new Set<HireTerm["type"]>(["stopWord", "filler", "purpose", "unknown", "number"])

/** Returns the words for which `term` can stand in a two-word phrase. */
const listPhraseWords = (term: HireTerm, text: string) => {
  const written = text.slice(term.start, term.end)
  if (term.type === "client") return [term.noun.en, term.noun.ar]
  return WORD_TYPES.has(term.type) && !/\s/.test(written) ? [written] : []
}

const findJoinedConcept = (first: HireTerm, second: HireTerm, text: string) => {
  const phrases = listPhraseWords(first, text).flatMap((firstWord) =>
    listPhraseWords(second, text).flatMap((secondWord) => [
      `${firstWord} ${secondWord}`,
      `${secondWord} ${firstWord}`,
    ]),
  )
  // "An accountant for my hotel" asks for any accountant, not for a hotel accountant.
  const mustBeService = first.type === "client" || second.type === "client"
  for (const phrase of phrases) {
    const [term, ...otherTerms] = readHireTerms(phrase)
    if (term?.type !== "concept" || otherTerms.length > 0) continue
    if (term.entry.skillType === "service" || (!mustBeService && term.entry.kind === "occupation"))
      return term
  }
  return undefined
}

const findPartner = (terms: HireTerm[], first: HireTerm, text: string) => {
  const startIndex = terms.indexOf(first) + 1
  for (const second of terms.slice(startIndex, startIndex + MAX_GAP_TERM_COUNT + 1)) {
    if (second.startsClause || text[second.start] === "و") break
    const concept = findJoinedConcept(first, second, text)
    if (concept) return { second, concept }
    if (!GAP_TYPES.has(second.type)) break
  }
  return undefined
}

/**
 * Recognizes work whose two words are apart or in the other order: "photos of my products" is
 * "product photos". The joined concept takes the position of its first word.
 */
export const joinSplitPhrases = (terms: HireTerm[], text: string) => {
  const replacements = new Map<HireTerm, HireTerm[]>()
  for (const first of terms.slice(0, MAX_SCANNED_TERM_COUNT)) {
    const partner = replacements.has(first) ? undefined : findPartner(terms, first, text)
    if (!partner || replacements.has(partner.second)) continue
    const { start, end, phrase, startsClause } = first
    replacements.set(first, [{ ...partner.concept, start, end, phrase, startsClause }])
    replacements.set(partner.second, [])
  }
  return terms.flatMap((term) => replacements.get(term) ?? term)
}
