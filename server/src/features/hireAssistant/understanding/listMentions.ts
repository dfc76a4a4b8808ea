import { findConcepts, getTradeId, type Span, type VocabularyEntry } from "#language/index.ts"
import { isRequestCue } from "./cues.ts"
import type { HireTerm } from "./readHireTerms.ts"

/**
 * Why a concept is named.
 * - requested: it is the work asked for.
 * - self: it describes the hirer, as in "I am a dentist".
 * - purpose: it is what the work is for, as in "a logo for my online store".
 * - excluded: it is not needed.
 */
export type MentionRole = "requested" | "self" | "purpose" | "excluded"

export interface Mention {
  entry: VocabularyEntry
  span: Span
  role: MentionRole
  /** Mentions that no conjunction or punctuation separates share a segment. */
  segmentIndex: number
  /** Whether it qualifies other work: "dentist" in "dentist website", or "my site". */
  isModifier: boolean
  /** Whether it is spoken of as something that exists already: "the site is slow", «موقعي». */
  isExisting: boolean
  /** Whether it is one word in the middle of a clause, which often has another sense there. */
  isIncidental: boolean
}

/** «و» before an article, a verb or «حد», where it cannot be a word's own letter. */
const ATTACHED_CONJUNCTION = /^و(?:ال(?!د)|حد |ي(?!ب |ندوز|تر ))/
const LEAD_IN_TYPES = [undefined, "request", "conjunction", "also"]
const POSSESSIVES = ["my", "our"]
const ARTICLES = ["the", "el", "al"]
const DEFINITE_NOUN = /^(?:[وب]?ال|\p{Script=Arabic}{3,}(?:ي|نا)(?!\p{L}))/u

const FUNCTION_WORD_TYPES = new Set<HireTerm["type"]>([
  "stopWord",
  "request",
  "someone",
  "negation",
])

/** Whether the Arabic letter `prefix` is attached to the term rather than part of its word. */
export const hasPrefix = (term: HireTerm, text: string, prefix: "و" | "ل") => {
  const written = text.slice(term.start, term.end)
  if (term.type === "unknown" || !written.startsWith(prefix)) return false
  const ownInitial = prefix === "و" ? /^[وw]/i : /^[لl]/i
  return written[1] === prefix || !ownInitial.test(term.phrase)
}

export const isConjunction = (term: HireTerm, text: string) =>
  term.type === "conjunction" ||
  hasPrefix(term, text, "و") ||
  ATTACHED_CONJUNCTION.test(text.slice(term.start))

const startsSegment = (term: HireTerm, text: string) =>
  term.startsClause || term.type === "also" || isConjunction(term, text)

const getRoleAt = (term: HireTerm, text: string, role: MentionRole): MentionRole => {
  if (term.type === "negation") return "excluded"
  if (isRequestCue(term.type)) return role === "excluded" ? role : "requested"
  if (term.type === "self") return "self"
  // What follows a business describes the business: «لشركة مقاولات».
  if (term.type === "client" && (role === "purpose" || hasPrefix(term, text, "ل"))) return "self"
  const isIntroduced = term.type === "concept" && hasPrefix(term, text, "ل")
  return term.type === "purpose" || isIntroduced ? "purpose" : role
}

const findTradeId = (term: HireTerm | undefined) => {
  if (term?.type === "concept") return term.entry.tradeId
  if (term?.type !== "client") return null
  return getTradeId(findConcepts(term.noun.ar, "title")[0]?.id ?? "")
}

/** «لمحل حلويات ومخبوزات», «للمخازن والمبيعات»: the items of a list share a role. */
const continuesList = (term: HireTerm, earlierTerms: HireTerm[], text: string) => {
  if (term.type !== "concept" || term.startsClause) return false
  if (!hasPrefix(term, text, "و") && earlierTerms.at(-1)?.type !== "conjunction") return false
  if (term.entry.skillType !== "service" && text.startsWith("وال", term.start)) return true
  const previousItem = earlierTerms.findLast(({ type }) => type !== "conjunction")
  return term.entry.tradeId === findTradeId(previousItem)
}

const isModifierAt = (terms: HireTerm[], index: number) => {
  const nextTerm = terms.slice(index + 1).find(({ type }) => type !== "client")
  const isOwned = POSSESSIVES.includes(terms[index - 1]?.phrase ?? "")
  return isOwned || (nextTerm?.type === "concept" && !nextTerm.startsClause)
}

/** Returns the type of the nearest earlier term that carries meaning. */
const findGovernorType = (terms: HireTerm[], index: number) =>
  terms.slice(0, index).findLast(({ type }) => !["stopWord", "filler", "number"].includes(type))
    ?.type

const isExistingAt = (terms: HireTerm[], index: number, text: string) => {
  const determiner = terms[index - 1]?.phrase ?? ""
  if (POSSESSIVES.includes(determiner)) return true
  const isDefinite =
    ARTICLES.includes(determiner) || DEFINITE_NOUN.test(text.slice(terms[index]?.start))
  // «عايز حد يعمل اللوجو» asks for the logo despite the article.
  return isDefinite && !isRequestCue(findGovernorType(terms, index) ?? "")
}

export const listMentions = (terms: HireTerm[], text: string) => {
  const mentions: Mention[] = []
  // What comes before "I need" sets the scene.
  const requestIndex = terms.findIndex(({ type }) => type === "request")
  const getDefaultRole = (index: number): MentionRole =>
    index < requestIndex ? "purpose" : "requested"
  let role = getDefaultRole(0)
  let previousSegmentRole: MentionRole = role
  let segmentIndex = 0

  for (const [index, term] of terms.entries()) {
    if (startsSegment(term, text)) {
      segmentIndex += 1
      previousSegmentRole = role
      role = getDefaultRole(index)
    }
    role = continuesList(term, terms.slice(0, index), text)
      ? previousSegmentRole
      : getRoleAt(term, text, role)

    if (term.type === "concept")
      mentions.push({
        entry: term.entry,
        span: { start: term.start, end: term.end },
        role,
        segmentIndex,
        isModifier: isModifierAt(terms, index),
        isExisting: isExistingAt(terms, index, text),
        isIncidental:
          !term.phrase.includes(" ") &&
          !startsSegment(term, text) &&
          !LEAD_IN_TYPES.includes(findGovernorType(terms, index)),
      })
    // A negation reaches only the next content word: «التكييف مش بيسقع عايز فني».
    if (role === "excluded" && !FUNCTION_WORD_TYPES.has(term.type)) role = getDefaultRole(index)
  }
  return mentions
}
