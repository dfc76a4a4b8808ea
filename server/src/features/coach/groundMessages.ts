import { aboutMeSchema, jobQuerySchema, languageSchema, suggestionSchema } from "@sekka/contract"
import { uniq } from "es-toolkit"
import { z } from "zod"
import { loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import type { ThreadMessageRow } from "#features/threads/tables.ts"
import { presentThreadMessage } from "#features/threads/threadMessages.ts"
import { listQueryChips } from "#language/index.ts"
import type { DataContext } from "#platform/context.ts"

/** Earlier lists keep only their best cards, which keeps a long thread small on mobile data. */
const EARLIER_LIST_LENGTH = 3

const attachmentsSchema = z.object({
  language: languageSchema.nullable().default(null),
  jobs: z
    .array(z.object({ id: z.string(), reason: z.string().nullable().default(null) }))
    .default([]),
  query: jobQuerySchema.nullable().default(null),
  suggestions: z.array(suggestionSchema).default([]),
  aboutMe: aboutMeSchema.nullable().default(null),
})
export type CoachAttachments = z.input<typeof attachmentsSchema>

/** Draws each message's cards from the Job records. An id that the user cannot see is dropped. */
export const groundMessages = async (
  context: DataContext,
  userId: string,
  rows: ThreadMessageRow[],
) => {
  const messages = rows.map((row) => ({ row, ...attachmentsSchema.parse(row.attachments ?? {}) }))
  const latestList = messages.findLast(({ jobs }) => jobs.length > 1)
  const listCitations = (message: (typeof messages)[number]) =>
    message === latestList ? message.jobs : message.jobs.slice(0, EARLIER_LIST_LENGTH)

  const citedIds = uniq(messages.flatMap(listCitations).map(({ id }) => id))
  const jobsById = new Map(
    (await loadVisibleJobs(context, userId, citedIds)).map((job) => [job.id, job]),
  )

  return messages.map((message) => ({
    ...presentThreadMessage(message.row),
    jobs: listCitations(message).flatMap(({ id, reason }) => {
      const job = jobsById.get(id)
      return job ? [{ ...job, reason }] : []
    }),
    lang: message.language,
    query: message.query,
    chips: message.query ? listQueryChips(message.query) : [],
    suggestions: message.suggestions,
    about_me: message.aboutMe,
  }))
}
