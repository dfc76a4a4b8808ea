import { resolve } from "node:path"
import { readWorkplace } from "#features/jobs/workplace/readWorkplace.ts"
import { importFile, readFileRecords } from "#features/sources/importFile.ts"
import { formatCounts, type ImportCounts } from "#features/sources/importPostings.ts"
import { readPostings } from "#features/sources/readPostings.ts"
import { SourceError } from "#features/sources/sourceError.ts"
import { withCommandContext } from "#platform/database/withCommandContext.ts"
import { ConfigurationError } from "#platform/environment.ts"
import { createGuardedFeedFetcher } from "#platform/feeds/guardedFeedFetcher.ts"
import { runEntryPoint } from "#platform/runEntryPoint.ts"
import { createConsoleImportListener } from "./consoleImportListener.ts"
import { parseArguments } from "./parseArguments.ts"

const USAGE = "Usage: npm run jobs:import -- FILE [--dry-run]"

const printRecords = async (path: string) => {
  for await (const result of readPostings(readFileRecords(path))) {
    const { posting } = result
    const workplace = posting && readWorkplace(posting)
    console.log(
      JSON.stringify({
        title: posting?.title || null,
        company: posting?.company ?? null,
        city: workplace?.city ?? null,
        remote: workplace?.remote ?? false,
        original_url: posting?.url ?? null,
        skipped: "reason" in result ? `${result.reason} (${result.position})` : undefined,
      }),
    )
  }
}

const storeRecords = (path: string) =>
  withCommandContext(async (context) => {
    const { onSkip, onProgress } = createConsoleImportListener()
    let counts: ImportCounts | undefined
    try {
      counts = await importFile({ ...context, feedFetcher: createGuardedFeedFetcher() }, path, {
        onSkip,
        onProgress: (countsSoFar) => {
          counts = countsSoFar
          onProgress?.(counts)
        },
      })
    } finally {
      // The postings before a break in the file are stored, so they are reported.
      if (counts) console.log(formatCounts(counts))
    }
  })

await runEntryPoint(async () => {
  const { positionals, values } = parseArguments({ "dry-run": { type: "boolean" } }, USAGE)
  const [file] = positionals
  if (!file || positionals.length > 1) throw new ConfigurationError(USAGE)

  // npm runs scripts in the project's root and keeps the caller's directory in INIT_CWD.
  const path = resolve(process.env.INIT_CWD ?? "", file)
  try {
    await (values["dry-run"] ? printRecords(path) : storeRecords(path))
  } catch (error) {
    if (!(error instanceof SourceError)) throw error
    throw new ConfigurationError(`Cannot read ${file}: ${error.message}.`, { cause: error })
  }
})
