import type { RateLimits } from "./rateLimits/defaultRateLimits.ts"

export interface ServerSettings {
  databaseUrl: string
  /** Keys the hashes of sign-in codes and identities, and signs links in mail. */
  secret: string
  /** The origin at which phones and mail readers reach this server, without a trailing slash. */
  publicUrl: string
  supportEmail: string
  /** How many reverse proxies stand in front, so that a client's address can be trusted. */
  trustedProxyCount: number
  codeResendSeconds: number
  rateLimits: RateLimits
}
