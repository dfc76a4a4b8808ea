import { endpoints } from "@sekka/contract"
import { withTransaction } from "#platform/database/transaction.ts"
import { defineRoute } from "#platform/http/route.ts"
import { attachIdentity, findUserByIdentifier } from "./identities.ts"
import { sendSignInCode } from "./sendSignInCode.ts"
import { createSession, revokeAllSessions, revokeSession } from "./sessions.ts"
import { redeemSignInCode } from "./signInCodes.ts"
import { createUser, presentUser, updateUser } from "./users.ts"

export const accountRoutes = [
  defineRoute(endpoints.requestSignInCode, async (context, { body, language, clientAddress }) => {
    await context.rateLimiter.consume("codesPerAddress", clientAddress)
    await sendSignInCode(context, body.identifier, language)
    return { resend_after_seconds: context.settings.codeResendSeconds }
  }),

  defineRoute(endpoints.createSession, (context, { body, language }) =>
    redeemSignInCode(context, body, async (transactionContext) => {
      const { identifier, birth_date: birthDate, lang = language } = body
      const user =
        (await findUserByIdentifier(transactionContext, identifier)) ??
        (await createUser(transactionContext, { identifier, birthDate, lang }))
      return {
        token: await createSession(transactionContext, user.id),
        user: await presentUser(transactionContext, user),
      }
    }),
  ),

  defineRoute(endpoints.deleteSession, async (context, { sessionId }) => {
    await revokeSession(context, sessionId)
    return {}
  }),

  defineRoute(endpoints.deleteAllSessions, async (context, { user }) => {
    await revokeAllSessions(context, user.id)
    return {}
  }),

  defineRoute(endpoints.getMe, (context, { user }) => presentUser(context, user)),

  defineRoute(endpoints.updateMe, (context, { user, body }) =>
    withTransaction(context, async (transactionContext) => {
      const updatedUser = await updateUser(transactionContext, user, body)
      if (body.name ?? body.city) {
        for (const { handleUserChange } of context.features)
          await handleUserChange?.(transactionContext, user.id)
      }
      return presentUser(transactionContext, updatedUser)
    }),
  ),

  defineRoute(endpoints.addIdentity, async (context, { user, body }) => {
    await redeemSignInCode(context, body, (transactionContext) =>
      attachIdentity(transactionContext, user.id, body.identifier),
    )
    return presentUser(context, user)
  }),
]
