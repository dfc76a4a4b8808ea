import type { SpokenLanguage } from "@sekka/contract"
import { jsonb, pgTable, smallint, text } from "drizzle-orm/pg-core"
import { userIdColumn } from "#features/accounts/tables.ts"

export const aboutMeRecords = pgTable("about_me", {
  userId: userIdColumn().primaryKey(),
  education: text().notNull(),
  experienceYears: smallint(),
  experience: text().notNull(),
  skills: text().array().notNull(),
  languages: jsonb().$type<SpokenLanguage[]>().notNull(),
})
