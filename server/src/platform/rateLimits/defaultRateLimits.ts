import { secondsInDay, secondsInHour, secondsInMinute } from "date-fns/constants"

export interface RateLimit {
  count: number
  windowSeconds: number
}

/** Limits are per account unless the name says otherwise. */
export const DEFAULT_RATE_LIMITS = {
  codesPerIdentifier: { count: 10, windowSeconds: secondsInDay },
  // Generous, because Egyptian carriers put many people behind one address.
  codesPerAddress: { count: 600, windowSeconds: secondsInHour },
  smsOverall: { count: 5_000, windowSeconds: secondsInDay },
  writes: { count: 300, windowSeconds: secondsInMinute },
  assistantMessages: { count: 30, windowSeconds: secondsInMinute },
  modelCalls: { count: 100, windowSeconds: secondsInDay },
  pastedJobs: { count: 60, windowSeconds: secondsInHour },
  imageUploads: { count: 60, windowSeconds: secondsInHour },
  newConversations: { count: 30, windowSeconds: secondsInDay },
  chatMessages: { count: 120, windowSeconds: secondsInMinute },
  jobPosts: { count: 20, windowSeconds: secondsInDay },
  applications: { count: 50, windowSeconds: secondsInDay },
  reports: { count: 20, windowSeconds: secondsInDay },
  dataExports: { count: 5, windowSeconds: secondsInDay },
} satisfies Record<string, RateLimit>

export type RateLimitName = keyof typeof DEFAULT_RATE_LIMITS

/** A limit that is absent is not enforced. */
export type RateLimits = Partial<Record<RateLimitName, RateLimit>>

export const DEFAULT_CODE_RESEND_SECONDS = 60
