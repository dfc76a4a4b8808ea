import type { ServerContext } from "@sekka/server/platform/context.ts"
import { sub, type Duration } from "date-fns"
import type { TestUsers } from "./sampleAccounts.ts"

export type Seeder = (context: ServerContext, testUsers: TestUsers) => Promise<void>

/** Returns a context whose clock reads `duration` earlier, for seeding history. */
export const rewindContext = (context: ServerContext, duration: Duration): ServerContext => ({
  ...context,
  clock: { now: () => sub(context.clock.now(), duration) },
})
