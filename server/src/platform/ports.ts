import type { Logger } from "pino"
import type { Clock } from "./clock.ts"
import type { FeedFetcher } from "./feeds/feedFetcher.ts"
import type { FileStorage } from "./files/fileStorage.ts"
import type { MailSender } from "./mail/mailSender.ts"
import type { LanguageModel } from "./model/languageModel.ts"
import type { CrashReporter } from "./monitoring/crashReporter.ts"
import type { SmsSender } from "./sms/smsSender.ts"

/** Everything outside the database that the server touches. An entry point supplies these. */
export interface ServerPorts {
  clock: Clock
  mail: MailSender
  /** Null when no gateway is configured; sign-in is then by e-mail only. */
  sms: SmsSender | null
  files: FileStorage
  feedFetcher: FeedFetcher
  /** Null when no model is configured; the built-in coach then takes every turn. */
  model: LanguageModel | null
  crashReporter: CrashReporter
  logger: Logger
}
