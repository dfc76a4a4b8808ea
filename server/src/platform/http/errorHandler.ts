import type { ErrorRequestHandler } from "express"
import { z } from "zod"
import type { ServerContext } from "../context.ts"
import { reportError } from "../monitoring/reportError.ts"
import { ApiError, RateLimitError } from "./apiErrors.ts"
import { messages } from "./messages.ts"
import { resolveLanguage } from "./requestState.ts"

/** Express and its body parser mark a client's mistake with a 4xx `status`. */
const clientErrorSchema = z.object({
  status: z.int().min(400).max(499),
  isAxiosError: z.undefined().optional(),
})

/** Converts anything thrown to a response, and reports what was not expected. */
export const toApiError = (context: ServerContext, error: unknown, userId?: string) => {
  if (error instanceof ApiError) return error
  reportError(context, error, userId)
  return new ApiError(500, "server_error", messages.serverError)
}

const translateParserError = (error: unknown) => {
  if (error instanceof ApiError) return error
  const status = clientErrorSchema.safeParse(error).data?.status
  if (status === 413) return new ApiError(413, "too_large", messages.bodyTooLarge)
  return status ? new ApiError(422, "malformed_request", messages.malformedRequest) : error
}

export const createErrorHandler =
  (context: ServerContext): ErrorRequestHandler =>
  (error, request, response, _next) => {
    const { session } = response.locals
    const apiError = toApiError(context, translateParserError(error), session?.user.id)
    if (apiError instanceof RateLimitError)
      response.set("Retry-After", String(apiError.retryAfterSeconds))
    response.status(apiError.status).json(apiError.toBody(resolveLanguage(request, session)))
  }
