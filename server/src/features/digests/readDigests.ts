import { dateSchema, PAGE_SIZE, type Digest, type Language } from "@sekka/contract"
import { and, desc, eq, inArray, isNotNull, lt } from "drizzle-orm"
import { keyBy, uniq } from "es-toolkit"
import { aboutMeRecords } from "#features/aboutMe/tables.ts"
import { users, type UserRow } from "#features/accounts/tables.ts"
import { freelancerProfiles } from "#features/freelancers/tables.ts"
import { jobs } from "#features/jobs/tables.ts"
import { loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import { RANKABLE_JOB_COLUMNS } from "#features/search/ranking/rankableJob.ts"
import type { DataContext } from "#platform/context.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { decodeCursor, toPage } from "#platform/http/cursor.ts"
import { explainDigest, explainDigestJob } from "./explainDigest.ts"
import { listOfferedTraits } from "./jobTraits.ts"
import { digests, hiddenJobs } from "./tables.ts"

const loadPreferences = async ({ db }: DataContext, user: UserRow) => {
  const [skills] = await db
    .select({ profile: freelancerProfiles.skills, aboutMe: aboutMeRecords.skills })
    .from(users)
    .leftJoin(freelancerProfiles, eq(freelancerProfiles.userId, users.id))
    .leftJoin(aboutMeRecords, eq(aboutMeRecords.userId, users.id))
    .where(eq(users.id, user.id))
  return {
    homeCity: user.city,
    skillIds: uniq([...(skills?.profile ?? []), ...(skills?.aboutMe ?? [])]),
  }
}

const loadRankableJobs = async ({ db }: DataContext, userId: string, jobIds: string[]) => {
  const rows = await db
    .select({ ...RANKABLE_JOB_COLUMNS, isHidden: isNotNull(hiddenJobs.jobId).mapWith(Boolean) })
    .from(jobs)
    .leftJoin(hiddenJobs, and(eq(hiddenJobs.jobId, jobs.id), eq(hiddenJobs.userId, userId)))
    .where(inArray(jobs.id, jobIds))
  return keyBy(rows, (row) => row.id)
}

/** Reads a digest with its jobs as they are now: a closed one says so, and an invisible one is gone. */
export const getDigest = async (
  context: DataContext,
  user: UserRow,
  digestId: string,
  language: Language,
): Promise<Digest> => {
  const rows = await context.db
    .select()
    .from(digests)
    .where(and(eq(digests.id, digestId), eq(digests.userId, user.id)))
  const digest = requireFound(rows[0])
  const visibleJobs = await loadVisibleJobs(context, user.id, digest.jobIds)
  const rankableJobs = await loadRankableJobs(context, user.id, digest.jobIds)
  const preferences = await loadPreferences(context, user)

  return {
    id: digest.id,
    sent_on: digest.sentOn,
    reason: explainDigest(digest, language),
    jobs: visibleJobs.flatMap((job) => {
      const rankableJob = rankableJobs[job.id]
      if (!rankableJob) return []
      return {
        ...job,
        reason: explainDigestJob(digest, rankableJob, preferences, language),
        hidden: rankableJob.isHidden,
        traits: listOfferedTraits(rankableJob).map(({ id, label }) => ({
          id,
          label: label[language],
        })),
      }
    }),
  }
}

export const listDigests = async (
  { db }: DataContext,
  userId: string,
  language: Language,
  cursor: string | undefined,
) => {
  const lastDate = decodeCursor(dateSchema, cursor)
  const rows = await db
    .select()
    .from(digests)
    .where(
      and(eq(digests.userId, userId), lastDate === null ? undefined : lt(digests.sentOn, lastDate)),
    )
    .orderBy(desc(digests.sentOn))
    .limit(PAGE_SIZE + 1)
  const summaries = rows.map((digest) => ({
    id: digest.id,
    sent_on: digest.sentOn,
    reason: explainDigest(digest, language),
    job_count: digest.jobIds.length,
  }))
  return toPage(summaries, PAGE_SIZE, (summary) => summary.sent_on)
}
