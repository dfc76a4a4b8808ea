import { readdir } from "node:fs/promises"
import { join } from "node:path"
import { fileURLToPath } from "node:url"
import { readFileRecords } from "@sekka/server/features/sources/importFile.ts"
import { once } from "es-toolkit"
import { z } from "zod"

const DIRECTORY = fileURLToPath(new URL("../../samples/postings", import.meta.url))

const samplePostingSchema = z.object({
  title: z.string(),
  company: z.string().nullish(),
  location: z.string().nullish(),
  description: z.string(),
  url: z.string(),
  salary: z.string().nullish(),
  employment_type: z.string().nullish(),
  remote: z.string().nullish(),
})
export type SamplePosting = z.infer<typeof samplePostingSchema>

export const listSampleFiles = async () =>
  (await readdir(DIRECTORY))
    .filter((name) => name.endsWith(".jsonl"))
    .map((name) => join(DIRECTORY, name))

export const loadSamplePostings = once(async () => {
  const postings: SamplePosting[] = []
  for (const path of await listSampleFiles()) {
    for await (const record of readFileRecords(path)) {
      if (record.kind === "posting") postings.push(samplePostingSchema.parse(record.fields))
    }
  }
  return postings
})
