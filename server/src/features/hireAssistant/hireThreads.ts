import type { HireMessageInput, Language, NeedGroup } from "@sekka/contract"
import { sortBy, uniqBy } from "es-toolkit"
import type { UserRow } from "#features/accounts/tables.ts"
import { listRecentMessages, saveTurn } from "#features/threads/threadMessages.ts"
import { getOwnThread, presentThread } from "#features/threads/threads.ts"
import type { ServerContext } from "#platform/context.ts"
import { composeReply } from "./answering/composeReply.ts"
import { removeFilter } from "./filters.ts"
import { EMPTY_REQUEST } from "./hireRequest.ts"
import { presentHireMessage } from "./presentHireMessage.ts"
import { threadStateSchema } from "./storedReply.ts"
import { understandMessage, type Understanding } from "./understanding/understandMessage.ts"

const SHOWN_MESSAGE_COUNT = 30

/** Takes the first of each group, then the second of each, and so on. */
const interleaveGroups = (groups: NeedGroup[]) => {
  const entries = groups.flatMap(({ freelancers }) =>
    freelancers.map(({ user_id, reason }, rank) => ({ user_id, reason, rank })),
  )
  return uniqBy(sortBy(entries, ["rank"]), (entry) => entry.user_id)
}

/** One turn of the assistant. Its only write is to the hirer's own thread. */
export const answerHireMessage = async (
  context: ServerContext,
  hirer: UserRow,
  { text, thread_id: threadId, removed_filter: removedFilter }: HireMessageInput,
  defaultLanguage: Language,
) => {
  const thread = threadId ? await getOwnThread(context, hirer.id, threadId, ["hire"]) : undefined
  const previous = threadStateSchema.safeParse(thread?.state).data ?? {
    request: EMPTY_REQUEST,
    language: defaultLanguage,
  }
  const understanding: Understanding =
    removedFilter && previous.request.needs.length > 0
      ? { ...previous, intent: "search", request: removeFilter(previous.request, removedFilter) }
      : await understandMessage(context, hirer.id, text, previous)

  const reply = await composeReply(context, hirer, understanding)
  const { request, language } = reply.attachments
  const row = await saveTurn(
    context,
    {
      id: threadId,
      userId: hirer.id,
      kind: "hire",
      title: request.needs[0]?.sourceText ?? thread?.title ?? text,
      state: { request, language },
    },
    [
      { role: "user", text },
      { role: "assistant", ...reply },
    ],
  )

  const message = await presentHireMessage(context, hirer.id, row)
  return { ...message, thread_id: row.threadId, freelancers: interleaveGroups(message.groups) }
}

export const getHireThread = async (context: ServerContext, hirerId: string, threadId: string) => {
  const thread = await getOwnThread(context, hirerId, threadId, ["hire"])
  const messages = []
  for (const row of await listRecentMessages(context, threadId, SHOWN_MESSAGE_COUNT))
    messages.push(await presentHireMessage(context, hirerId, row))
  return { ...presentThread(thread), messages }
}
