import { defineEndpoint, idParamsSchema } from "../core/index.ts"
import { jobSchema } from "./job.ts"

export const jobEndpoints = {
  getJob: defineEndpoint({
    method: "GET",
    path: "/jobs/:id",
    summary: "Read a job",
    access: "member",
    params: idParamsSchema,
    output: jobSchema,
  }),
}
