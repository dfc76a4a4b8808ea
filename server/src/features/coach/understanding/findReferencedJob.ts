import type { Job } from "@sekka/contract"
import { loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import { isStopWord, splitWords } from "#language/index.ts"
import type { Turn } from "../turn.ts"
import type { MessageReading } from "./readMessage.ts"

/** Whether `text` has the first two distinctive words of the job's company name. */
export const namesCompany = (text: string, { company }: Job) => {
  const words = splitWords(text)
  const companyWords = splitWords(company ?? "")
    .filter((word) => !isStopWord(word))
    .slice(0, 2)
  return companyWords.length > 0 && companyWords.every((word) => words.includes(word))
}

/** Resolves "the second one", "the Delta Foods job" or "this one" to the id of a job shown earlier. */
export const findReferencedJobId = async (
  { context, user, state }: Turn,
  { listIndex, text }: MessageReading,
) => {
  if (listIndex !== null) return state.listedJobIds.at(listIndex)
  const listedJobs = await loadVisibleJobs(context, user.id, state.listedJobIds)
  return (
    listedJobs.find((job) => namesCompany(text, job))?.id ?? state.focusJobId ?? listedJobs[0]?.id
  )
}
