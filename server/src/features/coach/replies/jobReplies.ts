import {
  findNextStep,
  fitStatusSchema,
  type Job,
  type LocalizedText,
  type Tracker,
} from "@sekka/contract"
import { maxBy, meanBy } from "es-toolkit"
import { getVisibleJob, loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import { createPlan } from "#features/plans/createPlan.ts"
import { assessJobFit, type AssessedRequirement } from "#features/requirements/assessJobFit.ts"
import { joinNames } from "#features/requirements/joinNames.ts"
import { saveJob } from "#features/trackers/editTrackers.ts"
import { getTracker } from "#features/trackers/loadTrackers.ts"
import type { Reply, Turn } from "../turn.ts"
import { formatJobName, joinTexts } from "../wording/composeText.ts"
import { jobMessages } from "../wording/jobMessages.ts"
import {
  FIND_JOBS,
  OPEN_ABOUT_ME,
  OPEN_MY_JOBS,
  PASTE_JOB,
  suggestFit,
  suggestOpenJob,
  suggestPlan,
  suggestPractice,
  suggestTrackerPlan,
} from "./suggestions.ts"

const MAX_LISTED_REQUIREMENTS = 6
const BULLET = "\n• "

export const MISSING_JOB_REPLY: Reply = {
  text: jobMessages.missingJob,
  suggestions: [FIND_JOBS, PASTE_JOB],
}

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

/** Picks the listed job with the largest share of requirements met. Ties keep the search's order. */
export const replyWithBestFit = async (turn: Turn): Promise<Reply> => {
  const jobs = await loadVisibleJobs(turn.context, turn.user.id, turn.state.listedJobIds)
  const getMetShare = (job: Job) =>
    meanBy(assessJobFit(job, turn.aboutMe), ({ status }) => Number(status === "met")) || 0
  const bestJob = maxBy(
    jobs.filter(({ scam_signs: scamSigns }) => scamSigns.length === 0),
    getMetShare,
  )
  if (!bestJob) return MISSING_JOB_REPLY
  const reply = await replyWithFit(turn, bestJob.id)
  return { ...reply, text: joinTexts([jobMessages.bestFit, reply.text], "\n") }
}
