import * as Sentry from "@sentry/react-native"
import { noop } from "es-toolkit"
import type { CrashReporter } from "#ports/AppPorts.ts"
import { scrubCrashEvent } from "./scrubCrashEvent.ts"

/** Without a `dsn`, Sentry is never started and nothing leaves the device. */
export const createSentryReporter = (dsn: string | undefined): CrashReporter => {
  if (!dsn) return { setUserId: noop, reportError: noop }

  Sentry.init({
    dsn,
    beforeSend: scrubCrashEvent,
    // Native crashes bypass beforeSend, so nothing that could hold text is collected at all.
    maxBreadcrumbs: 0,
    sendDefaultPii: false,
    attachScreenshot: false,
    attachViewHierarchy: false,
    enableAutoSessionTracking: false,
    enableAutoPerformanceTracing: false,
  })
  return {
    setUserId: (userId) => Sentry.setUser(userId ? { id: userId } : null),
    reportError: (error) => void Sentry.captureException(error),
  }
}
