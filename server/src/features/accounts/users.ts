import {
  isAdult,
  UNDERAGE_MESSAGE,
  type Language,
  type SelectableRole,
  type UserChanges,
} from "@sekka/contract"
import { eq, sql } from "drizzle-orm"
import { uniq } from "es-toolkit"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { getOnlyRow } from "#platform/database/rows.ts"
import { InvalidInputError } from "#platform/http/apiErrors.ts"
import { attachIdentity, listIdentifiers } from "./identities.ts"
import { messages } from "./messages.ts"
import { users, type UserRow } from "./tables.ts"

interface NewUser {
  identifier: string
  birthDate: string | undefined
  lang: Language
}

const selectUser = ({ db }: DataContext, userId: string) =>
  db.select().from(users).where(eq(users.id, userId))

/** For an id that is known to exist. Users are anonymized, never deleted. */
export const getUser = async (context: DataContext, userId: string) =>
  getOnlyRow(await selectUser(context, userId))

/** Serializes one user's transactions where they have no other row to lock. */
export const lockUser = async (context: DataContext, userId: string) =>
  getOnlyRow(await selectUser(context, userId).for("no key update"))

export const createUser = async (
  context: ServerContext,
  { identifier, birthDate, lang }: NewUser,
) => {
  const createdAt = context.clock.now()
  if (!birthDate)
    throw new InvalidInputError({ birth_date: messages.birthDateRequired }, "birth_date_required")
  if (!isAdult(birthDate, createdAt))
    throw new InvalidInputError({ birth_date: UNDERAGE_MESSAGE }, "underage")

  const user = getOnlyRow(
    await context.db.insert(users).values({ birthDate, lang, createdAt }).returning(),
  )
  await attachIdentity(context, user.id, identifier)
  return user
}

/** Keeps the moderator role in SQL, so that a concurrent grant or revocation is not overwritten. */
const replaceSelectableRoles = (roles: SelectableRole[]) =>
  sql`${sql.param(uniq(roles))}::text[] || array_remove(array_remove(${users.roleFlags}, 'seeker'), 'hirer')`

export const updateUser = async ({ db }: DataContext, user: UserRow, changes: UserChanges) => {
  if (Object.keys(changes).length === 0) return user
  const rows = await db
    .update(users)
    .set({
      name: changes.name,
      city: changes.city,
      roleFlags: changes.role_flags && replaceSelectableRoles(changes.role_flags),
      lang: changes.lang,
      phoneE164: changes.phone_e164,
      socials: changes.socials,
      digestOn: changes.digest_on,
      digestHour: changes.digest_hour,
      checkinsConsent: changes.checkins_consent,
      chatNotificationsOn: changes.chat_notifications_on,
    })
    .where(eq(users.id, user.id))
    .returning()
  return getOnlyRow(rows)
}

/** The account as its owner sees it. Nobody else may receive this. */
export const presentUser = async (context: DataContext, user: UserRow) => ({
  id: user.id,
  role_flags: user.roleFlags,
  name: user.name,
  birth_date: user.birthDate,
  city: user.city,
  lang: user.lang,
  phone_e164: user.phoneE164,
  socials: user.socials,
  checkins_consent: user.checkinsConsent,
  digest_on: user.digestOn,
  digest_hour: user.digestHour,
  chat_notifications_on: user.chatNotificationsOn,
  identifiers: await listIdentifiers(context, user.id),
  created_at: user.createdAt,
  suspended: user.suspendedAt !== null,
  suspension_reason: user.suspensionReason,
  deletion_due_at: user.deletionDueAt,
})
