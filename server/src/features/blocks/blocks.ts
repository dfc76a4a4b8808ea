import { idSchema, PAGE_SIZE } from "@sekka/contract"
import { and, desc, eq, sql } from "drizzle-orm"
import { z } from "zod"
import { users } from "#features/accounts/tables.ts"
import { announceAccessChange } from "#features/conversations/broadcasts.ts"
import { loadPeople } from "#features/freelancers/loadPeople.ts"
import type { ServerContext } from "#platform/context.ts"
import { InvalidInputError, NotFoundError } from "#platform/http/apiErrors.ts"
import { cursorInstantSchema, decodeCursor, toPage } from "#platform/http/cursor.ts"
import { messages } from "./messages.ts"
import { blocks } from "./tables.ts"

const cursorSchema = z.tuple([cursorInstantSchema, idSchema])

export const blockUser = async (context: ServerContext, blockerId: string, blockedId: string) => {
  const { db, clock } = context
  const [blocked] = await db.select({ id: users.id }).from(users).where(eq(users.id, blockedId))
  if (!blocked) throw new NotFoundError()
  if (blocked.id === blockerId) throw new InvalidInputError({ user_id: messages.cannotBlockSelf })
  await db
    .insert(blocks)
    .values({ blockerId, blockedId, createdAt: clock.now() })
    .onConflictDoNothing()
  await announceAccessChange(context, blockerId, blockedId)
}

export const unblockUser = async (context: ServerContext, blockerId: string, blockedId: string) => {
  await context.db
    .delete(blocks)
    .where(and(eq(blocks.blockerId, blockerId), eq(blocks.blockedId, blockedId)))
  await announceAccessChange(context, blockerId, blockedId)
}

export const listBlocks = async (context: ServerContext, blockerId: string, cursor?: string) => {
  const position = decodeCursor(cursorSchema, cursor)
  const rows = await context.db
    .select()
    .from(blocks)
    .where(
      and(
        eq(blocks.blockerId, blockerId),
        position ? sql`(${blocks.createdAt}, ${blocks.blockedId}) < ${position}` : undefined,
      ),
    )
    .orderBy(desc(blocks.createdAt), desc(blocks.blockedId))
    .limit(PAGE_SIZE + 1)
  const page = toPage(rows, PAGE_SIZE, (row) => [row.createdAt, row.blockedId])
  const getPerson = await loadPeople(
    context,
    page.items.map((row) => row.blockedId),
  )
  return {
    ...page,
    items: page.items.map((row) => ({
      blocker_id: row.blockerId,
      blocked_id: row.blockedId,
      person: getPerson(row.blockedId),
      created_at: row.createdAt,
    })),
  }
}
