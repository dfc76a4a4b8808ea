import { isTransientError, type ApiError } from "#services/api/ApiError.ts"

const MAX_SERVER_FAILURES = 8

const isRetryable = (error: ApiError) => isTransientError(error) || error.status === 429

/**
 * The options of a mutation that waits for a connection. Sharing a scope keeps such mutations in
 * order. Retries of server errors are bounded, so that one bad call cannot block the queue.
 */
export const OFFLINE_QUEUE_OPTIONS = {
  networkMode: "online",
  scope: { id: "offline-queue" },
  retry: (failureCount: number, error: ApiError) =>
    error.status === null || (isRetryable(error) && failureCount < MAX_SERVER_FAILURES),
} as const
