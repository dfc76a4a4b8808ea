import { COACH_BUSY_MESSAGE, findContacts, idSchema, type Job } from "@sekka/contract"
import { pick, uniq } from "es-toolkit"
import { z } from "zod"
import { loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import { listRecentMessages } from "#features/threads/threadMessages.ts"
import { hasSubject, parseJobQuery } from "#language/index.ts"
import { toStorableText } from "#platform/database/storableText.ts"
import { ApiError } from "#platform/http/apiErrors.ts"
import { askModel, MODEL_LANGUAGE_NAMES } from "#platform/model/askModel.ts"
import type { Reply, Turn } from "../turn.ts"
import { toUntranslatedText } from "../wording/composeText.ts"
import { OUT_OF_SCOPE, UNVERIFIED_ANSWER } from "../wording/smallTalk.ts"
import { GENERAL_SUGGESTIONS } from "./generalReplies.ts"
import { replyWithSearch } from "./searchReplies.ts"

// Small self-hosted models often have a context of 2,048 tokens.
const HISTORY_MESSAGE_COUNT = 4
const CONTEXT_JOB_COUNT = 5
const EXCERPT_LENGTH = 240

const modelAnswerSchema = z.object({
  job_title: z.string().max(80),
  answer: z.string().max(900),
  job_ids: z.array(z.string()).max(CONTEXT_JOB_COUNT),
})

const createInstructions = ({
  language,
}: Turn) => `You are a warm, brief career coach for people in Egypt.
Respond to "message". Return JSON with these fields:
- job_title: if the person is describing work they want to find, its usual English job title; otherwise "".
- answer: at most four sentences in ${MODEL_LANGUAGE_NAMES[language]}. If the message is not about work or careers, say that you cannot help with it.
- job_ids: the ids from "jobs" that your answer is about, or [].
Never mention a vacancy, salary or link that is not in the data. You cannot apply, send or hire, so never say that you did.`

const loadPromptData = async ({ context, user, threadId, state, text, aboutMe }: Turn) => {
  const history = threadId ? await listRecentMessages(context, threadId, HISTORY_MESSAGE_COUNT) : []
  const jobIds = uniq([state.focusJobId ?? [], state.listedJobIds].flat()).slice(
    0,
    CONTEXT_JOB_COUNT,
  )
  const jobs = await loadVisibleJobs(context, user.id, jobIds)
  return {
    person: {
      ...pick(aboutMe, ["education", "experience_years"]),
      skills: aboutMe.skills.map(({ name }) => name.en),
    },
    jobs: jobs.map((job) => ({
      ...pick(job, ["id", "title", "company"]),
      ad: job.description.slice(0, EXCERPT_LENGTH),
    })),
    history: history.map((message) => ({
      role: message.role,
      text: message.text.slice(0, EXCERPT_LENGTH),
    })),
    message: text,
  }
}

const canBeOffered = (job: Job) => job.status === "open" && job.eligibility !== "ineligible"

/** Answers a turn that the built-in coach did not understand. */
export const replyToUnknown = async (turn: Turn): Promise<Reply> => {
  const { context, user } = turn
  if (!context.model) return { text: OUT_OF_SCOPE, suggestions: GENERAL_SUGGESTIONS }

  const output = await askModel(context, user.id, {
    instructions: createInstructions(turn),
    data: await loadPromptData(turn),
    outputSchema: modelAnswerSchema,
  })
  const query = parseJobQuery(output?.job_title ?? "")
  if (hasSubject(query)) return replyWithSearch(turn, query)
  if (!output?.answer.trim()) throw new ApiError(503, "coach_busy", COACH_BUSY_MESSAGE)

  const citedIds = uniq(output.job_ids)
  const wellFormedIds = citedIds.filter((id) => idSchema.safeParse(id).success)
  const jobs = (await loadVisibleJobs(context, user.id, wellFormedIds)).filter(canBeOffered)
  // An answer that cites an invented job describes it too, and a contact in it came from an ad.
  const isGrounded = jobs.length === citedIds.length && findContacts(output.answer).length === 0
  return {
    jobs,
    text: isGrounded ? toUntranslatedText(toStorableText(output.answer)) : UNVERIFIED_ANSWER,
    suggestions: GENERAL_SUGGESTIONS,
    state: jobs[0] && { focusJobId: jobs[0].id },
  }
}
