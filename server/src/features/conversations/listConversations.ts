import { PAGE_SIZE } from "@sekka/contract"
import { and, count, eq, gt, isNotNull, ne, or, sql } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { jobs } from "#features/jobs/tables.ts"
import { foldText } from "#language/index.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { defineKeyset } from "#platform/database/keyset.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { toPage } from "#platform/http/cursor.ts"
import { hasParticipant } from "./access.ts"
import { loadConversations } from "./loadConversations.ts"
import { conversations, participants } from "./tables.ts"

const keyset = defineKeyset([conversations.updatedAt, conversations.id])

/** Message text is not searched, because matches would reveal a masked contact digit by digit. */
const findMatchingIds = async ({ db }: DataContext, userId: string, searchText: string) => {
  const rows = await db
    .select({
      id: conversations.id,
      text: sql<string>`concat_ws(' ', ${users.name}, ${jobs.title},
        ${conversations.service} ->> 'name', ${conversations.dealTerms} ->> 'scope')`,
    })
    .from(conversations)
    .innerJoin(
      participants,
      and(eq(participants.conversationId, conversations.id), ne(participants.userId, userId)),
    )
    .innerJoin(users, eq(users.id, participants.userId))
    .leftJoin(jobs, eq(jobs.id, conversations.jobId))
    .where(hasParticipant(userId))

  const words = foldText(searchText).split(/\s+/)
  const isMatch = (text: string) => words.every((word) => text.includes(word))
  return rows.filter(({ text }) => isMatch(foldText(text))).map(({ id }) => id)
}

export const listConversations = async (
  context: ServerContext,
  userId: string,
  { q: searchText, cursor }: { q?: string; cursor?: string },
) => {
  const matchingIds = searchText ? await findMatchingIds(context, userId, searchText) : undefined
  const rows = await context.db
    .select({ id: conversations.id, updatedAt: conversations.updatedAt })
    .from(conversations)
    .where(
      and(
        hasParticipant(userId),
        or(gt(conversations.lastSequence, 0), isNotNull(conversations.jobId)),
        matchingIds && sql`${conversations.id} = any(${sql.param(matchingIds)})`,
        keyset.isAfter(cursor),
      ),
    )
    .orderBy(...keyset.ordering)
    .limit(PAGE_SIZE + 1)

  const page = toPage(rows, PAGE_SIZE, ({ updatedAt, id }) => [updatedAt, id])
  const conversationIds = page.items.map(({ id }) => id)
  return { ...page, items: await loadConversations(context, userId, conversationIds) }
}

export const countUnreadConversations = async ({ db }: DataContext, userId: string) => {
  const rows = await db
    .select({ count: count() })
    .from(participants)
    .innerJoin(conversations, eq(conversations.id, participants.conversationId))
    .where(
      and(
        eq(participants.userId, userId),
        gt(conversations.lastSequence, participants.readSequence),
      ),
    )
  return getOnlyRow(rows).count
}
