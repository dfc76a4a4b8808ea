import type { ChatMessage, Page } from "@sekka/contract"
import { and, asc, desc, eq, gt, lt } from "drizzle-orm"
import { z } from "zod"
import type { DataContext } from "#platform/context.ts"
import { decodeCursor, toPage } from "#platform/http/cursor.ts"
import { getOwnConversation, type ParticipantKey } from "./access.ts"
import { presentMessage } from "./presentMessage.ts"
import { chatMessages } from "./tables.ts"

export const MESSAGE_PAGE_SIZE = 50

const boundsSchema = z.object({ before: z.int32().optional(), after: z.int32().optional() })

type MessageQuery = z.infer<typeof boundsSchema> & { cursor?: string }

/** Pages forwards from `after` if it is given, else backwards. Each page is in ascending order. */
export const listMessages = async (
  context: DataContext,
  participant: ParticipantKey,
  query: MessageQuery = {},
): Promise<Page<ChatMessage>> => {
  const { id, dealState } = await getOwnConversation(context, participant)
  const { before, after } = decodeCursor(boundsSchema, query.cursor) ?? query
  const isForward = after !== undefined
  const rows = await context.db
    .select()
    .from(chatMessages)
    .where(
      and(
        eq(chatMessages.conversationId, id),
        isForward ? gt(chatMessages.sequence, after) : undefined,
        before === undefined ? undefined : lt(chatMessages.sequence, before),
      ),
    )
    .orderBy(isForward ? asc(chatMessages.sequence) : desc(chatMessages.sequence))
    .limit(MESSAGE_PAGE_SIZE + 1)

  const page = toPage(rows, MESSAGE_PAGE_SIZE, ({ sequence }) =>
    isForward ? { before, after: sequence } : { before: sequence },
  )
  const items = page.items.map((message) => presentMessage(message, dealState))
  return { ...page, items: isForward ? items : items.toReversed() }
}
