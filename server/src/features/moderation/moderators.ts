import { eq, sql } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import type { DataContext } from "#platform/context.ts"

export const HAS_MODERATOR_ROLE = sql<boolean>`'moderator' = any(${users.roleFlags})`

export const listModerators = ({ db }: DataContext) =>
  db.select({ id: users.id, name: users.name }).from(users).where(HAS_MODERATOR_ROLE)

/** Only the operator's command calls this. No endpoint may. */
export const setModeratorRole = async (
  { db }: DataContext,
  userId: string,
  isModerator: boolean,
) => {
  const otherRoles = sql`array_remove(${users.roleFlags}, 'moderator')`
  await db
    .update(users)
    .set({ roleFlags: isModerator ? sql`array_append(${otherRoles}, 'moderator')` : otherRoles })
    .where(eq(users.id, userId))
}
