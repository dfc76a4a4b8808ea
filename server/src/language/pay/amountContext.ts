import {
  compileWords,
  createLookup,
  joinAlternatives,
  type TextRange,
  toWordsSource,
} from "../patterns.ts"
import {
  BOUNDS,
  COST_LABELS,
  COUNTED_NOUNS,
  EXTRA_LABELS,
  PAY_LABELS,
  PERIODS_AFTER_AMOUNT,
} from "./payWords.ts"

export type AmountLabel = keyof typeof PAY_LABELS | "extra" | "cost"

const CONTEXT_LENGTH = 56
const MAX_LABEL_DISTANCE = 28
const MAX_HEADING_DISTANCE = 5
const QUALIFIER = "(?:net|gross|basic|base|صافي|ثابت|اساسي|شامل|تقريبا)"

const LABEL_PATTERNS = Object.entries({
  cost: COST_LABELS,
  extra: EXTRA_LABELS,
  ...PAY_LABELS,
}).map(([label, alternatives]) => [label as AmountLabel, compileWords(alternatives, "g")] as const)
const PERIOD_AFTER = new RegExp(
  String.raw`^\+?[ (]*(?:${QUALIFIER} )?(?<period>${joinAlternatives(PERIODS_AFTER_AMOUNT)})(?!\p{L})`,
  "u",
)
const COUNTED_NOUN_AFTER = new RegExp(String.raw`^\+? ?(?:[%٪]|(?:${COUNTED_NOUNS})(?!\p{L}))`, "u")
const SALARY_AFTER = new RegExp(String.raw`^ (?:${PAY_LABELS.salary}|${QUALIFIER})(?!\p{L})`, "u")
const compileLabelAfter = (labels: string) =>
  new RegExp(String.raw`^ (?:(?!plus|and|with)[a-z]+ ){0,2}(?:${labels})(?!\p{L})`, "u")
const EXTRA_AFTER = compileLabelAfter(EXTRA_LABELS)
const COST_AFTER = compileLabelAfter(COST_LABELS)
const BOUND_SOURCE = toWordsSource(`(?<bound>${joinAlternatives(BOUNDS)})`)
const BOUND_BEFORE = new RegExp(`${BOUND_SOURCE} ?(?:ال ?)?$`, "u")
const BOUND_AFTER =
  /^(?:\+(?! ?[\p{L}\d])| (?:او اكتر|واكتر|ع(?:لي)? ?الاقل|or more|and up|at least))/u
// A label that ends its line introduces the amount on the next line.
const CLAUSE_BOUNDARY = /\n(?![\s\-•*]*$)|[.!?؟] (?=\p{L})/u

const lookUpPeriod = createLookup(PERIODS_AFTER_AMOUNT)
const lookUpBound = createLookup(BOUNDS)

/** Returns the label that ends last in `clause`, and the number of characters after it. */
const findNearestLabel = (clause: string) => {
  let nearest: { label: AmountLabel; distance: number } | null = null
  for (const [label, pattern] of LABEL_PATTERNS) {
    for (const match of clause.matchAll(pattern)) {
      const distance = clause.length - match.index - match[0].length
      if (!nearest || distance < nearest.distance) nearest = { label, distance }
    }
  }
  return nearest
}

const findLabelAfter = (after: string): AmountLabel | null => {
  if (SALARY_AFTER.test(after)) return "salary"
  if (EXTRA_AFTER.test(after)) return "extra"
  return COST_AFTER.test(after) ? "cost" : null
}

/** Reads the words around an amount in normalized text. */
export const readAmountContext = (text: string, { start, end }: TextRange) => {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start)
  const clause = before.split(CLAUSE_BOUNDARY).at(-1) ?? ""
  const [after = ""] = text.slice(end, end + CONTEXT_LENGTH).split("\n")

  const periodMatch = PERIOD_AFTER.exec(after)
  const boundMatch = BOUND_BEFORE.exec(clause)
  const nearestLabel = findNearestLabel(clause)
  const maxDistance = clause.includes("\n") ? MAX_HEADING_DISTANCE : MAX_LABEL_DISTANCE
  const labelBefore =
    nearestLabel && nearestLabel.distance <= maxDistance ? nearestLabel.label : null
  const boundBefore = lookUpBound(boundMatch?.groups?.bound ?? "")

  return {
    label: labelBefore ?? findLabelAfter(after),
    period: lookUpPeriod(periodMatch?.groups?.period ?? ""),
    bound: boundBefore ?? (BOUND_AFTER.test(after) ? ("at_least" as const) : null),
    isCount: COUNTED_NOUN_AFTER.test(after),
    /** The amount with the words for its bound and period. */
    range: {
      start: start - (boundMatch?.[0].length ?? 0),
      end: end + (periodMatch?.[0].length ?? 0),
    },
  }
}

export type AmountContext = ReturnType<typeof readAmountContext>
