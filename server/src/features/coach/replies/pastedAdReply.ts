import type { Job } from "@sekka/contract"
import { createPastedJobs } from "#features/pastedJobs/pastedJobs.ts"
import { InvalidInputError } from "#platform/http/apiErrors.ts"
import type { Reply, Turn } from "../turn.ts"
import { jobMessages } from "../wording/jobMessages.ts"
import {
  FIND_JOBS,
  PASTE_JOB,
  suggestAdvice,
  suggestCorrection,
  suggestFit,
  suggestPractice,
} from "./suggestions.ts"

const suggestForPastedJob = ({ id, scam_signs: scamSigns }: Job) =>
  scamSigns.length > 0
    ? [suggestAdvice("scams"), FIND_JOBS]
    : [suggestCorrection(id), suggestFit(id), suggestPractice({ job_id: id })]

export const replyToPastedAd = async ({ context, user, text }: Turn): Promise<Reply> => {
  try {
    const jobs = await createPastedJobs(context, user.id, text)
    const [scamSign] = jobs.flatMap((job) => job.scam_signs)
    return {
      jobs,
      text: scamSign
        ? jobMessages.scamWarning(scamSign.quote)
        : jobMessages.pastedJobs(jobs.length),
      suggestions: jobs.slice(0, 1).flatMap(suggestForPastedJob),
      state: { listedJobIds: jobs.map(({ id }) => id), focusJobId: null },
    }
  } catch (error) {
    // An unreadable link is part of the conversation: its message asks for the ad's text.
    if (error instanceof InvalidInputError)
      return { text: error.userMessage, suggestions: [PASTE_JOB, FIND_JOBS] }
    throw error
  }
}
