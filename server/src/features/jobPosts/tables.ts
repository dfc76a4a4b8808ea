import { pgTable, primaryKey, text, uuid } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"
import { jobs } from "#features/jobs/tables.ts"

/** Maps a hirer's idempotency key to the post that it created. */
export const jobPostKeys = pgTable(
  "job_post_keys",
  {
    hirerId: userIdColumn(),
    clientId: text().notNull(),
    jobId: uuid()
      .notNull()
      .unique()
      .references(() => jobs.id, { onDelete: "cascade" }),
  },
  (table) => [primaryKey({ columns: [table.hirerId, table.clientId] })],
)
