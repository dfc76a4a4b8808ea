import type { GovernorateId, Language, Role } from "@sekka/contract"
import { sql } from "drizzle-orm"
import { boolean, date, index, pgTable, smallint, text, uuid } from "drizzle-orm/pg-core"
import { idColumn, instantColumn } from "#platform/database/columns.ts"

export const users = pgTable(
  "users",
  {
    id: idColumn(),
    roleFlags: text().array().$type<Role[]>().notNull().default(["seeker"]),
    name: text(),
    birthDate: date().notNull(),
    city: text().$type<GovernorateId>(),
    lang: text().$type<Language>().notNull(),
    /** An unverified contact number. It never signs anyone in. */
    phoneE164: text("phone_e164"),
    socials: text().array().notNull().default([]),
    checkinsConsent: boolean().notNull().default(false),
    digestOn: boolean().notNull().default(false),
    digestHour: smallint().notNull().default(10),
    chatNotificationsOn: boolean().notNull().default(true),
    createdAt: instantColumn().notNull(),
    suspendedAt: instantColumn(),
    suspensionReason: text(),
    /** Set by a deletion request. It stays set after erasure, so the account stays hidden. */
    deletionDueAt: instantColumn(),
    /** An erased account remains as an anonymous row that other people's chats and reviews refer to. */
    erasedAt: instantColumn(),
  },
  (table) => [
    index("users_moderators")
      .on(table.id)
      .where(sql`'moderator' = any(${table.roleFlags})`),
    index("users_inactive")
      .on(table.id)
      .where(sql`${table.suspendedAt} is not null or ${table.deletionDueAt} is not null`),
    index("users_awaiting_erasure")
      .on(table.deletionDueAt)
      .where(sql`${table.deletionDueAt} is not null and ${table.erasedAt} is null`),
  ],
)
export type UserRow = typeof users.$inferSelect

export const userIdColumn = () =>
  uuid()
    .notNull()
    .references(() => users.id)

export const identities = pgTable(
  "identities",
  {
    identifier: text().primaryKey(),
    userId: userIdColumn(),
    verifiedAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId)],
)

/** Keyed hashes of the identities of suspended accounts that were erased. */
export const bannedIdentities = pgTable("banned_identities", {
  identifierHash: text().primaryKey(),
  expiresAt: instantColumn().notNull(),
})

export const signInCodes = pgTable("sign_in_codes", {
  identifierHash: text().primaryKey(),
  codeHash: text().notNull(),
  failedAttemptCount: smallint().notNull(),
  sentAt: instantColumn().notNull(),
})

export const sessions = pgTable(
  "sessions",
  {
    id: idColumn(),
    tokenHash: text().notNull().unique(),
    userId: userIdColumn(),
    expiresAt: instantColumn().notNull(),
  },
  (table) => [index().on(table.userId), index().on(table.expiresAt)],
)
