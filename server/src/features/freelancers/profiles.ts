import type { ProfileInput } from "@sekka/contract"
import { eq } from "drizzle-orm"
import { uniq } from "es-toolkit"
import { assertKnownSkills } from "#features/skills/assertKnownSkills.ts"
import type { DataContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { ApiError } from "#platform/http/apiErrors.ts"
import { messages } from "./messages.ts"
import { indexProfile } from "./search/indexProfile.ts"
import { freelancerProfiles, type ProfileRow } from "./tables.ts"

type ProfileChanges = Partial<Omit<ProfileRow, "userId">>

/** Applies `changes`, creating the profile if need be. The row stays locked until the commit. */
export const upsertProfile = async (
  { db }: DataContext,
  userId: string,
  changes: ProfileChanges = {},
) =>
  getOnlyRow(
    await db
      .insert(freelancerProfiles)
      .values({ ...changes, userId })
      .onConflictDoUpdate({ target: freelancerProfiles.userId, set: { ...changes, userId } })
      .returning(),
  )

export const findProfile = async ({ db }: DataContext, userId: string) => {
  const [profile] = await db
    .select()
    .from(freelancerProfiles)
    .where(eq(freelancerProfiles.userId, userId))
  return profile
}

/** Locks a profile, applies the changes computed from its current state, and indexes it again. */
export const editProfile = <Context extends DataContext>(
  context: Context,
  userId: string,
  computeChanges: (
    context: Context,
    profile: ProfileRow,
  ) => ProfileChanges | Promise<ProfileChanges>,
) =>
  withTransaction(context, async (transactionContext) => {
    const current = await upsertProfile(transactionContext, userId)
    const changes = await computeChanges(transactionContext, current)
    if (changes.isPublished && current.takenDownAt)
      throw new ApiError(403, "taken_down", messages.takenDown)
    const profile = await upsertProfile(transactionContext, userId, changes)
    await indexProfile(transactionContext, profile)
    return profile
  })

export const saveProfile = (context: DataContext, userId: string, input: ProfileInput) => {
  assertKnownSkills(input.skills)
  return editProfile(context, userId, ({ clock }, { firstPublishedAt }) => ({
    headline: input.headline,
    bio: input.bio,
    skills: uniq(input.skills),
    services: input.services,
    rateEgp: input.rate_egp,
    rateUnit: input.rate_unit,
    availability: input.availability,
    isPublished: input.published,
    firstPublishedAt: firstPublishedAt ?? (input.published ? clock.now() : null),
  }))
}
