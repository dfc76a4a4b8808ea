import { users, type UserRow } from "@sekka/server/features/accounts/tables.ts"
import { createUser } from "@sekka/server/features/accounts/users.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { getOnlyRow } from "@sekka/server/platform/database/rows.ts"
import { eq } from "drizzle-orm"
import { TEST_LOGINS, type SampleAccount, type TestLoginName } from "../testLogins.ts"

export type TestUsers = Record<TestLoginName, UserRow>

export const createSampleAccount = async (
  context: ServerContext,
  { identifier, ...fields }: SampleAccount,
) => {
  const { id } = await createUser(context, {
    identifier,
    birthDate: "1998-04-12",
    lang: fields.lang,
  })
  return getOnlyRow(await context.db.update(users).set(fields).where(eq(users.id, id)).returning())
}

export const seedTestUsers = async (context: ServerContext): Promise<TestUsers> => ({
  seeker: await createSampleAccount(context, TEST_LOGINS.seeker),
  freelancer: await createSampleAccount(context, TEST_LOGINS.freelancer),
  hirer: await createSampleAccount(context, TEST_LOGINS.hirer),
  moderator: await createSampleAccount(context, TEST_LOGINS.moderator),
})
