import { findUserByIdentifier } from "@sekka/server/features/accounts/identities.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { withTransaction } from "@sekka/server/platform/database/transaction.ts"
import { sql } from "drizzle-orm"
import { TEST_LOGINS } from "../testLogins.ts"
import { seedTestUsers } from "./sampleAccounts.ts"
import { seedConversations } from "./seedConversations.ts"
import { seedDigests } from "./seedDigests.ts"
import { seedFreelancers } from "./seedFreelancers.ts"
import { seedHiring } from "./seedHiring.ts"
import { seedPostings } from "./seedPostings.ts"
import { seedReports } from "./seedReports.ts"
import { seedTrackers } from "./seedTrackers.ts"

const SEEDERS = [
  seedPostings,
  seedFreelancers,
  seedHiring,
  seedConversations,
  seedTrackers,
  seedDigests,
  seedReports,
]

/** Adds the sample data once. One transaction means that an interrupted run leaves nothing. */
export const seedSamples = async (context: ServerContext) => {
  const rateLimiter = { ...context.rateLimiter, consume: () => Promise.resolve() }
  // No socket is connected yet, so the events that follow a commit have nobody to reach.
  const afterCommit = () => {}
  await withTransaction({ ...context, rateLimiter, afterCommit }, async (transactionContext) => {
    // Servers that start together take turns, and the later ones find the samples there.
    await transactionContext.db.execute(sql`select pg_advisory_xact_lock(hashtext('sekka:seed'))`)
    if (await findUserByIdentifier(transactionContext, TEST_LOGINS.seeker.identifier)) return
    const testUsers = await seedTestUsers(transactionContext)
    for (const seed of SEEDERS) await seed(transactionContext, testUsers)
  })
}
