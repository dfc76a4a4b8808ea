import { endpoints } from "@sekka/contract"
import { getTracker } from "#features/trackers/loadTrackers.ts"
import { toTrackerKey } from "#features/trackers/ownTracker.ts"
import { requireFound } from "#platform/http/apiErrors.ts"
import { defineRoute } from "#platform/http/route.ts"
import { createPlan } from "./createPlan.ts"
import { addStep, deleteStep, updateStep, type StepKey } from "./editSteps.ts"
import { improveDraft } from "./improveDraft.ts"
import { presentPlan } from "./loadPlans.ts"

const toStepKey = (request: {
  user: { id: string }
  params: { id: string; step_id: string }
}): StepKey => ({
  ...toTrackerKey(request),
  stepId: request.params.step_id,
})

export const planRoutes = [
  defineRoute(endpoints.createPlan, async (context, request) => {
    const key = toTrackerKey(request)
    const newPlan = await createPlan(context, key)
    if (newPlan) return presentPlan(context, newPlan, request.language)
    return requireFound((await getTracker(context, key, request.language)).plan)
  }),

  defineRoute(endpoints.getPlan, async (context, request) =>
    requireFound((await getTracker(context, toTrackerKey(request), request.language)).plan),
  ),

  defineRoute(endpoints.addPlanStep, async (context, request) => {
    const key = toTrackerKey(request)
    await addStep(context, key, request.body)
    return getTracker(context, key, request.language)
  }),

  defineRoute(endpoints.updatePlanStep, async (context, request) => {
    const key = toStepKey(request)
    await updateStep(context, key, request.body)
    return getTracker(context, key, request.language)
  }),

  defineRoute(endpoints.deletePlanStep, async (context, request) => {
    const key = toStepKey(request)
    await deleteStep(context, key)
    return getTracker(context, key, request.language)
  }),

  defineRoute(endpoints.improveDraft, async (context, request) => ({
    draft: await improveDraft(context, toTrackerKey(request), request.body.draft),
  })),
]
