import { isEmailIdentifier, type Language } from "@sekka/contract"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { ApiError, RateLimitError } from "#platform/http/apiErrors.ts"
import { reportError } from "#platform/monitoring/reportError.ts"
import { messages } from "./messages.ts"
import { CODE_LIFETIME_MINUTES, createSignInCode, deleteSignInCode } from "./signInCodes.ts"

const sendSms = async ({ sms, rateLimiter }: ServerContext, to: string, text: string) => {
  if (!sms) throw new ApiError(422, "sms_unavailable", messages.smsUnavailable)
  await rateLimiter.consume("smsOverall", "all").catch((error: unknown) => {
    throw error instanceof RateLimitError
      ? new ApiError(429, "sms_unavailable", messages.smsUnavailable)
      : error
  })
  await sms.send({ to, text })
}

/** Never reads the accounts, so neither its result nor its timing reveals who has one. */
export const sendSignInCode = async (
  context: ServerContext,
  identifier: string,
  language: Language,
) => {
  // A request over the daily cap rolls back, which leaves the previous code usable.
  const code = await withTransaction(context, async (transactionContext) => {
    const newCode = await createSignInCode(transactionContext, identifier)
    await context.rateLimiter.consume("codesPerIdentifier", identifier)
    return newCode
  })

  const text = messages.codeText(code, CODE_LIFETIME_MINUTES)[language]
  try {
    if (isEmailIdentifier(identifier))
      await context.mail.send({ to: identifier, subject: messages.codeSubject[language], text })
    else await sendSms(context, identifier, text)
  } catch (error) {
    // An undelivered code must not hold the resend timer.
    await deleteSignInCode(context, { identifier, code })
    if (error instanceof ApiError) throw error
    reportError(context, error)
    throw new ApiError(503, "delivery_failed", messages.deliveryFailed)
  }
}
