import type { ErrorBody } from "@sekka/contract"

/** A failed API call. `message` is in the person's language and fit to show. */
export class ApiError extends Error {
  override readonly name = "ApiError"
  /** The HTTP status, or null when no response arrived. */
  readonly status: number | null
  readonly code: string
  /** A message for each invalid field, keyed by its dotted path. */
  readonly fields: Record<string, string>

  constructor(status: number | null, { code, message, fields = {} }: ErrorBody["error"]) {
    super(message)
    this.status = status
    this.code = code
    this.fields = fields
  }
}

/** Whether the same request may succeed later. */
export const isTransientError = (error: unknown) =>
  error instanceof ApiError && (error.status === null || error.status >= 500)
