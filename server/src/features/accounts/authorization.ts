import type { Access } from "@sekka/contract"
import type { DataContext } from "#platform/context.ts"
import { ApiError } from "#platform/http/apiErrors.ts"
import { messages } from "./messages.ts"
import { findSession } from "./sessions.ts"
import type { UserRow } from "./tables.ts"

type SignedInAccess = Exclude<Access, "public">

export const assertAccess = (user: UserRow, access: SignedInAccess) => {
  if (access === "session") return
  if (user.suspendedAt) throw new ApiError(403, "suspended", messages.suspended)
  if (user.deletionDueAt) throw new ApiError(403, "deletion_pending", messages.deletionPending)
  if (access === "moderator" && !user.roleFlags.includes("moderator"))
    throw new ApiError(403, "moderators_only", messages.moderatorsOnly)
}

/** Returns the token's session, or throws 401 without one and 403 if it lacks `access`. */
export const authorizeSession = async (
  context: DataContext,
  token: string | undefined,
  access: SignedInAccess,
) => {
  const session = token ? await findSession(context, token) : undefined
  if (!session) throw new ApiError(401, "signed_out", messages.signedOut)
  assertAccess(session.user, access)
  return session
}
