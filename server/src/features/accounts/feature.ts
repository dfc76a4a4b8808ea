import { subMinutes } from "date-fns"
import { eq, lte } from "drizzle-orm"
import type { Feature } from "#platform/feature.ts"
import type { Sweep } from "#platform/queue/tasks.ts"
import { accountRoutes } from "./routes.ts"
import { revokeAllSessions } from "./sessions.ts"
import { CODE_LIFETIME_MINUTES } from "./signInCodes.ts"
import { bannedIdentities, identities, sessions, signInCodes, users } from "./tables.ts"
import { getUser, presentUser } from "./users.ts"

const ANONYMOUS_USER = {
  name: null,
  birthDate: "1900-01-01",
  city: null,
  roleFlags: [],
  phoneE164: null,
  socials: [],
  suspensionReason: null,
  checkinsConsent: false,
  digestOn: false,
  chatNotificationsOn: false,
}

const expiredCredentialsSweep: Sweep = {
  name: "delete_expired_credentials",
  schedule: "7 * * * *",
  async run({ db, clock }) {
    const now = clock.now()
    await db
      .delete(signInCodes)
      .where(lte(signInCodes.sentAt, subMinutes(now, CODE_LIFETIME_MINUTES)))
    await db.delete(sessions).where(lte(sessions.expiresAt, now))
    await db.delete(bannedIdentities).where(lte(bannedIdentities.expiresAt, now))
  },
}

export const accountsFeature: Feature = {
  routes: accountRoutes,
  sweeps: [expiredCredentialsSweep],

  async exportPersonalData(context, userId) {
    return { account: await presentUser(context, await getUser(context, userId)) }
  },

  async erasePersonalData(context, userId) {
    await revokeAllSessions(context, userId)
    await context.db.delete(identities).where(eq(identities.userId, userId))
    await context.db
      .update(users)
      .set({ ...ANONYMOUS_USER, erasedAt: context.clock.now() })
      .where(eq(users.id, userId))
  },
}
