import { sql, type SQLWrapper } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"

/** A user id, or a column or expression that holds one. */
type UserReference = string | SQLWrapper

/**
 * SQL: the account is neither suspended, awaiting deletion nor erased. It assumes that the account
 * exists. OFFSET keeps this one probe of users_inactive, where the planner might hash every user.
 */
export const isActiveUser = (userId: UserReference) => sql<boolean>`(not exists (
  select from users inactive_user
  where inactive_user.id = ${userId}
    and (inactive_user.suspended_at is not null or inactive_user.deletion_due_at is not null)
  offset 0))`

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
  const { rowCount } = await db.execute(
    sql`select from users where id = ${userId} and ${isUserVisibleTo(viewerId, userId)}`,
  )
  return rowCount === 1
}
