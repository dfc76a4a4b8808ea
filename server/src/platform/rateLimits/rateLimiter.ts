import { getUnixTime } from "date-fns"
import { getTableName } from "drizzle-orm"
import { RateLimiterPostgres } from "rate-limiter-flexible"
import { createPool } from "../database/connection.ts"
import { computeKeyedHash } from "../hashing.ts"
import { RateLimitError } from "../http/apiErrors.ts"
import type { ServerPorts } from "../ports.ts"
import type { ServerSettings } from "../settings.ts"
import type { RateLimitName } from "./defaultRateLimits.ts"
import { rateLimitCounters } from "./tables.ts"

const MAX_CONNECTIONS = 3

export const createRateLimiter = ({ clock, logger }: ServerPorts, settings: ServerSettings) => {
  // Its own pool, so that a caller inside a transaction never waits for a connection it holds.
  // A crash may lose the last few counts, which is better than waiting for the disk on each.
  const pool = createPool(
    settings.databaseUrl,
    logger,
    MAX_CONNECTIONS,
    "-c synchronous_commit=off",
  )
  const counters = new RateLimiterPostgres({
    storeClient: pool,
    storeType: "pool",
    tableName: getTableName(rateLimitCounters),
    tableCreated: true,
    points: Number.MAX_SAFE_INTEGER,
    duration: 0,
  })

  return {
    /** Counts one use by `subject`, and throws RateLimitError past the limit. */
    async consume(name: RateLimitName, subject: string) {
      const limit = settings.rateLimits[name]
      if (!limit) return
      // The window's index is part of the key, which makes limits follow the clock port.
      const nowSeconds = getUnixTime(clock.now())
      const windowIndex = Math.floor(nowSeconds / limit.windowSeconds)
      const key = computeKeyedHash(settings.secret, name, `${windowIndex}:${subject}`)
      const { consumedPoints } = await counters.consume(key, 1, {
        customDuration: limit.windowSeconds,
      })
      if (consumedPoints > limit.count) {
        throw new RateLimitError((windowIndex + 1) * limit.windowSeconds - nowSeconds)
      }
    },
    close: () => pool.end(),
  }
}

export type RateLimiter = ReturnType<typeof createRateLimiter>
