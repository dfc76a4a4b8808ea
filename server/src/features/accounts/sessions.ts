import { randomBytes } from "node:crypto"
import { addDays, differenceInDays } from "date-fns"
import { eq, sql } from "drizzle-orm"
import type { DataContext, ServerContext } from "#platform/context.ts"
import { definePreparedQuery } from "#platform/database/preparedQuery.ts"
import { computeHash } from "#platform/hashing.ts"
import { sessions, users, type UserRow } from "./tables.ts"

const SESSION_LIFETIME_DAYS = 90
const RENEWAL_INTERVAL_DAYS = 7
const TOKEN_BYTE_COUNT = 32

export interface Session {
  id: string
  user: UserRow
}

/** Returns the token. Only its hash is stored. */
export const createSession = async ({ db, clock }: DataContext, userId: string) => {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString("base64url")
  await db.insert(sessions).values({
    tokenHash: computeHash(token),
    userId,
    expiresAt: addDays(clock.now(), SESSION_LIFETIME_DAYS),
  })
  return token
}

const getSessionQuery = definePreparedQuery((db) =>
  db
    .select({ id: sessions.id, expiresAt: sessions.expiresAt, user: users })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(eq(sessions.tokenHash, sql.placeholder("tokenHash")))
    .prepare("find_session"),
)

/** Finds an unexpired session, and extends it so that only unused sessions run out. */
export const findSession = async (
  { db, clock }: DataContext,
  token: string,
): Promise<Session | undefined> => {
  const [session] = await getSessionQuery(db).execute({ tokenHash: computeHash(token) })
  if (!session || session.expiresAt <= clock.now()) return undefined

  const expiresAt = addDays(clock.now(), SESSION_LIFETIME_DAYS)
  if (differenceInDays(expiresAt, session.expiresAt) >= RENEWAL_INTERVAL_DAYS) {
    await db.update(sessions).set({ expiresAt }).where(eq(sessions.id, session.id))
  }
  return session
}

export const revokeSession = async (context: ServerContext, sessionId: string) => {
  await context.db.delete(sessions).where(eq(sessions.id, sessionId))
  context.afterCommit(() => context.realtime.disconnectSession(sessionId))
}

export const revokeAllSessions = async (context: ServerContext, userId: string) => {
  await context.db.delete(sessions).where(eq(sessions.userId, userId))
  context.afterCommit(() => context.realtime.disconnectUser(userId))
}
