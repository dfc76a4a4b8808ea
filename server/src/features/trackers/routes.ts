import { endpoints } from "@sekka/contract"
import { defineRoute } from "#platform/http/route.ts"
import { deleteTracker, saveJob, updateTracker } from "./editTrackers.ts"
import { getTracker, loadTrackerPage } from "./loadTrackers.ts"
import { claimCelebration, loadMilestones } from "./milestones.ts"
import { toTrackerKey } from "./ownTracker.ts"

export const trackerRoutes = [
  defineRoute(endpoints.createTracker, async (context, { user, body, language }) => {
    const { id } = await saveJob(context, {
      userId: user.id,
      jobId: body.job_id,
      stage: body.stage,
    })
    return getTracker(context, { userId: user.id, trackerId: id }, language)
  }),

  defineRoute(endpoints.listTrackers, (context, { user, query, language }) =>
    loadTrackerPage(context, user.id, language, query.cursor),
  ),

  defineRoute(endpoints.getTracker, (context, request) =>
    getTracker(context, toTrackerKey(request), request.language),
  ),

  defineRoute(endpoints.updateTracker, async (context, request) => {
    const key = toTrackerKey(request)
    await updateTracker(context, key, request.body)
    return getTracker(context, key, request.language)
  }),

  defineRoute(endpoints.deleteTracker, async (context, request) => {
    await deleteTracker(context, toTrackerKey(request))
    return {}
  }),

  defineRoute(endpoints.getMilestones, (context, { user }) => loadMilestones(context, user.id)),

  defineRoute(endpoints.claimCelebration, async (context, { user, params }) => ({
    is_granted: await claimCelebration(context, user.id, params.stage),
  })),
]
