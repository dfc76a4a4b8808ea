import { saveJob } from "@sekka/server/features/jobs/writeJobs.ts"

/** Stores an imported job in Cairo through the real write path. `fields` are those of JobInput. */
export const addJob = (server, fields = {}) =>
  saveJob(server.context, {
    source: "external",
    title: "Accountant",
    company: "Delta Foods",
    description: "Join our team.",
    city: "cairo",
    ...fields,
  })
