import type { User } from "@sekka/contract"
import { createRequiredContext } from "#utils/createRequiredContext.ts"

/** The signed-in account, from the `getMe` query. Available on every screen after sign-in. */
export const [CurrentUserContext, useCurrentUser] =
  createRequiredContext<User>("CurrentUserContext")
