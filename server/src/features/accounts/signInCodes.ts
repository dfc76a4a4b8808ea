import { randomInt } from "node:crypto"
import { SIGN_IN_CODE_LENGTH } from "@sekka/contract"
import { subMinutes, subSeconds } from "date-fns"
import { and, eq, gt, lt, lte, sql } from "drizzle-orm"
import type { ServerContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { computeKeyedHash } from "#platform/hashing.ts"
import { InvalidInputError, RateLimitError } from "#platform/http/apiErrors.ts"
import { hashIdentifier } from "./identities.ts"
import { messages } from "./messages.ts"
import { signInCodes } from "./tables.ts"

export const CODE_LIFETIME_MINUTES = 10
const MAX_FAILED_ATTEMPTS = 5

interface Verification {
  identifier: string
  code: string
}

const hashCode = ({ settings }: ServerContext, { identifier, code }: Verification) =>
  computeKeyedHash(settings.secret, "sign-in-code", `${identifier}:${code}`)

const matchesIdentifier = (context: ServerContext, identifier: string) =>
  eq(signInCodes.identifierHash, hashIdentifier(context, identifier))

const createExpiredCodeError = () =>
  new InvalidInputError({ code: messages.expiredCode }, "code_expired")

/** Creates a code that replaces the identifier's previous one, unless the resend timer is running. */
export const createSignInCode = async (context: ServerContext, identifier: string) => {
  const { codeResendSeconds } = context.settings
  const code = String(randomInt(10 ** SIGN_IN_CODE_LENGTH)).padStart(SIGN_IN_CODE_LENGTH, "0")
  const values = {
    codeHash: hashCode(context, { identifier, code }),
    failedAttemptCount: 0,
    sentAt: context.clock.now(),
  }
  const { rowCount } = await context.db
    .insert(signInCodes)
    .values({ identifierHash: hashIdentifier(context, identifier), ...values })
    .onConflictDoUpdate({
      target: signInCodes.identifierHash,
      set: values,
      setWhere: lte(signInCodes.sentAt, subSeconds(values.sentAt, codeResendSeconds)),
    })
  if (rowCount === 0) throw new RateLimitError(codeResendSeconds)
  return code
}

/** Returns whether the code was still there to delete. */
export const deleteSignInCode = async (context: ServerContext, verification: Verification) => {
  const { rowCount } = await context.db
    .delete(signInCodes)
    .where(
      and(
        matchesIdentifier(context, verification.identifier),
        eq(signInCodes.codeHash, hashCode(context, verification)),
      ),
    )
  return rowCount === 1
}

/** One statement checks and counts the attempt, so parallel guesses cannot exceed the limit. */
const assertCodeMatches = async (context: ServerContext, verification: Verification) => {
  const codeHash = hashCode(context, verification)
  const [row] = await context.db
    .update(signInCodes)
    .set({
      failedAttemptCount: sql`${signInCodes.failedAttemptCount} + (${signInCodes.codeHash} <> ${codeHash})::int`,
    })
    .where(
      and(
        matchesIdentifier(context, verification.identifier),
        lt(signInCodes.failedAttemptCount, MAX_FAILED_ATTEMPTS),
        gt(signInCodes.sentAt, subMinutes(context.clock.now(), CODE_LIFETIME_MINUTES)),
      ),
    )
    .returning()
  if (!row) throw createExpiredCodeError()
  if (row.codeHash !== codeHash)
    throw new InvalidInputError({ code: messages.wrongCode }, "code_wrong")
}

/** Spends the code and runs `work` in one transaction. If `work` throws, the code stays usable. */
export const redeemSignInCode = async <Result>(
  context: ServerContext,
  verification: Verification,
  work: (transactionContext: ServerContext) => Promise<Result>,
) => {
  await assertCodeMatches(context, verification)
  return withTransaction(context, async (transactionContext) => {
    if (!(await deleteSignInCode(transactionContext, verification))) throw createExpiredCodeError()
    return work(transactionContext)
  })
}
