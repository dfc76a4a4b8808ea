import { z } from "zod"
import { defineEndpoint, idParamsSchema } from "../core/index.ts"
import { jobSchema } from "../jobs/index.ts"
import { pastedJobFieldsSchema, pastedTextSchema } from "./pastedJob.ts"

export const pastedJobEndpoints = {
  pasteJobs: defineEndpoint({
    method: "POST",
    path: "/jobs/pasted",
    summary: "Read an ad, or the page that a link leads to, into private jobs",
    access: "member",
    body: pastedTextSchema,
    output: z.object({ items: z.array(jobSchema) }),
  }),
  correctPastedJob: defineEndpoint({
    method: "PUT",
    path: "/jobs/pasted/:id",
    summary: "Correct the fields that were read from a pasted ad",
    access: "member",
    params: idParamsSchema,
    body: pastedJobFieldsSchema,
    output: jobSchema,
  }),
}
