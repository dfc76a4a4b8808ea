import { sql, type SQLWrapper } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"

/** A user id, or a column or expression that holds one. */
type UserReference = string | SQLWrapper

/** SQL: the account is neither suspended, awaiting deletion nor erased. */
export const isActiveUser = (userId: UserReference) => sql<boolean>`exists (
  select from users active_user
  where active_user.id = ${userId}
    and active_user.suspended_at is null and active_user.deletion_due_at is null)`

/** SQL: either user has blocked the other. */
export const hasBlockBetween = (
  firstId: UserReference,
  secondId: UserReference,
) => sql<boolean>`exists (
  select from blocks pair_block
  where (pair_block.blocker_id = ${firstId} and pair_block.blocked_id = ${secondId})
     or (pair_block.blocker_id = ${secondId} and pair_block.blocked_id = ${firstId}))`

/** SQL: the one rule for whether a viewer may see a person, and anything that person published. */
export const isUserVisibleTo = (viewerId: UserReference, userId: UserReference) =>
  sql<boolean>`(${isActiveUser(userId)} and not ${hasBlockBetween(viewerId, userId)})`

export const canSeeUser = async ({ db }: DataContext, viewerId: string, userId: string) => {
  const { rowCount } = await db.execute(sql`select where ${isUserVisibleTo(viewerId, userId)}`)
  return rowCount === 1
}
