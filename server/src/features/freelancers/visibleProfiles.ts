import { and, eq, sql } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { isUserVisibleTo } from "#features/blocks/visibility.ts"
import type { DataContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { freelancerProfiles } from "./tables.ts"

const getVisibleProfilesQuery = definePreparedQuery((db) =>
  db
    .select({
      profile: freelancerProfiles,
      owner: { id: users.id, name: users.name, city: users.city },
      // A check constraint guarantees that a published profile has a rate.
      rateEgp: sql<number>`${freelancerProfiles.rateEgp}`,
    })
    .from(freelancerProfiles)
    .innerJoin(users, eq(users.id, freelancerProfiles.userId))
    .where(
      and(
        sql`${freelancerProfiles.userId} = any(${sql.placeholder("userIds")})`,
        freelancerProfiles.isPublished,
        isUserVisibleTo(sql.placeholder("viewerId"), freelancerProfiles.userId),
      ),
    )
    .prepare("list_visible_profiles"),
)

/** Returns the published profiles among `userIds` that the viewer may see, in the order given. */
export const listVisibleProfiles = async (
  { db }: DataContext,
  viewerId: string,
  userIds: string[],
) => {
  const rows = await getVisibleProfilesQuery(db).execute({ viewerId, userIds })
  return rows.toSorted(
    (first, second) => userIds.indexOf(first.owner.id) - userIds.indexOf(second.owner.id),
  )
}
