import type { ErrorEvent } from "@sentry/react-native"
import { pick } from "es-toolkit"

/**
 * Rebuilds `event` from the fields that cannot hold what a person wrote. Exception messages are
 * dropped too, because parsers and validators quote their input.
 */
export const scrubCrashEvent = (event: ErrorEvent): ErrorEvent => ({
  ...pick(event, [
    "type",
    "event_id",
    "timestamp",
    "level",
    "platform",
    "release",
    "dist",
    "environment",
    "sdk",
    "debug_meta",
  ]),
  user: event.user?.id ? { id: event.user.id } : undefined,
  exception: {
    values: event.exception?.values?.map(({ type, mechanism, stacktrace }) => ({
      type,
      mechanism: mechanism && pick(mechanism, ["type", "handled"]),
      stacktrace: {
        frames: stacktrace?.frames?.map((frame) =>
          pick(frame, [
            "filename",
            "abs_path",
            "function",
            "lineno",
            "colno",
            "in_app",
            "platform",
          ]),
        ),
      },
    })),
  },
})
