import type { Milestones, MilestoneStage } from "@sekka/contract"
import { and, eq, isNull } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import { milestones, type TrackerRow } from "./tables.ts"

/** Records the tracker's stage as a first, unless the account has reached it before. */
export const recordMilestone = async (
  { db, clock }: DataContext,
  { id, userId, stage }: TrackerRow,
) => {
  if (stage === "saved") return
  await db
    .insert(milestones)
    .values({ userId, stage, trackerId: id, reachedAt: clock.now() })
    .onConflictDoNothing()
}

export const loadMilestones = async ({ db }: DataContext, userId: string): Promise<Milestones> => {
  const rows = await db
    .select()
    .from(milestones)
    .where(eq(milestones.userId, userId))
    .orderBy(milestones.reachedAt)
  const findReachedAt = (stage: MilestoneStage) =>
    rows.find((row) => row.stage === stage)?.reachedAt.toISOString() ?? null

  return {
    user_id: userId,
    first_applied: findReachedAt("applied"),
    first_interview: findReachedAt("interview"),
    first_offer: findReachedAt("offer"),
    first_hired: findReachedAt("hired"),
    pending_celebrations: rows.flatMap(({ stage, trackerId, celebratedAt }) =>
      trackerId && !celebratedAt ? { stage, tracker_id: trackerId } : [],
    ),
  }
}

/** Returns true to exactly one caller per milestone, however many devices ask at once. */
export const claimCelebration = async (
  { db, clock }: DataContext,
  userId: string,
  stage: MilestoneStage,
) => {
  const claimedRows = await db
    .update(milestones)
    .set({ celebratedAt: clock.now() })
    .where(
      and(
        eq(milestones.userId, userId),
        eq(milestones.stage, stage),
        isNull(milestones.celebratedAt),
      ),
    )
    .returning()
  return claimedRows.length > 0
}
