import { toCairoDate, type JobQuery } from "@sekka/contract"
import { subDays } from "date-fns"
import { and, eq, exists, isNull, lt, lte, or, sql } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { isActiveUser } from "#features/blocks/visibility.ts"
import { freelancerProfiles } from "#features/freelancers/tables.ts"
import { getCairoHour } from "#features/notifications/quietHours.ts"
import type { DataContext } from "#platform/context.ts"
import { digestLog, jobArrivals, savedSearches } from "../tables.ts"

/** How long a hidden job keeps lowering similar ones. */
const FEEDBACK_LIFETIME_DAYS = 90

/** Before a first digest, a job is new if it came after the account was created. */
const newSince = sql`coalesce(${digestLog.newSince}, ${users.createdAt})`.mapWith(users.createdAt)

/** Lists, in id order, the users who are owed a digest if any of the jobs new to them matches. */
export const listDueUsers = ({ db }: DataContext, now: Date) =>
  db
    .select({ id: users.id, newSince })
    .from(users)
    .leftJoin(digestLog, eq(digestLog.userId, users.id))
    .leftJoin(freelancerProfiles, eq(freelancerProfiles.userId, users.id))
    .where(
      and(
        eq(users.digestOn, true),
        lte(users.digestHour, getCairoHour(now)),
        or(isNull(digestLog.lastSent), lt(digestLog.lastSent, toCairoDate(now))),
        lte(newSince, sql`(select max(registered_at) from ${jobArrivals})`),
        isActiveUser(users.id),
        or(
          sql`cardinality(${freelancerProfiles.skills}) > 0`,
          exists(db.select().from(savedSearches).where(eq(savedSearches.userId, users.id))),
        ),
      ),
    )
    .orderBy(users.id)

/** Loads, in one statement, all that matching needs to know about each user. */
export const loadRecipients = ({ db, clock }: DataContext, userIds: string[]) => {
  const recentlyHidden = sql`hidden_jobs.user_id = ${users.id}
    and hidden_jobs.created_at > ${subDays(clock.now(), FEEDBACK_LIFETIME_DAYS)}`
  return db
    .select({
      id: users.id,
      homeCity: users.city,
      newSince,
      rateEgp: freelancerProfiles.rateEgp,
      skillIds: sql<string[]>`to_json(coalesce(${freelancerProfiles.skills}, '{}'))`,
      queries: sql<JobQuery[]>`to_json(array(
        select query from saved_searches where user_id = ${users.id} order by query_key))`,
      excludedJobIds: sql<string[]>`to_json(array(
        select job_id from trackers where user_id = ${users.id}
        union all select job_id from hidden_jobs where ${recentlyHidden}))`,
      blockedUserIds: sql<string[]>`to_json(array(
        select blocked_id from blocks where blocker_id = ${users.id}
        union all select blocker_id from blocks where blocked_id = ${users.id}))`,
      mutedTraitIds: sql<string[]>`to_json(array(
        select trait_id from muted_traits where user_id = ${users.id}))`,
      hiddenTraitIds: sql<string[]>`to_json(array(
        select unnest(trait_ids) from hidden_jobs where ${recentlyHidden}))`,
      identifiers: sql<string[]>`to_json(array(
        select identifier from identities where user_id = ${users.id}))`,
    })
    .from(users)
    .leftJoin(digestLog, eq(digestLog.userId, users.id))
    .leftJoin(freelancerProfiles, eq(freelancerProfiles.userId, users.id))
    .where(sql`${users.id} = any(${sql.param(userIds)}::uuid[])`)
}

export type Recipient = Awaited<ReturnType<typeof loadRecipients>>[number]
