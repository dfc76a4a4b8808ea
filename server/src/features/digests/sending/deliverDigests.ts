import { randomUUID } from "node:crypto"
import { isEmailIdentifier } from "@sekka/contract"
import { sql } from "drizzle-orm"
import { compact, uniq } from "es-toolkit"
import {
  notifyUsers,
  type NewNotification,
  type NotifierContext,
} from "#features/notifications/notifyUser.ts"
import type { DataContext } from "#platform/context.ts"
import { withTransaction } from "#platform/database/transaction.ts"
import { enqueueBulkTasks } from "#platform/queue/tasks.ts"
import type { JobMatch } from "../matching/jobMatcher.ts"
import type { Recipient } from "../matching/recipients.ts"
import { messages } from "../messages.ts"
import { mailDigestTask } from "./mailDigestTask.ts"

export interface DigestRun {
  /** Today's date in Cairo. */
  sentOn: string
  /** Just after the registration of the newest job that the run considered. */
  nextNewSince: Date
}

interface Selection {
  recipient: Recipient
  matches: JobMatch[]
}

interface Draft extends Selection {
  digestId: string
}

/**
 * Stores the drafts whose users have had no digest today, and returns those. The upsert's `where` is
 * evaluated under the row lock, so exactly one of any racing workers wins each user. Locking in id
 * order prevents deadlocks between them.
 */
const claimDrafts = async (
  { db }: DataContext,
  { sentOn, nextNewSince }: DigestRun,
  drafts: Draft[],
) => {
  const records = drafts.map(({ digestId, recipient, matches }) => ({
    id: digestId,
    user_id: recipient.id,
    job_ids: matches.map(({ job }) => job.id),
    queries: uniq(compact(matches.map(({ query }) => query))),
    has_profile_match: matches.some(({ query }) => query === null),
  }))
  const { rows } = await db.execute<{ id: string }>(sql`
    with draft as (
      select * from jsonb_populate_recordset(null::digests, ${JSON.stringify(records)})
    ), claim as (
      insert into digest_log (user_id, last_sent, new_since)
      select user_id, ${sentOn}, ${nextNewSince} from draft order by user_id
      on conflict (user_id) do update
        set last_sent = excluded.last_sent, new_since = excluded.new_since
        where digest_log.last_sent < excluded.last_sent
      returning user_id, last_sent
    )
    insert into digests (id, user_id, sent_on, job_ids, queries, has_profile_match)
    select id, user_id, last_sent, job_ids, queries, has_profile_match
    from draft join claim using (user_id)
    returning id`)
  const claimedIds = new Set(rows.map(({ id }) => id))
  return drafts.filter(({ digestId }) => claimedIds.has(digestId))
}

const toNotification = ({ digestId, recipient, matches }: Draft): NewNotification => {
  const bestTitle = matches[0]?.job.title ?? ""
  return {
    userId: recipient.id,
    kind: "digest",
    title: messages.newJobCount(matches.length),
    body: matches.length > 1 ? messages.bestMatch(bestTitle) : { en: bestTitle, ar: bestTitle },
    target: { type: "digest", digest_id: digestId },
  }
}

/**
 * Delivers a digest to each recipient who has a match. The claim, the digest, its notification and
 * its mail task commit together, so a crash leaves all of them or none.
 */
export const deliverDigests = async (
  context: NotifierContext,
  run: DigestRun,
  selections: Selection[],
) => {
  const drafts = selections
    .filter(({ matches }) => matches.length > 0)
    .map((selection) => ({ ...selection, digestId: randomUUID() }))
  if (drafts.length === 0) return

  await withTransaction(context, async (transactionContext) => {
    const claimedDrafts = await claimDrafts(transactionContext, run, drafts)
    const mailPayloads = claimedDrafts
      .filter(({ recipient }) => recipient.identifiers.some(isEmailIdentifier))
      .map(({ digestId, recipient }) => ({ digestId, userId: recipient.id }))
    await notifyUsers(transactionContext, claimedDrafts.map(toNotification))
    await enqueueBulkTasks(transactionContext, mailDigestTask, mailPayloads)
  })
}
