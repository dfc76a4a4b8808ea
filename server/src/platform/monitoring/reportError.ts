import type { ServerPorts } from "../ports.ts"
import { redactError } from "./redactError.ts"

/** Logs an unexpected error and sends it to the crash reporter, both without its message. */
export const reportError = (
  { logger, crashReporter }: Pick<ServerPorts, "logger" | "crashReporter">,
  error: unknown,
  userId?: string,
) => {
  logger.error({ error, userId }, "Unexpected error")
  crashReporter.report(redactError(error), userId)
}
