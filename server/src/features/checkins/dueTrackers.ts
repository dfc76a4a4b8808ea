import { subDays } from "date-fns"
import { and, between, eq, ne, notExists, or, sql } from "drizzle-orm"
import { users } from "#features/accounts/tables.ts"
import { isActiveUser } from "#features/blocks/visibility.ts"
import { jobs } from "#features/jobs/tables.ts"
import { isJobVisibleTo } from "#features/jobs/visibleJobs.ts"
import { trackers } from "#features/trackers/tables.ts"
import type { DataContext } from "#platform/context.ts"
import { checkins, type CheckinKind } from "./tables.ts"

/** Older events are not asked about, as when someone consents months after an interview. */
const MAX_TRIGGER_AGE_DAYS = 30

const TRIGGER_COLUMNS = { interview: trackers.stageChangedAt, idle: trackers.updatedAt }
const STAGE_CONDITIONS = {
  interview: eq(trackers.stage, "interview"),
  idle: ne(trackers.stage, "hired"),
}

/** Lists consenting users' trackers whose trigger is at or before `cutoff` and has had no check-in. */
export const listDueTrackers = ({ db, clock }: DataContext, kind: CheckinKind, cutoff: Date) => {
  const triggeredAt = TRIGGER_COLUMNS[kind]
  const sentCheckin = db
    .select()
    .from(checkins)
    .where(
      and(
        eq(checkins.trackerId, trackers.id),
        eq(checkins.kind, kind),
        eq(checkins.triggeredAt, triggeredAt),
      ),
    )
  return db
    .select({
      id: trackers.id,
      userId: trackers.userId,
      stage: trackers.stage,
      interviewDate: trackers.interviewDate,
      jobTitle: jobs.title,
      triggeredAt,
    })
    .from(trackers)
    .innerJoin(users, eq(users.id, trackers.userId))
    .innerJoin(jobs, eq(jobs.id, trackers.jobId))
    .where(
      and(
        STAGE_CONDITIONS[kind],
        between(triggeredAt, subDays(clock.now(), MAX_TRIGGER_AGE_DAYS), cutoff),
        notExists(sentCheckin),
        eq(users.checkinsConsent, true),
        isActiveUser(users.id),
        eq(trackers.archived, false),
        // A closed job still matters to someone who applied before it closed.
        or(eq(jobs.status, "open"), ne(trackers.stage, "saved")),
        isJobVisibleTo(trackers.userId),
      ),
    )
}

export type DueTracker = Awaited<ReturnType<typeof listDueTrackers>>[number]

/** Records a check-in for each tracker that is unchanged and has none yet, and returns those. */
export const claimTrackers = async (
  { db }: DataContext,
  kind: CheckinKind,
  dueTrackers: DueTracker[],
) => {
  const { rows } = await db.execute<{ tracker_id: string }>(sql`
    insert into ${checkins} (tracker_id, kind, triggered_at)
    select due.id, ${kind}, due."triggeredAt"
    from jsonb_to_recordset(${JSON.stringify(dueTrackers)}) as due (id uuid, "triggeredAt" timestamptz)
    join ${trackers} on ${trackers.id} = due.id and ${TRIGGER_COLUMNS[kind]} = due."triggeredAt"
    order by due.id
    on conflict (tracker_id, kind) do update set triggered_at = excluded.triggered_at
      where ${checkins.triggeredAt} <> excluded.triggered_at
    returning tracker_id`)
  const claimedIds = new Set(rows.map((row) => row.tracker_id))
  return dueTrackers.filter(({ id }) => claimedIds.has(id))
}
