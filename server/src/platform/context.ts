import type { Clock } from "./clock.ts"
import type { Database } from "./database/connection.ts"
import type { Feature } from "./feature.ts"
import type { ServerPorts } from "./ports.ts"
import type { RateLimiter } from "./rateLimits/rateLimiter.ts"
import type { Realtime } from "./realtime/realtime.ts"
import type { ServerSettings } from "./settings.ts"

/** What code needs to read and write records. Operator commands have only this. */
export interface DataContext {
  /** The pool, or the open transaction inside `withTransaction`. */
  db: Database
  clock: Clock
  /** Runs `effect` once the open transaction commits, or at once outside a transaction. */
  afterCommit: (effect: () => void) => void
}

export interface ServerContext extends DataContext, ServerPorts {
  settings: ServerSettings
  rateLimiter: RateLimiter
  realtime: Realtime
  features: Feature[]
}

export const createDataContext = (db: Database, clock: Clock): DataContext => ({
  db,
  clock,
  afterCommit: (effect) => effect(),
})
