import { endpoints } from "@sekka/contract"
import type { Feature } from "#platform/feature.ts"
import { defineRoute } from "#platform/http/route.ts"
import { retagJobsSweep } from "./retagJobs.ts"
import { getVisibleJob } from "./visibleJobs.ts"

export const jobsFeature: Feature = {
  routes: [
    defineRoute(endpoints.getJob, (context, { user, params }) =>
      getVisibleJob(context, user.id, params.id),
    ),
  ],
  sweeps: [retagJobsSweep],
}
