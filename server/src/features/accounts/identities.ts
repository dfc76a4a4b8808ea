import { and, eq, gt } from "drizzle-orm"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { computeKeyedHash } from "#platform/hashing.ts"
import { ApiError, InvalidInputError } from "#platform/http/apiErrors.ts"
import { messages } from "./messages.ts"
import { bannedIdentities, identities, users } from "./tables.ts"

export const hashIdentifier = ({ settings }: ServerContext, identifier: string) =>
  computeKeyedHash(settings.secret, "identifier", identifier)

export const findUserByIdentifier = async ({ db }: DataContext, identifier: string) => {
  const [row] = await db
    .select({ user: users })
    .from(identities)
    .innerJoin(users, eq(users.id, identities.userId))
    .where(eq(identities.identifier, identifier))
  return row?.user
}

export const listIdentifiers = async ({ db }: DataContext, userId: string) => {
  const rows = await db
    .select()
    .from(identities)
    .where(eq(identities.userId, userId))
    .orderBy(identities.verifiedAt)
  return rows.map((row) => row.identifier)
}

/** Lets a verified `identifier` sign in to the account. */
export const attachIdentity = async (
  context: ServerContext,
  userId: string,
  identifier: string,
) => {
  const { db, clock } = context
  const banCount = await db.$count(
    bannedIdentities,
    and(
      eq(bannedIdentities.identifierHash, hashIdentifier(context, identifier)),
      gt(bannedIdentities.expiresAt, clock.now()),
    ),
  )
  if (banCount > 0) throw new ApiError(403, "identity_banned", messages.suspended)

  await db
    .insert(identities)
    .values({ identifier, userId, verifiedAt: clock.now() })
    .onConflictDoNothing()
  const owner = await findUserByIdentifier(context, identifier)
  if (owner?.id !== userId)
    throw new InvalidInputError({ identifier: messages.identityTaken }, "identity_taken")
}
