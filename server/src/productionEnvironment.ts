import { z } from "zod"
import { databaseUrlSchema } from "#platform/environment.ts"
import {
  DEFAULT_CODE_RESEND_SECONDS,
  DEFAULT_RATE_LIMITS,
  type RateLimitName,
} from "#platform/rateLimits/defaultRateLimits.ts"

const httpUrlSchema = z.url({ protocol: /^https?$/ })
const countSchema = z.coerce.number().int().nonnegative()
const rateLimitNameSchema = z.enum(Object.keys(DEFAULT_RATE_LIMITS) as RateLimitName[])

/** Overrides of the default counts, such as `smsOverall=20000,jobPosts=50`. */
const rateLimitCountsSchema = z
  .string()
  .transform((text): unknown =>
    Object.fromEntries(text.split(",").map((pair) => pair.trim().split("="))),
  )
  .pipe(z.partialRecord(rateLimitNameSchema, countSchema))

export const productionEnvironmentSchema = z.object({
  DATABASE_URL: databaseUrlSchema,
  SECRET: z.string().min(32),
  PUBLIC_URL: httpUrlSchema.transform((url) => url.replace(/\/$/, "")),
  SUPPORT_EMAIL: z.email(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().optional(),
  SMS_URL: httpUrlSchema.optional(),
  SENTRY_DSN: httpUrlSchema.optional(),
  HOST: z.string().default("127.0.0.1"),
  PORT: countSchema.max(65_535).default(3000),
  TRUSTED_PROXY_COUNT: countSchema.default(0),
  LOG_LEVEL: z.enum(["debug", "info", "warn", "error", "silent"]).default("info"),
  CODE_RESEND_SECONDS: countSchema.default(DEFAULT_CODE_RESEND_SECONDS),
  RATE_LIMITS: rateLimitCountsSchema.default({}),
})
