import { eq } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { announceAccessChange } from "#features/conversations/broadcasts.ts"
import type { ServerContext } from "#platform/context.ts"

/** Sessions are kept, so that the person can read the reason, export their data or delete it. */
export const suspendUser = async (context: ServerContext, userId: string, reason: string) => {
  await context.db
    .update(users)
    .set({ suspendedAt: context.clock.now(), suspensionReason: reason })
    .where(eq(users.id, userId))
  context.afterCommit(() => context.realtime.disconnectUser(userId))
  await announceAccessChange(context, userId)
}

export const reinstateUser = async (context: ServerContext, userId: string) => {
  await context.db
    .update(users)
    .set({ suspendedAt: null, suspensionReason: null })
    .where(eq(users.id, userId))
  await announceAccessChange(context, userId)
}
