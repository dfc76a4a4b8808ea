import * as Sentry from "@sentry/node"
import type { CrashReporter } from "./crashReporter.ts"

const FLUSH_TIMEOUT_MS = 2_000

/** Without a DSN, Sentry sends nothing. */
export const createSentryCrashReporter = (dsn: string | undefined): CrashReporter => {
  // The default integrations attach request bodies, query strings and console output.
  Sentry.init({ dsn, defaultIntegrations: false })
  return {
    report(error, userId) {
      Sentry.captureException(error, { user: { id: userId } })
    },
  }
}

export const flushCrashReports = () => Sentry.flush(FLUSH_TIMEOUT_MS)
