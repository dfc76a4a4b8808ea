import type { Acknowledgement } from "@sekka/contract"
import { isFunction } from "es-toolkit"
import type { z } from "zod"
import type { ServerContext } from "../context.ts"
import { reviveStorableText } from "../database/storableText.ts"
import { parseInput } from "../http/apiErrors.ts"
import { toApiError } from "../http/errorHandler.ts"
import type { UserSocket } from "./realtime.ts"

/**
 * Returns a function that turns a handler into an event listener for `socket`. Listeners validate
 * their payload, run one at a time in order of arrival, and acknowledge refusals like HTTP errors.
 */
export const createListenerFactory = (context: ServerContext, socket: UserSocket) => {
  const { userId, language } = socket.data
  let queue = Promise.resolve()

  return <Schema extends z.ZodType, Result extends object | void>(
    payloadSchema: Schema,
    handle: (payload: z.output<Schema>) => Result | Promise<Result>,
  ) => {
    const respond = async (payload: unknown): Promise<Acknowledgement<Result>> => {
      try {
        const input: unknown = JSON.parse(JSON.stringify(payload) ?? "null", reviveStorableText)
        return { ok: true, ...(await handle(parseInput(payloadSchema, input))) }
      } catch (error) {
        const apiError = toApiError(context, error, userId)
        return { ok: false, status: apiError.status, ...apiError.toBody(language) }
      }
    }

    return (payload: unknown, acknowledge?: (response: Acknowledgement<Result>) => void) => {
      queue = queue.then(async () => {
        const response = await respond(payload)
        if (isFunction(acknowledge)) acknowledge(response)
      })
      context.realtime.trackHandler(queue)
    }
  }
}
