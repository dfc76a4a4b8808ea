import type { AboutMe } from "@sekka/contract"
import { eq, sql } from "drizzle-orm"
import { unionBy } from "es-toolkit"
import { freelancerProfiles } from "#features/freelancers/tables.ts"
import { toConcepts } from "#language/index.ts"
import type { DataContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { loadAboutMe } from "./aboutMeRecords.ts"

const getProfileSkillsQuery = definePreparedQuery((db) =>
  db
    .select({ skillIds: freelancerProfiles.skills })
    .from(freelancerProfiles)
    .where(eq(freelancerProfiles.userId, sql.placeholder("userId")))
    .prepare("find_profile_skills"),
)

/** Everything the person has said about themselves: About me, with their profile's skills. */
export const loadBackground = async (context: DataContext, userId: string): Promise<AboutMe> => {
  const aboutMe = await loadAboutMe(context, userId)
  const [profile] = await getProfileSkillsQuery(context.db).execute({ userId })
  return {
    ...aboutMe,
    skills: unionBy(aboutMe.skills, toConcepts(profile?.skillIds ?? []), ({ id }) => id),
  }
}
