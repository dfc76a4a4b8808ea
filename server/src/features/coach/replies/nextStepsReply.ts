import { listNextSteps, toCairoDate, type NextStep } from "@sekka/contract"
import { differenceInCalendarDays, parseISO } from "date-fns"
import { loadAllTrackers } from "#features/trackers/loadTrackers.ts"
import type { Reply, Turn } from "../turn.ts"
import { formatJobName, joinTexts, toUntranslatedText } from "../wording/composeText.ts"
import { describeDueDay, trackerMessages } from "../wording/trackerMessages.ts"
import {
  FIND_JOBS,
  OPEN_MY_JOBS,
  PASTE_JOB,
  suggestAdvice,
  suggestTrackerPlan,
} from "./suggestions.ts"

const MAX_LISTED_STEPS = 3

export const countDaysUntil = ({ context }: Turn, date: string) =>
  differenceInCalendarDays(parseISO(date), parseISO(toCairoDate(context.clock.now())))

const describeStep = (turn: Turn, { tracker: { job }, step }: NextStep) =>
  joinTexts(
    [
      toUntranslatedText(step.text),
      toUntranslatedText(job.company ?? job.title),
      step.due !== null && describeDueDay(countDaysUntil(turn, step.due)),
    ],
    " · ",
  )

export const replyWithNextSteps = async (turn: Turn): Promise<Reply> => {
  const trackers = (await loadAllTrackers(turn.context, turn.user.id, turn.language)).filter(
    ({ archived }) => !archived,
  )
  if (trackers.length === 0)
    return {
      text: trackerMessages.nothingSaved,
      suggestions: [FIND_JOBS, PASTE_JOB, suggestAdvice("cv")],
    }

  const nextSteps = listNextSteps(trackers).slice(0, MAX_LISTED_STEPS)
  const tracker =
    nextSteps[0]?.tracker ?? trackers.find(({ plan, job }) => !plan && job.status === "open")
  if (!tracker) return { text: trackerMessages.allDone, suggestions: [FIND_JOBS, OPEN_MY_JOBS] }

  return {
    text:
      nextSteps.length > 0
        ? joinTexts(
            [
              trackerMessages.nextSteps,
              ...nextSteps.map((nextStep) => describeStep(turn, nextStep)),
            ],
            "\n• ",
          )
        : trackerMessages.needsPlan(formatJobName(tracker.job)),
    suggestions: [suggestTrackerPlan(tracker), OPEN_MY_JOBS, FIND_JOBS],
    state: { focusJobId: tracker.job_id },
  }
}
