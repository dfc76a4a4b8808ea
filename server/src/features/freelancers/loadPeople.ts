import type { Person } from "@sekka/contract"
import { and, eq, isNull, sql } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { presentImage } from "#features/images/loadImages.ts"
import { images } from "#features/images/tables.ts"
import type { ServerContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { freelancerProfiles } from "./tables.ts"

const getPeopleQuery = definePreparedQuery((db) =>
  db
    .select({ id: users.id, name: users.name, photo: images })
    .from(users)
    .leftJoin(freelancerProfiles, eq(freelancerProfiles.userId, users.id))
    .leftJoin(
      images,
      and(eq(images.id, freelancerProfiles.photoId), isNull(freelancerProfiles.takenDownAt)),
    )
    .where(sql`${users.id} = any(${sql.placeholder("userIds")})`)
    .prepare("load_people"),
)

/**
 * Loads names and photos in one query, and returns a function that looks a person up by id.
 * It applies no visibility rule: the caller decides whose summary the viewer may have.
 */
export const loadPeople = async (context: ServerContext, userIds: string[]) => {
  const rows = await getPeopleQuery(context.db).execute({ userIds })
  const rowsById = new Map(rows.map((row) => [row.id, row]))

  return (id: string): Person => {
    const { name = null, photo = null } = rowsById.get(id) ?? {}
    return { id, name, photo: photo && presentImage(context, photo) }
  }
}
