import { z } from "zod"
import {
  addSource,
  DEFAULT_INTERVAL_MINUTES,
  findSource,
  listSources,
  MIN_INTERVAL_MINUTES,
  removeSource,
  updateSource,
} from "#features/sources/jobSources.ts"
import { pollSource } from "#features/sources/pollSource.ts"
import type { JobSourceRow } from "#features/sources/tables.ts"
import { parseWebUrl } from "#features/sources/webUrl.ts"
import type { DataContext } from "#platform/context.ts"
import { withCommandContext } from "#platform/database/withCommandContext.ts"
import { ConfigurationError } from "#platform/environment.ts"
import { createGuardedFeedFetcher } from "#platform/feeds/guardedFeedFetcher.ts"
import { runEntryPoint } from "#platform/runEntryPoint.ts"
import { createConsoleImportListener } from "./consoleImportListener.ts"
import { parseArguments } from "./parseArguments.ts"

const MAX_INTERVAL_MINUTES = 7 * 24 * 60

const USAGE = `Usage: npm run sources -- COMMAND
  add URL [--name NAME] [--every MINUTES]   Poll a feed, sitemap or page
  list                                      Show each source and its last result
  run [NAME]                                Poll one source now, or all that are not paused
  pause NAME, resume NAME                   Stop or restart its polling
  remove NAME                               Delete it and close its jobs`

const requireSource = async (context: DataContext, name: string) => {
  const source = await findSource(context, name)
  if (!source) throw new ConfigurationError(`No source is named "${name}".`)
  return source
}

const handleAdd = async (
  context: DataContext,
  link: string,
  options: { name?: string; every?: string },
) => {
  const url = parseWebUrl(link)
  if (!url) throw new ConfigurationError(`"${link}" is not an http(s) URL without credentials.`)
  const { name = url.hostname, every = DEFAULT_INTERVAL_MINUTES } = options
  const interval = z.coerce
    .number()
    .int()
    .min(MIN_INTERVAL_MINUTES)
    .max(MAX_INTERVAL_MINUTES)
    .safeParse(every)
  if (!interval.success) {
    throw new ConfigurationError(
      `--every takes ${MIN_INTERVAL_MINUTES} to ${MAX_INTERVAL_MINUTES} minutes.`,
    )
  }
  if (!(await addSource(context, { name, url: url.href, intervalMinutes: interval.data }))) {
    throw new ConfigurationError(`A source already has this URL or the name "${name}"; see --name.`)
  }
  console.log(`Added ${name}. The server polls it every ${interval.data} minutes.`)
  console.log(`To poll it now: npm run sources -- run ${name}`)
}

const handleList = async (context: DataContext) => {
  const sources = await listSources(context)
  if (sources.length === 0) console.log("No sources. Add one with: npm run sources -- add URL")
  for (const { name, url, isPaused, openCount, nextPollAt, lastPolledAt, lastResult } of sources) {
    console.log(`${name}  ${url}`)
    console.log(
      `  ${openCount} open, ${isPaused ? "paused" : `next poll ${nextPollAt.toISOString()}`}`,
    )
    if (lastPolledAt) console.log(`  last poll ${lastPolledAt.toISOString()}: ${lastResult}`)
  }
}

const runSource = async (context: DataContext, source: JobSourceRow) => {
  const { result, hasFailed } =
    source.retryAt && source.retryAt > context.clock.now()
      ? { result: `the site asked to wait until ${source.retryAt.toISOString()}`, hasFailed: true }
      : await pollSource(
          { ...context, feedFetcher: createGuardedFeedFetcher() },
          source,
          createConsoleImportListener(),
        )
  console.log(`${source.name}: ${result}`)
  if (hasFailed) process.exitCode = 1
}

const handleRunAll = async (context: DataContext) => {
  for (const source of await listSources(context)) {
    if (!source.isPaused) await runSource(context, source)
  }
}

const handleSourceCommand = async (context: DataContext, command: string, name: string) => {
  const source = await requireSource(context, name)
  if (command === "run") return runSource(context, source)
  if (command === "remove") await removeSource(context, source.id)
  else await updateSource(context, source.id, { isPaused: command === "pause" })
  console.log(`${name}: ${command}d`)
}

const selectCommand = (): ((context: DataContext) => Promise<void>) => {
  const { positionals, values } = parseArguments(
    { name: { type: "string" }, every: { type: "string" } },
    USAGE,
  )
  const [command = "", argument] = positionals
  if (command === "list") return handleList
  if (command === "run" && !argument) return handleRunAll
  if (command === "add" && argument) return (context) => handleAdd(context, argument, values)
  if (["run", "pause", "resume", "remove"].includes(command) && argument) {
    return (context) => handleSourceCommand(context, command, argument)
  }
  throw new ConfigurationError(USAGE)
}

await runEntryPoint(() => withCommandContext(selectCommand()))
