import { eq } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { freelancerProfiles } from "./tables.ts"

/** Returns the user's profile, if they have one, locked until the transaction ends. */
export const lockProfile = async ({ db }: DataContext, userId: string) => {
  const [profile] = await db
    .select()
    .from(freelancerProfiles)
    .where(eq(freelancerProfiles.userId, userId))
    .for("no key update")
  return profile
}
