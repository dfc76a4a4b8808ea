import { integer, pgTable } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"

export const freelancerProfiles = pgTable("freelancer_profiles", {
  userId: userIdColumn().primaryKey(),
  rateEgp: integer(),
})
