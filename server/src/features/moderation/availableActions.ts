import { moderationActionSchema, type ModerationAction } from "@sekka/contract"
import { and, eq, isNull } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import type { DataContext } from "#platform/context.ts"
import type { ReportRow } from "./tables.ts"
import { isPublicItemType, TAKE_DOWN_HANDLERS } from "./takeDowns.ts"

/** Each is null where the sanction cannot apply: no account, or no public item. */
interface Sanctions {
  isSuspended: boolean | null
  isTakenDown: boolean | null
}

const isUserSuspended = async ({ db }: DataContext, userId: string) => {
  const [user] = await db
    .select()
    .from(users)
    .where(and(eq(users.id, userId), isNull(users.erasedAt)))
  return user ? user.suspendedAt !== null : null
}

/** Reads what is in force now against a report's target and item, whichever report imposed it. */
export const loadSanctions = async (
  context: DataContext,
  { targetUserId, itemType, itemId }: ReportRow,
): Promise<Sanctions> => ({
  isSuspended: targetUserId ? await isUserSuspended(context, targetUserId) : null,
  isTakenDown: isPublicItemType(itemType)
    ? await TAKE_DOWN_HANDLERS[itemType].isTakenDown(context, itemId)
    : null,
})

export const listAvailableActions = (
  report: ReportRow,
  { isSuspended, isTakenDown }: Sanctions,
) => {
  const isOpen = report.resolvedAt === null
  const availability: Record<ModerationAction, boolean> = {
    dismiss: isOpen,
    warn: isOpen && isSuspended !== null,
    take_down: isOpen && isTakenDown !== null,
    suspend: isOpen && isSuspended !== null,
    reinstate: !isOpen && isSuspended === true,
    restore: !isOpen && isTakenDown === true,
  }
  return moderationActionSchema.options.filter((action) => availability[action])
}
