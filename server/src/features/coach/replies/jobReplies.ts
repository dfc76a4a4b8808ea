import {
  findNextStep,
  fitStatusSchema,
  type Job,
  type LocalizedText,
  type Tracker,
} from "@sekka/contract"
import { getVisibleJob } from "#features/jobs/visibleJobs.ts"
import { createPlan } from "#features/plans/createPlan.ts"
import { assessJobFit, type AssessedRequirement } from "#features/requirements/assessJobFit.ts"
import { joinNames } from "#features/requirements/joinNames.ts"
import { saveJob } from "#features/trackers/editTrackers.ts"
import { getTracker } from "#features/trackers/loadTrackers.ts"
import type { Reply, Turn } from "../turn.ts"
import { formatJobName, joinTexts } from "../wording/composeText.ts"
import { jobMessages } from "../wording/jobMessages.ts"
import {
  OPEN_ABOUT_ME,
  OPEN_MY_JOBS,
  suggestFit,
  suggestOpenJob,
  suggestPlan,
  suggestPractice,
  suggestTrackerPlan,
} from "./suggestions.ts"

const MAX_LISTED_REQUIREMENTS = 6
const BULLET = "\n• "

const focusOnJob = (jobId: string) => ({ jobs: [{ id: jobId }], state: { focusJobId: jobId } })

export const describeNextStep = (tracker: Tracker) => {
  const next = findNextStep(tracker)
  return next && jobMessages.nextStep(next.step.text)
}

export const replyWithSavedJob = async ({ context, user }: Turn, jobId: string): Promise<Reply> => {
  await saveJob(context, { userId: user.id, jobId, stage: "saved" })
  const job = await getVisibleJob(context, user.id, jobId)
  return {
    ...focusOnJob(jobId),
    text: jobMessages.saved(formatJobName(job)),
    suggestions: [suggestPlan(jobId), suggestFit(jobId), OPEN_MY_JOBS],
  }
}

export const replyWithPlan = async (
  { context, user, language }: Turn,
  jobId: string,
): Promise<Reply> => {
  const { id: trackerId } = await saveJob(context, { userId: user.id, jobId, stage: "saved" })
  const trackerKey = { userId: user.id, trackerId }
  await createPlan(context, trackerKey)
  const tracker = await getTracker(context, trackerKey, language)
  return {
    ...focusOnJob(jobId),
    text: joinTexts([
      jobMessages.planReady(formatJobName(tracker.job), tracker.plan?.steps.length ?? 0),
      describeNextStep(tracker),
    ]),
    suggestions: [
      suggestTrackerPlan(tracker),
      suggestFit(jobId),
      suggestPractice({ job_id: jobId }),
    ],
  }
}

const listRequirements = (job: Job, requirements: AssessedRequirement[]): LocalizedText =>
  requirements.length === 0
    ? jobMessages.hasNoRequirements(formatJobName(job))
    : joinTexts(
        [
          jobMessages.asksFor(formatJobName(job)),
          ...requirements.slice(0, MAX_LISTED_REQUIREMENTS).map(({ label }) => label),
        ],
        BULLET,
      )

export const replyWithDetails = async (
  { context, user, aboutMe }: Turn,
  jobId: string,
): Promise<Reply> => {
  const job = await getVisibleJob(context, user.id, jobId)
  return {
    ...focusOnJob(jobId),
    text: listRequirements(job, assessJobFit(job, aboutMe)),
    suggestions: [suggestOpenJob(jobId), suggestFit(jobId), suggestPlan(jobId)],
  }
}

const describeFit = (job: Job, requirements: AssessedRequirement[]) => {
  const listLabels = (status: AssessedRequirement["status"]) =>
    requirements.filter((requirement) => requirement.status === status).map(({ label }) => label)
  const metCount = listLabels("met").length
  const statusLines = fitStatusSchema.options
    .filter((status) => listLabels(status).length > 0)
    .map((status) =>
      joinTexts([
        jobMessages.fitHeadings[status],
        joinNames(listLabels(status).slice(0, MAX_LISTED_REQUIREMENTS), "and"),
      ]),
    )
  const summary = joinTexts(
    [jobMessages.fitSummary(formatJobName(job), metCount, requirements.length), ...statusLines],
    BULLET,
  )
  const isStrongFit = metCount > 0 && metCount >= listLabels("missing").length
  return joinTexts([summary, isStrongFit ? jobMessages.strongFit : jobMessages.weakFit], "\n")
}

export const replyWithFit = async (
  { context, user, aboutMe }: Turn,
  jobId: string,
): Promise<Reply> => {
  const job = await getVisibleJob(context, user.id, jobId)
  const requirements = assessJobFit(job, aboutMe)
  const canCompare = aboutMe.education !== "" || aboutMe.skills.length > 0
  return {
    text:
      canCompare && requirements.length > 0
        ? describeFit(job, requirements)
        : joinTexts(
            [
              listRequirements(job, requirements),
              requirements.length > 0 && jobMessages.askForBackground,
            ],
            "\n",
          ),
    jobs: [job],
    suggestions: [suggestPlan(jobId), OPEN_ABOUT_ME, suggestOpenJob(jobId)],
    state: { focusJobId: jobId, pendingQuestion: "background" },
  }
}
