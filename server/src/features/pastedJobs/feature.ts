import { endpoints } from "@sekka/contract"
import type { Feature } from "#platform/feature.ts"
import { defineRoute } from "#platform/http/route.ts"
import {
  correctPastedJob,
  createPastedJobs,
  deletePastedJobs,
  listPastedJobs,
} from "./pastedJobs.ts"

export const pastedJobsFeature: Feature = {
  routes: [
    defineRoute(endpoints.pasteJobs, async (context, { user, body }) => ({
      items: await createPastedJobs(context, user.id, body.text),
    })),
    defineRoute(endpoints.correctPastedJob, (context, { user, params, body }) =>
      correctPastedJob(context, user.id, params.id, body),
    ),
  ],
  exportPersonalData: async (context, userId) => ({
    pasted_jobs: await listPastedJobs(context, userId),
  }),
  erasePersonalData: deletePastedJobs,
}
