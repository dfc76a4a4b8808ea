import { importFile } from "@sekka/server/features/sources/importFile.ts"
import { listSampleFiles } from "../sampleSites/samplePostings.ts"
import type { Seeder } from "./seeder.ts"

export const seedPostings: Seeder = async (context) => {
  for (const path of await listSampleFiles()) await importFile(context, path)
}
