import { addDays, addMinutes, addSeconds, isValid, max, min } from "date-fns"
import { minutesInDay } from "date-fns/constants"
import type { DataContext } from "#platform/context.ts"
import { toStorableText } from "#platform/database/storableText.ts"
import type { ServerPorts } from "#platform/ports.ts"
import { fetchFeed } from "./fetching/fetchFeed.ts"
import { createLinkLoader } from "./fetching/linkLoader.ts"
import { createPoliteClient, type PoliteClient } from "./fetching/politeClient.ts"
import { formatCounts, type ImportListener, importPostings } from "./importPostings.ts"
import { updateSource } from "./jobSources.ts"
import { closeMissingListings, markMissingListings } from "./listings/closeListings.ts"
import { readPostings } from "./readPostings.ts"
import { SourceError } from "./sourceError.ts"
import type { JobSourceRow } from "./tables.ts"

export type PollContext = DataContext & Pick<ServerPorts, "feedFetcher">

const MAX_RETRY_AFTER_DAYS = 7

const toConditionalHeaders = ({ etag, lastModified }: JobSourceRow) => ({
  ...(etag && { "if-none-match": etag }),
  ...(lastModified && { "if-modified-since": lastModified }),
})

const parseRetryAfter = (header: string | undefined, now: Date) => {
  if (header === undefined) return null
  const retryAt = /^\d+$/.test(header) ? addSeconds(now, Number(header)) : new Date(header)
  return isValid(retryAt) ? min([retryAt, addDays(now, MAX_RETRY_AFTER_DAYS)]) : null
}

const importFeed = async (
  context: PollContext,
  source: JobSourceRow,
  client: PoliteClient,
  listener: ImportListener,
) => {
  const feed = await fetchFeed(client, new URL(source.url), toConditionalHeaders(source))
  if (feed.status === 304) {
    // The feed is the same complete one as before, so what it lacked is missing a second time.
    return { lastResult: `not modified, ${await closeMissingListings(context, source.id)} closed` }
  }

  const links = createLinkLoader(context, client)
  const { counts, seenKeys, isComplete, windowStart } = await importPostings(
    context,
    readPostings(feed.records, { baseUrl: feed.url.href, links }),
    { ...listener, sourceId: source.id },
  )
  // Without validators the next poll reads the feed again, and can finish what this one left.
  if (!isComplete) return { lastResult: formatCounts(counts), etag: null, lastModified: null }

  const closedCount = await closeMissingListings(context, source.id)
  await markMissingListings(context, source.id, seenKeys, windowStart)
  // A sitemap index stays the same while the sitemaps in it change.
  const validators = links.hasLoadedSitemaps() ? {} : feed.headers
  return {
    lastResult: `${formatCounts(counts)}, ${closedCount} closed`,
    etag: validators.etag ?? null,
    lastModified: validators["last-modified"] ?? null,
  }
}

/** Imports a source once and schedules its next poll. A failed poll closes no job. */
export const pollSource = async (
  context: PollContext,
  source: JobSourceRow,
  listener: ImportListener = {},
) => {
  const client = createPoliteClient(context.feedFetcher)
  const outcome = await importFeed(context, source, client, listener).then(
    (changes) => ({ ...changes, failureCount: 0 }),
    (error: unknown) => {
      if (!(error instanceof SourceError)) throw error
      return {
        lastResult: `failed: ${toStorableText(error.message)}`,
        failureCount: source.failureCount + 1,
      }
    },
  )

  const now = context.clock.now()
  const retryAt = parseRetryAfter(client.getThrottleError()?.retryAfter, now)
  const backoffMinutes = Math.min(source.intervalMinutes * 2 ** outcome.failureCount, minutesInDay)
  const scheduledAt = addMinutes(now, Math.max(source.intervalMinutes, backoffMinutes))
  const nextPollAt = max([scheduledAt, retryAt ?? now])
  await updateSource(context, source.id, { ...outcome, lastPolledAt: now, retryAt, nextPollAt })
  return { result: outcome.lastResult, hasFailed: outcome.failureCount > 0 }
}
