import type {
  AdviceTopic,
  CoachCommand,
  JobOutcome,
  JobQuery,
  LocalizedText,
  Stage,
  SuggestionAction,
  Tracker,
} from "@sekka/contract"
import type { ReplySuggestion } from "../turn.ts"
import { ADVICE } from "../wording/advice.ts"
import { MOVE_LABELS, OUTCOME_LABELS } from "../wording/trackerMessages.ts"

const suggestAction = (label: LocalizedText, action: SuggestionAction): ReplySuggestion => ({
  label,
  action,
})

export const suggestCommand = (label: LocalizedText, command: CoachCommand) =>
  suggestAction(label, { type: "send", command })

export const FIND_JOBS = suggestCommand(
  { en: "Find jobs", ar: "دوّر على شغل" },
  { type: "start_search" },
)
export const MORE_JOBS = suggestCommand({ en: "Show more", ar: "ورّيني كمان" }, { type: "more" })
export const NEXT_STEPS = suggestCommand(
  { en: "What's next?", ar: "أعمل إيه دلوقتي؟" },
  { type: "next_steps" },
)
export const PASTE_JOB = suggestAction(
  { en: "Paste a job", ar: "الزق إعلان شغل" },
  { type: "paste_job" },
)
export const OPEN_MY_JOBS = suggestAction(
  { en: "Open My jobs", ar: "افتح «وظايفي»" },
  { type: "open_my_jobs" },
)
export const OPEN_ABOUT_ME = suggestAction(
  { en: "Edit About me", ar: "عدّل «عنّي»" },
  { type: "open_about_me" },
)
export const OPEN_HIRE_ASSISTANT = suggestAction(
  { en: "Switch to Hire", ar: "حوّل على «بوظّف»" },
  { type: "open_hire_assistant" },
)

export const suggestSearch = (label: LocalizedText, query: JobQuery) =>
  suggestCommand(label, { type: "search", query })

export const suggestTheseJobs = (query: JobQuery) =>
  suggestSearch({ en: "Show these jobs", ar: "ورّيني الوظايف دي" }, query)

export const suggestPay = (query: JobQuery) =>
  suggestCommand({ en: "What does it pay?", ar: "المرتبات كام؟" }, { type: "pay", query })

export const suggestAdvice = (topic: AdviceTopic) =>
  suggestCommand(ADVICE[topic].label, { type: "advice", topic })

export const suggestPlan = (jobId: string) =>
  suggestCommand({ en: "Plan this job", ar: "اعمل لها خطة" }, { type: "plan", job_id: jobId })

export const suggestFit = (jobId: string) =>
  suggestCommand({ en: "Do I fit this?", ar: "أنفع للوظيفة دي؟" }, { type: "fit", job_id: jobId })

export const suggestFirstFit = (jobId: string) =>
  suggestCommand(
    { en: "Do I fit the first one?", ar: "أنفع لأول واحدة؟" },
    { type: "fit", job_id: jobId },
  )

export const suggestOpenJob = (jobId: string) =>
  suggestAction(
    { en: "Read the full ad", ar: "شوف الإعلان كامل" },
    { type: "open_job", job_id: jobId },
  )

export const suggestCorrection = (jobId: string) =>
  suggestAction(
    { en: "Correct the details", ar: "عدّل التفاصيل" },
    { type: "edit_pasted_job", job_id: jobId },
  )

export const suggestPractice = (subject: { job_id?: string; role?: string } = {}) =>
  suggestAction(
    { en: "Practise interview", ar: "اتمرّن على المقابلة" },
    { type: "practice", ...subject },
  )

/** Opens the tracker's plan, or offers to make one if it has none. */
export const suggestTrackerPlan = ({ id, job_id: jobId, plan }: Tracker) =>
  plan
    ? suggestAction(
        { en: "Open the plan", ar: "افتح الخطة" },
        { type: "open_plan", tracker_id: id },
      )
    : suggestPlan(jobId)

export const suggestOutcome = (
  { id }: Tracker,
  outcome: JobOutcome,
  label = OUTCOME_LABELS[outcome],
) => suggestCommand(label, { type: "outcome", outcome, tracker_id: id })

export const suggestMove = ({ id }: Tracker, stage: Stage) =>
  suggestCommand(MOVE_LABELS[stage], { type: "move_stage", tracker_id: id, stage })

export const suggestArchive = ({ id }: Tracker) =>
  suggestCommand({ en: "Archive it", ar: "ودّيها الأرشيف" }, { type: "archive", tracker_id: id })
