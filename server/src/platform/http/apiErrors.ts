import { createErrorMap, type ErrorBody, type Language, type LocalizedText } from "@sekka/contract"
import { mapValues } from "es-toolkit"
import type { z } from "zod"
import { messages } from "./messages.ts"

/** A refusal that the client shows to the user. `Error.message` holds only the code. */
export class ApiError extends Error {
  constructor(
    readonly status: number,
    readonly code: string,
    readonly userMessage: LocalizedText,
    readonly fields?: Record<string, LocalizedText>,
  ) {
    super(code)
  }

  toBody(language: Language): ErrorBody {
    const fields = this.fields && mapValues(this.fields, (message) => message[language])
    return { error: { code: this.code, message: this.userMessage[language], fields } }
  }
}

/** A missing record, or somebody else's private one. */
export class NotFoundError extends ApiError {
  constructor() {
    super(404, "not_found", messages.notFound)
  }
}

/** Invalid input, by field path. The first field's message is also the overall message. */
export class InvalidInputError extends ApiError {
  constructor(fields: Record<string, LocalizedText>, code = "invalid_input") {
    super(422, code, Object.values(fields)[0] ?? messages.malformedRequest, fields)
  }
}

export class RateLimitError extends ApiError {
  constructor(readonly retryAfterSeconds: number) {
    super(429, "rate_limited", messages.rateLimited(retryAfterSeconds))
  }
}

/** Returns `record`, or throws NotFoundError if there is none. */
export const requireFound = <Value>(record: Value | null | undefined) => {
  if (record === null || record === undefined) throw new NotFoundError()
  return record
}

/** Parses `input`, or throws InvalidInputError with the first problem of each field. */
export const parseInput = <Schema extends z.ZodType>(schema: Schema, input: unknown) => {
  const result = schema.safeParse(input, { error: createErrorMap("en") })
  if (result.success) return result.data

  const arabicIssues = schema.safeParse(input, { error: createErrorMap("ar") }).error?.issues
  const fields: Record<string, LocalizedText> = {}
  result.error.issues.forEach(({ path, message }, index) => {
    fields[path.join(".")] ??= { en: message, ar: arabicIssues?.[index]?.message ?? message }
  })
  throw new InvalidInputError(fields)
}
