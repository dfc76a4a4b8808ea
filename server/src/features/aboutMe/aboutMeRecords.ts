import { EMPTY_ABOUT_ME, type AboutMe, type AboutMeInput } from "@sekka/contract"
import { eq, sql } from "drizzle-orm"
import { uniq, uniqBy } from "es-toolkit"
import { assertKnownSkills } from "#features/skills/assertKnownSkills.ts"
import { toConcepts } from "#language/index.ts"
import type { DataContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { aboutMeRecords } from "./tables.ts"

const getAboutMeQuery = definePreparedQuery((db) =>
  db
    .select()
    .from(aboutMeRecords)
    .where(eq(aboutMeRecords.userId, sql.placeholder("userId")))
    .prepare("load_about_me"),
)

export const loadAboutMe = async ({ db }: DataContext, userId: string): Promise<AboutMe> => {
  const [row] = await getAboutMeQuery(db).execute({ userId })
  if (!row) return EMPTY_ABOUT_ME
  const { education, experienceYears, experience, skills, languages } = row
  return {
    education,
    experience_years: experienceYears,
    experience,
    skills: toConcepts(skills),
    languages,
  }
}

export const storeAboutMe = async ({ db }: DataContext, userId: string, aboutMe: AboutMe) => {
  const { education, experience_years: experienceYears, experience, skills, languages } = aboutMe
  const values = {
    education,
    experienceYears,
    experience,
    skills: skills.map(({ id }) => id),
    languages,
  }
  await db
    .insert(aboutMeRecords)
    .values({ userId, ...values })
    .onConflictDoUpdate({ target: aboutMeRecords.userId, set: values })
}

/** Looks up the skills of `input`, and throws InvalidInputError for an id that is not one. */
export const resolveAboutMeInput = (input: AboutMeInput): AboutMe => {
  assertKnownSkills(input.skills)
  return {
    ...input,
    skills: toConcepts(uniq(input.skills)),
    languages: uniqBy(input.languages, ({ id }) => id),
  }
}
