import { RETENTION_DAYS } from "@sekka/contract"
import { addDays } from "date-fns"
import { and, eq, isNull } from "drizzle-orm"
import { revokeAllSessions } from "#features/accounts/sessions.ts"
import { users, type UserRow } from "#features/accounts/tables.ts"
import { announceAccessChange } from "#features/conversations/broadcasts.ts"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { requireFound } from "#platform/http/apiErrors.ts"

/** Throws NotFoundError if a concurrent erasure committed first. */
const setDeletionDueAt = async (
  context: ServerContext,
  userId: string,
  deletionDueAt: Date | null,
) => {
  const [user] = await context.db
    .update(users)
    .set({ deletionDueAt })
    .where(and(eq(users.id, userId), isNull(users.erasedAt)))
    .returning()
  await announceAccessChange(context, userId)
  return requireFound(user)
}

/** A repeated request keeps the first one's date. */
export const requestDeletion = (outerContext: ServerContext, user: UserRow) =>
  withTransaction(outerContext, async (context) => {
    const dueAt = user.deletionDueAt ?? addDays(context.clock.now(), RETENTION_DAYS.deletedAccount)
    const hiddenUser = await setDeletionDueAt(context, user.id, dueAt)
    await revokeAllSessions(context, user.id)
    return hiddenUser
  })

export const cancelDeletion = (context: ServerContext, userId: string) =>
  setDeletionDueAt(context, userId, null)
