import { addCalendarDays, STAGES, type Stage } from "@sekka/contract"
import { addWorkingDays } from "../workingDays.ts"
import { writeApplyStep } from "./applyStep.ts"
import { writeConditionsStep, writeVerifyStep } from "./checkSteps.ts"
import { writeGapStep } from "./gapStep.ts"
import {
  writeBriefingStep,
  writeDepositStep,
  writePriceStep,
  writeScopeStep,
  writeScreeningStep,
} from "./gigSteps.ts"
import {
  writeInterviewStep,
  writeRehearsalStep,
  writeResearchStep,
  writeResultStep,
  writeThankYouStep,
} from "./interviewSteps.ts"
import { writeNegotiateStep, writePapersStep, writeReviewOfferStep } from "./offerSteps.ts"
import type { PlanBrief, StageDates, StepContent } from "./planBrief.ts"
import { writeShowFirstStep } from "./showFirstStep.ts"
import { writeFollowUpStep, writeLastFollowUpStep, writePracticeStep } from "./waitingSteps.ts"

type Schedule = (dates: StageDates) => string | null
type Template = [
  key: string,
  write: (brief: PlanBrief, dates: StageDates) => StepContent | null,
  schedule: Schedule,
]

const atStart: Schedule = ({ start }) => start

const onFirstWorkingDay: Schedule = ({ start }) => addWorkingDays(addCalendarDays(start, -1), 1)

const afterWorkingDays =
  (dayCount: number): Schedule =>
  ({ start }) =>
    addWorkingDays(start, dayCount)

const afterInterview =
  (workingDayCount: number): Schedule =>
  ({ interview }) =>
    interview && addWorkingDays(interview, workingDayCount)

const beforeInterview =
  (dayCount: number): Schedule =>
  ({ start, interview }) => {
    const date = interview ? addCalendarDays(interview, -dayCount) : start
    return date > start ? date : start
  }

const JOB_TEMPLATES: Record<Stage, Template[]> = {
  saved: [
    ["verify", writeVerifyStep, atStart],
    ["conditions", writeConditionsStep, atStart],
    ["show_first", writeShowFirstStep, atStart],
    ["close_gap", writeGapStep, atStart],
    ["apply", writeApplyStep, onFirstWorkingDay],
  ],
  applied: [
    ["practice", writePracticeStep, afterWorkingDays(1)],
    ["follow_up", writeFollowUpStep, afterWorkingDays(5)],
    ["last_follow_up", writeLastFollowUpStep, afterWorkingDays(10)],
  ],
  interview: [
    ["research", writeResearchStep, beforeInterview(2)],
    ["rehearsal", writeRehearsalStep, beforeInterview(1)],
    ["interview", writeInterviewStep, afterInterview(0)],
    ["thank_you", writeThankYouStep, afterInterview(1)],
    ["result", writeResultStep, afterInterview(5)],
  ],
  offer: [
    ["review_offer", writeReviewOfferStep, atStart],
    ["negotiate", writeNegotiateStep, afterWorkingDays(2)],
    ["papers", writePapersStep, afterWorkingDays(4)],
  ],
  hired: [],
}

// Clients choose within days, so a gig is applied for at once and followed up sooner.
const GIG_TEMPLATES: Record<Stage, Template[]> = {
  saved: [
    ["verify", writeVerifyStep, atStart],
    ["show_first", writeShowFirstStep, atStart],
    ["close_gap", writeGapStep, atStart],
    ["screening", writeScreeningStep, atStart],
    ["price", writePriceStep, atStart],
    ["apply", writeApplyStep, atStart],
  ],
  applied: [
    ["follow_up", writeFollowUpStep, afterWorkingDays(2)],
    ["last_follow_up", writeLastFollowUpStep, afterWorkingDays(5)],
  ],
  interview: [
    ["briefing", writeBriefingStep, atStart],
    ["result", writeResultStep, afterWorkingDays(3)],
  ],
  offer: [
    ["scope", writeScopeStep, atStart],
    ["deposit", writeDepositStep, afterWorkingDays(1)],
  ],
  hired: [],
}

/** Leaves room after each stage's steps for those that the person adds. */
const POSITIONS_PER_STAGE = 100

/** Writes and dates the steps of one stage. */
export const generateSteps = (brief: PlanBrief, stage: Stage, dates: StageDates) =>
  (brief.isGig ? GIG_TEMPLATES : JOB_TEMPLATES)[stage].flatMap(
    ([templateKey, write, schedule], index) => {
      const content = write(brief, dates)
      if (!content) return []
      const position = STAGES.indexOf(stage) * POSITIONS_PER_STAGE + index
      return {
        ...content,
        draft: content.draft ?? null,
        templateKey,
        stage,
        position,
        due: schedule(dates),
      }
    },
  )
