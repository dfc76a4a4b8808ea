import { addCalendarDays, toCairoDate } from "@sekka/contract"
import { storeAboutMe } from "@sekka/server/features/aboutMe/aboutMeRecords.ts"
import { jobs } from "@sekka/server/features/jobs/tables.ts"
import { createPlan } from "@sekka/server/features/plans/createPlan.ts"
import { updateStep } from "@sekka/server/features/plans/editSteps.ts"
import { loadStepRows } from "@sekka/server/features/plans/loadPlans.ts"
import { addWorkingDays } from "@sekka/server/features/plans/workingDays.ts"
import { saveJob, updateTracker } from "@sekka/server/features/trackers/editTrackers.ts"
import type { TrackerKey } from "@sekka/server/features/trackers/ownTracker.ts"
import { milestones } from "@sekka/server/features/trackers/tables.ts"
import { toConcepts } from "@sekka/server/language/index.ts"
import type { ServerContext } from "@sekka/server/platform/context.ts"
import { getOnlyRow } from "@sekka/server/platform/database/rows.ts"
import { eq } from "drizzle-orm"
import { rewindContext, type Seeder } from "./seeder.ts"

const saveSampleJob = async (
  context: ServerContext,
  userId: string,
  externalRef: string,
): Promise<TrackerKey> => {
  const job = getOnlyRow(
    await context.db.select({ id: jobs.id }).from(jobs).where(eq(jobs.externalRef, externalRef)),
  )
  const tracker = await saveJob(context, { userId, jobId: job.id, stage: "saved" })
  return { userId, trackerId: tracker.id }
}

/** Makes the plan and ticks every step before applying. */
const prepareApplication = async (context: ServerContext, key: TrackerKey) => {
  await createPlan(context, key)
  for (const { id, kind, stage } of await loadStepRows(context, [key.trackerId])) {
    if (stage === "saved" && kind !== "apply")
      await updateStep(context, { ...key, stepId: id }, { done: true })
  }
}

export const seedTrackers: Seeder = async (context, { seeker }) => {
  await storeAboutMe(context, seeker.id, {
    education: "BCom in accounting, Mansoura University",
    experience_years: 0,
    experience: "I did bank reconciliations in Excel during a summer internship",
    skills: toConcepts(["excel", "journal-entries", "reconciliation"]),
    languages: [
      { id: "arabic", level: "fluent" },
      { id: "english", level: "good" },
    ],
  })

  const lastWeek = rewindContext(context, { days: 7 })
  const interviewKey = await saveSampleJob(lastWeek, seeker.id, "accounts-payable-nile-pharma")
  await prepareApplication(lastWeek, interviewKey)
  await updateTracker(lastWeek, interviewKey, { stage: "applied" })
  await updateTracker(context, interviewKey, {
    stage: "interview",
    interview_date: addWorkingDays(addCalendarDays(toCairoDate(context.clock.now()), 1), 1),
    note: "Ask for Ms Dina at the main gate, 11:00",
  })
  // Sample history, including that of earlier seeders, must not open a celebration at sign-in.
  await context.db.update(milestones).set({ celebratedAt: context.clock.now() })

  await saveSampleJob(rewindContext(context, { days: 1 }), seeker.id, "remote-accountant-khazna")
  await prepareApplication(
    context,
    await saveSampleJob(context, seeker.id, "junior-accountant-delta-foods"),
  )
}
