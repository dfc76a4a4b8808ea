import { mapValues } from "es-toolkit"
import { systemClock } from "#platform/clock.ts"
import { parseEnvironment } from "#platform/environment.ts"
import { createGuardedFeedFetcher } from "#platform/feeds/guardedFeedFetcher.ts"
import { createFileStorageFromEnvironment } from "#platform/files/fileStorageFromEnvironment.ts"
import { createSmtpMailSender } from "#platform/mail/smtpMailSender.ts"
import { createModelFromEnvironment } from "#platform/model/modelFromEnvironment.ts"
import { createLogger } from "#platform/monitoring/logger.ts"
import { reportError } from "#platform/monitoring/reportError.ts"
import {
  createSentryCrashReporter,
  flushCrashReports,
} from "#platform/monitoring/sentryCrashReporter.ts"
import type { ServerPorts } from "#platform/ports.ts"
import { DEFAULT_RATE_LIMITS } from "#platform/rateLimits/defaultRateLimits.ts"
import { runEntryPoint, stopOnSignal } from "#platform/runEntryPoint.ts"
import { createHttpSmsSender } from "#platform/sms/httpSmsSender.ts"
import { createServer } from "./createServer.ts"
import { productionEnvironmentSchema } from "./productionEnvironment.ts"
import { warmUpMatchers } from "./warmUp.ts"

await runEntryPoint(async () => {
  const environment = parseEnvironment(productionEnvironmentSchema)
  const { HOST: host, PORT: port } = environment

  const ports: ServerPorts = {
    clock: systemClock,
    mail: createSmtpMailSender(
      environment.SMTP_URL,
      environment.MAIL_FROM ?? `Sekka <${environment.SUPPORT_EMAIL}>`,
    ),
    sms: environment.SMS_URL ? createHttpSmsSender(environment.SMS_URL) : null,
    files: createFileStorageFromEnvironment(),
    feedFetcher: createGuardedFeedFetcher(),
    model: createModelFromEnvironment(),
    crashReporter: createSentryCrashReporter(environment.SENTRY_DSN),
    logger: createLogger(environment.LOG_LEVEL),
  }

  // Node's own handler would print the error's message, which can quote users' text.
  process.on("uncaughtException", (error) => {
    reportError(ports, error)
    void flushCrashReports().finally(() => process.exit(1))
  })

  const server = await createServer(ports, {
    databaseUrl: environment.DATABASE_URL,
    secret: environment.SECRET,
    publicUrl: environment.PUBLIC_URL,
    supportEmail: environment.SUPPORT_EMAIL,
    trustedProxyCount: environment.TRUSTED_PROXY_COUNT,
    codeResendSeconds: environment.CODE_RESEND_SECONDS,
    rateLimits: mapValues(DEFAULT_RATE_LIMITS, (limit, name) => ({
      ...limit,
      count: environment.RATE_LIMITS[name] ?? limit.count,
    })),
  })
  warmUpMatchers()
  stopOnSignal(await server.start({ host, port, hasScheduledSweeps: true }))
  ports.logger.info({ host, port }, "Sekka is listening")
})
