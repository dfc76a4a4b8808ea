import type { JobOutcome } from "@sekka/contract"
import type { MessageReading } from "./readMessage.ts"

const MAX_NEGATION_DISTANCE = 3

/** Most decisive first: "it went well but they rejected me" is a rejection. */
const OUTCOME_PRIORITY: JobOutcome[] = [
  "rejected",
  "lost_interest",
  "hired",
  "offered",
  "postponed",
  "invited",
  "not_applied",
  "went_badly",
  "applied",
  "went_well",
  "waiting",
]

const NEGATED_OUTCOMES: Partial<Record<JobOutcome, JobOutcome>> = {
  went_well: "went_badly",
  went_badly: "went_well",
  applied: "not_applied",
}

/** These are news by themselves. A word such as "good" is an outcome only after a question. */
export const UNPROMPTED_OUTCOMES: JobOutcome[] = [
  "rejected",
  "hired",
  "offered",
  "invited",
  "applied",
]

export const readOutcome = ({ cues }: MessageReading) => {
  const outcomes = cues.flatMap((cue, index) => {
    const outcome = OUTCOME_PRIORITY.find((candidate) => candidate === cue.value)
    if (!outcome) return []
    const previous = cues[index - 1]
    const isNegated =
      previous?.value === "negation" && cue.startIndex - previous.endIndex < MAX_NEGATION_DISTANCE
    return isNegated ? (NEGATED_OUTCOMES[outcome] ?? "waiting") : outcome
  })
  return OUTCOME_PRIORITY.find((outcome) => outcomes.includes(outcome)) ?? null
}
