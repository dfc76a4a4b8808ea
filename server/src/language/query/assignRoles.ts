import type { Term } from "./readTerms.ts"

/** Whether a term names what the person asks for, already has, or rules out. */
export type Role = "requested" | "background" | "excluded"

export type TermWithRole = Term & { role: Role }

const CONTENT_TYPES = new Set<Term["type"]>([
  "concept",
  "place",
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

const getRoleAfter = (term: Term, role: Role, hasContent: boolean): Role => {
  if (term.type === "negation") return isAnswerNo(term) ? role : "excluded"
  // In "I don't want to work in sales", the negation still awaits its object.
  if (role === "excluded" && !hasContent) return role
  if (term.type === "background" || isGraduateMarker(term)) return "background"
  const endsRole = ["request", "job", "contrast", "only"].includes(term.type)
  return endsRole ? "requested" : role
}

/** An exclusion extends only over a list of like terms: "not sales or marketing, in Giza". */
const continuesExclusion = (term: Term, lastContent: Term) =>
  term.type === "conjunction" ||
  term.type === lastContent.type ||
  (lastContent.type === "unknown" && term.type === "concept")

export const assignRoles = (terms: Term[]): TermWithRole[] => {
  let role: Role = "requested"
  let lastContent: Term | null = null

  return terms.map((term, index) => {
    if (role === "excluded") {
      const isOver = term.startsClause || (lastContent && !continuesExclusion(term, lastContent))
      if (isOver) role = "requested"
    }
    const nextRole = getRoleAfter(term, role, lastContent !== null)
    if (nextRole !== role) lastContent = null
    role = nextRole
    if (CONTENT_TYPES.has(term.type)) lastContent = term

    // English puts the subject first: "pharmacy graduate".
    const nextTerm = terms[index + 1]
    const isDegreeSubject = isGraduateMarker(nextTerm) && /grad/.test(nextTerm?.phrase ?? "")
    return { ...term, role: isDegreeSubject && !nextTerm?.startsClause ? "background" : role }
  })
}
