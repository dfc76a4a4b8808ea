import { eq } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { freelancerProfiles } from "./tables.ts"

/** Returns the user's rate in EGP, or null if they have not set one. */
export const findRate = async ({ db }: DataContext, userId: string) => {
  const [profile] = await db
    .select({ rateEgp: freelancerProfiles.rateEgp })
    .from(freelancerProfiles)
    .where(eq(freelancerProfiles.userId, userId))
  return profile?.rateEgp ?? null
}
