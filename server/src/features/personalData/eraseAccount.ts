import { idSchema, RETENTION_DAYS } from "@sekka/contract"
import { addDays } from "date-fns"
import { and, eq, isNull, lte } from "drizzle-orm"
import { z } from "zod"
import { hashIdentifier, listIdentifiers } from "#features/accounts/identities.ts"
import { bannedIdentities, users } from "#features/accounts/tables.ts"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { defineTask, enqueueBulkTasks } from "#platform/queue/tasks.ts"

const isErasureDue = ({ clock }: DataContext) =>
  and(lte(users.deletionDueAt, clock.now()), isNull(users.erasedAt))

const banIdentities = async (context: ServerContext, userId: string) => {
  const expiresAt = addDays(context.clock.now(), RETENTION_DAYS.bannedIdentity)
  for (const identifier of await listIdentifiers(context, userId)) {
    await context.db
      .insert(bannedIdentities)
      .values({ identifierHash: hashIdentifier(context, identifier), expiresAt })
      .onConflictDoUpdate({ target: bannedIdentities.identifierHash, set: { expiresAt } })
  }
}

/** One task for each account, so that a failure is retried and holds up no other erasure. */
export const eraseAccountTask = defineTask({
  name: "erase_account",
  payloadSchema: z.object({ userId: idSchema }),
  run: (outerContext, { userId }) =>
    withTransaction(outerContext, async (context) => {
      // Checked again under the lock, because the person may have cancelled since it was queued.
      const [user] = await context.db
        .select()
        .from(users)
        .where(and(eq(users.id, userId), isErasureDue(context)))
        .for("no key update")
      if (!user) return
      if (user.suspendedAt) await banIdentities(context, userId)
      for (const feature of context.features) await feature.erasePersonalData?.(context, userId)
    }),
})

export const queueDueErasures = async (context: DataContext) => {
  const payloads = await context.db
    .select({ userId: users.id })
    .from(users)
    .where(isErasureDue(context))
  await enqueueBulkTasks(context, eraseAccountTask, payloads)
}
