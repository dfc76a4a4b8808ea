import { loadBackground } from "#features/aboutMe/loadBackground.ts"
import { getUser } from "#features/accounts/users.ts"
import { loadVisibleJobs } from "#features/jobs/visibleJobs.ts"
import type { TrackerRow } from "#features/trackers/tables.ts"
import type { DataContext } from "#platform/context.ts"
import { createPlanBrief } from "./writing/planBrief.ts"

/** Returns null when the tracker's job is hidden from its owner. */
export const loadPlanBrief = async (context: DataContext, { userId, jobId }: TrackerRow) => {
  const [job] = await loadVisibleJobs(context, userId, [jobId])
  if (!job) return null
  const { name } = await getUser(context, userId)
  return createPlanBrief(job, { name, aboutMe: await loadBackground(context, userId) })
}
