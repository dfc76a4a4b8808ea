import {
  hasReachedStage,
  STAGES,
  type JobOutcome,
  type Stage,
  type Tracker,
  type TrackerChanges,
} from "@sekka/contract"
import { compact } from "es-toolkit"
import { updateTracker } from "#features/trackers/editTrackers.ts"
import { getTracker, loadAllTrackers } from "#features/trackers/loadTrackers.ts"
import type { Reply, ReplySuggestion, Turn } from "../turn.ts"
import { namesCompany } from "../understanding/findReferencedJob.ts"
import { formatJobName, joinTexts, toUntranslatedText } from "../wording/composeText.ts"
import {
  CHECKIN_QUESTIONS,
  describeDueDay,
  OUTCOME_RESPONSES,
  trackerMessages,
} from "../wording/trackerMessages.ts"
import { describeNextStep } from "./jobReplies.ts"
import { countDaysUntil } from "./nextStepsReply.ts"
import {
  FIND_JOBS,
  NEXT_STEPS,
  suggestAdvice,
  suggestArchive,
  suggestMove,
  suggestOutcome,
  suggestPractice,
  suggestTrackerPlan,
} from "./suggestions.ts"

const LIKELY_OUTCOMES: Record<Stage, JobOutcome[]> = {
  saved: ["applied", "not_applied", "lost_interest"],
  applied: ["waiting", "invited", "rejected"],
  interview: ["went_well", "went_badly", "offered"],
  offer: ["hired", "lost_interest"],
  hired: [],
}

const STAGE_AFTER_OUTCOME: Partial<Record<JobOutcome, Stage>> = {
  applied: "applied",
  invited: "interview",
  offered: "offer",
  hired: "hired",
}

const suggestHelpForStage = (stage: Stage, jobId?: string): ReplySuggestion[] =>
  ({
    saved: [suggestAdvice("cover_letter"), suggestAdvice("cv")],
    applied: [suggestAdvice("no_reply"), FIND_JOBS],
    interview: [suggestPractice({ job_id: jobId }), suggestAdvice("interview")],
    offer: [suggestAdvice("negotiation"), suggestAdvice("contract")],
    hired: [suggestAdvice("papers"), suggestAdvice("contract")],
  })[stage]

export const askAboutTracker = (turn: Turn, tracker: Tracker): Reply => {
  const { stage, interview_date: interviewDate, job } = tracker
  const daysAhead =
    stage === "interview" && interviewDate ? countDaysUntil(turn, interviewDate) : -1
  const state = { focusJobId: job.id, pendingQuestion: "job_outcome" } as const
  const help = suggestHelpForStage(stage, job.id)
  if (daysAhead >= 0) {
    return {
      state,
      text: trackerMessages.interviewAhead(formatJobName(job), describeDueDay(daysAhead)),
      suggestions: [...help, suggestTrackerPlan(tracker)],
    }
  }
  return {
    state,
    text: CHECKIN_QUESTIONS[stage](formatJobName(job)),
    suggestions: [
      ...LIKELY_OUTCOMES[stage].map((outcome) => suggestOutcome(tracker, outcome)),
      ...help,
    ],
  }
}

/** Returns the trackers that the news could be about: one if the message or the thread says which. */
const listCandidateTrackers = async (
  { context, user, language, state, text }: Turn,
  outcome: JobOutcome,
) => {
  const trackers = (await loadAllTrackers(context, user.id, language)).filter(
    ({ archived }) => !archived,
  )
  const identified =
    trackers.find(({ job }) => namesCompany(text, job)) ??
    trackers.find(({ job }) => job.id === state.focusJobId)
  if (identified) return [identified]
  const nextStage = STAGE_AFTER_OUTCOME[outcome] ?? "hired"
  return trackers
    .filter(({ stage }) => !hasReachedStage(stage, nextStage))
    .sort((first, second) => STAGES.indexOf(second.stage) - STAGES.indexOf(first.stage))
}

const suggestAfterOutcome = (outcome: JobOutcome, tracker: Tracker | undefined) => {
  if (outcome === "rejected" || outcome === "lost_interest") {
    return compact([
      tracker && suggestArchive(tracker),
      FIND_JOBS,
      outcome === "rejected" ? suggestAdvice("rejection") : NEXT_STEPS,
    ])
  }
  const stage = STAGE_AFTER_OUTCOME[outcome] ?? tracker?.stage ?? "applied"
  const trackerAction =
    tracker &&
    (hasReachedStage(tracker.stage, stage)
      ? suggestTrackerPlan(tracker)
      : suggestMove(tracker, stage))
  return compact([trackerAction, ...suggestHelpForStage(stage, tracker?.job_id)])
}

/** Responds to news about a job. It only proposes a change; the person's tap makes it. */
export const replyToOutcome = async (
  turn: Turn,
  outcome: JobOutcome,
  trackerId?: string,
): Promise<Reply> => {
  const trackers = trackerId
    ? [await getTracker(turn.context, { userId: turn.user.id, trackerId }, turn.language)]
    : await listCandidateTrackers(turn, outcome)
  if (trackers.length > 1) {
    return {
      text: trackerMessages.whichJob,
      suggestions: trackers.map((tracker) =>
        suggestOutcome(
          tracker,
          outcome,
          toUntranslatedText(tracker.job.company ?? tracker.job.title),
        ),
      ),
    }
  }
  const [tracker] = trackers
  const isNewSubject = tracker && tracker.job_id !== turn.state.focusJobId
  return {
    text: OUTCOME_RESPONSES[outcome],
    jobs: isNewSubject ? [tracker.job] : [],
    suggestions: suggestAfterOutcome(outcome, tracker),
    state: tracker && { focusJobId: tracker.job_id },
  }
}

export const replyWithTrackerChange = async (
  { context, user, language }: Turn,
  trackerId: string,
  changes: TrackerChanges,
): Promise<Reply> => {
  const trackerKey = { userId: user.id, trackerId }
  await updateTracker(context, trackerKey, changes)
  if (changes.archived)
    return {
      text: trackerMessages.archived,
      suggestions: [FIND_JOBS, NEXT_STEPS],
      state: { focusJobId: null },
    }

  const tracker = await getTracker(context, trackerKey, language)
  return {
    text: joinTexts([trackerMessages.moved, describeNextStep(tracker)]),
    suggestions: [
      suggestTrackerPlan(tracker),
      ...suggestHelpForStage(tracker.stage, tracker.job_id),
    ],
    state: { focusJobId: tracker.job_id },
  }
}
