import type { Acknowledgement, Language } from "@sekka/contract"
import { isFunction, noop } from "es-toolkit"
import type { z } from "zod"
import { getUser } from "#features/accounts/users.ts"
import type { ServerContext } from "../context.ts"
import { toStorableFields } from "../database/storableText.ts"
import { parseInput, RateLimitError, type ApiError } from "../http/apiErrors.ts"
import { toApiError } from "../http/errorHandler.ts"
import type { UserSocket } from "./realtime.ts"

/** Bounds the memory that one socket's unhandled events can hold. */
export const MAX_QUEUED_EVENTS = 1_000
const FULL_QUEUE_RETRY_SECONDS = 5

const toRefusal = (error: ApiError, language: Language) => ({
  ok: false as const,
  status: error.status,
  ...error.toBody(language),
})

/**
 * Returns a function that turns a handler into an event listener for `socket`. Listeners validate
 * their payload, run one at a time in order of arrival, and acknowledge refusals like HTTP errors.
 */
export const createListenerFactory = (context: ServerContext, socket: UserSocket) => {
  const { userId, language: initialLanguage } = socket.data
  let queue = Promise.resolve()
  let queuedCount = 0

  // The account's language can change while its socket stays open.
  const readLanguage = () =>
    getUser(context, userId).then(
      (user) => user.lang,
      () => initialLanguage,
    )

  return <Schema extends z.ZodType, Result extends object | void>(
    payloadSchema: Schema,
    handle: (payload: z.output<Schema>) => Result | Promise<Result>,
  ) => {
    const respond = async (payload: unknown): Promise<Acknowledgement<Result>> => {
      try {
        return { ok: true, ...(await handle(parseInput(payloadSchema, toStorableFields(payload)))) }
      } catch (error) {
        return toRefusal(toApiError(context, error, userId), await readLanguage())
      }
    }

    return (payload: unknown, callback?: (response: Acknowledgement<Result>) => void) => {
      const acknowledge = isFunction(callback) ? callback : noop
      if (queuedCount >= MAX_QUEUED_EVENTS) {
        acknowledge(toRefusal(new RateLimitError(FULL_QUEUE_RETRY_SECONDS), initialLanguage))
        return
      }
      queuedCount += 1
      queue = queue.then(async () => {
        acknowledge(await respond(payload))
        queuedCount -= 1
      })
      context.realtime.trackHandler(queue)
    }
  }
}
