import { EXCEPTION_PHRASES } from "./cues.ts"
import type { Term } from "./readTerms.ts"

/** Whether a term names what the person asks for, already has, or rules out. */
export type Role = "requested" | "background" | "excluded"

export type TermWithRole = Term & { role: Role }

const CONTENT_TYPES = new Set<Term["type"]>([
  "concept",
  "place",
  "region",
  "remote",
  "onSite",
  "level",
  "jobType",
  "number",
  "unknown",
])

const isGraduateMarker = (term: Term | undefined) =>
  term?.type === "graduate" || term?.type === "newGraduate"

/** In «لا في اسكندرية» the first word corrects the coach and rules nothing out. */
const isAnswerNo = (term: Term) => term.phrase === "لا" && term.start === 0

/** Franco writes both «خارج» and «خريج» as "5arig". Only the first comes before a place. */
const resolveGraduate = (term: Term, nextTerm: Term | undefined, text: string): Term =>
  term.phrase === "خارج" && /\w/.test(text.charAt(term.start)) && nextTerm?.type === "concept"
    ? { ...term, type: "graduate" }
    : term

const getRoleAfter = (term: Term, role: Role, hasContent: boolean): Role => {
  if (term.type === "negation") return isAnswerNo(term) ? role : "excluded"
  // In "I don't want to work in sales", the negation still awaits its object.
  if (role === "excluded" && !hasContent) return role
  if (term.type === "background" || isGraduateMarker(term)) return "background"
  const endsRole = ["request", "job", "contrast", "only"].includes(term.type)
  return endsRole ? "requested" : role
}

/** An exclusion extends only over a list of like terms: "not sales or marketing, in Giza". */
const continuesExclusion = (term: Term, lastContent: Term | null, text: string) => {
  if (term.startsClause) return false
  const hasPrefix = (prefix: string) =>
    text.startsWith(prefix, term.start) && !term.phrase.startsWith(prefix)
  // In "no degree and want sales", the negation ends without having ruled anything out.
  const isJoined = ["conjunction", "contrast", "only"].includes(term.type) || hasPrefix("و")
  if (lastContent === null) return !isJoined
  if (lastContent.type === "unknown" && term.type === "concept") return true
  // «من التدريس للمبيعات» ends with where the person is going.
  return term.type === "conjunction" || (term.type === lastContent.type && !hasPrefix("لل"))
}

/** «مش عايز غير محاسبة» asks for nothing else. */
const cancelsNegation = (term: Term, lastContent: Term | null) =>
  EXCEPTION_PHRASES.includes(term.phrase) &&
  !term.startsClause &&
  (lastContent === null || lastContent.type === "unknown")

/** `text` is what the terms were read from. */
export const assignRoles = (terms: Term[], text: string): TermWithRole[] => {
  let role: Role = "requested"
  let lastContent: Term | null = null

  return terms.map((readTerm, index) => {
    const nextTerm = terms[index + 1]
    const term = resolveGraduate(readTerm, nextTerm, text)
    const isDoubleNegation = role === "excluded" && cancelsNegation(term, lastContent)
    if (role === "excluded" && !continuesExclusion(term, lastContent, text)) role = "requested"
    const nextRole = isDoubleNegation ? "requested" : getRoleAfter(term, role, lastContent !== null)
    if (nextRole !== role) lastContent = null
    role = nextRole
    if (CONTENT_TYPES.has(term.type)) lastContent = term

    // English puts the subject first: "pharmacy graduate".
    const isDegreeSubject = isGraduateMarker(nextTerm) && /grad/.test(nextTerm?.phrase ?? "")
    return { ...term, role: isDegreeSubject && !nextTerm?.startsClause ? "background" : role }
  })
}
