import type { Language, Tracker } from "@sekka/contract"
import { and, eq, type SQL } from "drizzle-orm"
import { loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import { loadPlans, type PlanReadContext } from "#features/plans/loadPlans.ts"
import { defineKeyset } from "#platform/database/keyset.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { toPage } from "#platform/http/cursor.ts"
import { isOwnTracker, type TrackerKey } from "./ownTracker.ts"
import { trackers, type TrackerRow } from "./tables.ts"

/** Large, because the app reads every page to have all of My jobs offline. */
const TRACKER_PAGE_SIZE = 100

const keyset = defineKeyset([trackers.createdAt, trackers.id])

const selectTrackers = ({ db }: PlanReadContext, condition: SQL | undefined) =>
  db
    .select()
    .from(trackers)
    .where(condition)
    .orderBy(...keyset.ordering)

/** Adds each tracker's job and plan, and leaves out those whose job is hidden from the user. */
const presentTrackers = async (
  context: PlanReadContext,
  userId: string,
  rows: TrackerRow[],
  language: Language,
) => {
  if (rows.length === 0) return []
  const jobs = await loadVisibleJobs(
    context,
    userId,
    rows.map(({ jobId }) => jobId),
  )
  const jobsById = new Map(jobs.map((job) => [job.id, job]))
  const plansByTrackerId = await loadPlans(
    context,
    rows.map(({ id }) => id),
    language,
  )

  return rows.flatMap((row): Tracker[] => {
    const job = jobsById.get(row.jobId)
    if (!job) return []
    return [
      {
        id: row.id,
        user_id: row.userId,
        job_id: row.jobId,
        stage: row.stage,
        note: row.note,
        interview_date: row.interviewDate,
        archived: row.archived,
        stage_changed_at: row.stageChangedAt.toISOString(),
        updated_at: row.updatedAt.toISOString(),
        job,
        plan: plansByTrackerId.get(row.id) ?? null,
      },
    ]
  })
}

export const getTracker = async (context: PlanReadContext, key: TrackerKey, language: Language) => {
  const [tracker] = await presentTrackers(
    context,
    key.userId,
    await selectTrackers(context, isOwnTracker(key)),
    language,
  )
  return requireFound(tracker)
}

export const loadTrackerPage = async (
  context: PlanReadContext,
  userId: string,
  language: Language,
  cursor?: string,
) => {
  const rows = await selectTrackers(
    context,
    and(eq(trackers.userId, userId), keyset.isAfter(cursor)),
  ).limit(TRACKER_PAGE_SIZE + 1)
  const page = toPage(rows, TRACKER_PAGE_SIZE, ({ createdAt, id }) => [createdAt, id])
  return { ...page, items: await presentTrackers(context, userId, page.items, language) }
}

export const loadAllTrackers = async (
  context: PlanReadContext,
  userId: string,
  language: Language,
) =>
  presentTrackers(
    context,
    userId,
    await selectTrackers(context, eq(trackers.userId, userId)),
    language,
  )
