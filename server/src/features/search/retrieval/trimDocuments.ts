import { desc, inArray } from "drizzle-orm"
import type { DataContext } from "#platform/context.ts"
import type { Sweep } from "#platform/queue/tasks.ts"
import { jobDocuments } from "../tables.ts"

/** Text search costs more the more ads it covers, so it covers only this many of the newest. */
export const MAX_DOCUMENT_COUNT = 20_000

export const trimDocuments = async ({ db }: DataContext, maxCount: number) => {
  const surplusIds = db
    .select({ jobId: jobDocuments.jobId })
    .from(jobDocuments)
    .orderBy(desc(jobDocuments.postedAt))
    .offset(maxCount)
  await db.delete(jobDocuments).where(inArray(jobDocuments.jobId, surplusIds))
}

export const trimDocumentsSweep: Sweep = {
  name: "trim-job-documents",
  schedule: "*/10 * * * *",
  run: (context) => trimDocuments(context, MAX_DOCUMENT_COUNT),
}
