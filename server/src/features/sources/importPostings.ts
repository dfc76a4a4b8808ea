import { formatNumber } from "@sekka/contract"
import { min } from "date-fns"
import type { DataContext } from "#platform/context.ts"
import { computeLifetime } from "./listings/lifetime.ts"
import { createListingKeys } from "./listings/listingKeys.ts"
import { type KeyedPosting, storePostings } from "./listings/storePostings.ts"
import type { ReadPosting, ReadResult, SkippedRecord } from "./readPostings.ts"

const BATCH_SIZE = 250
const REPEAT_REASON = "the same site already lists this vacancy in this place"
// RSS, Atom and JSON Feed usually hold only the newest items, and rarely fewer than this many.
const MIN_WINDOW_SIZE = 10

const createCounts = () => ({
  added: 0,
  merged: 0,
  expired: 0,
  updated: 0,
  unchanged: 0,
  skipped: 0,
})
export type ImportCounts = ReturnType<typeof createCounts>

export interface ImportListener {
  onSkip?: (record: SkippedRecord) => void
  onProgress?: (counts: ImportCounts) => void
}

/** Stores a stream of postings in batches. It is the one way in for files and sources alike. */
export const importPostings = async (
  context: DataContext,
  results: AsyncIterable<ReadResult>,
  { sourceId = null, onSkip, onProgress }: ImportListener & { sourceId?: string | null } = {},
) => {
  const now = context.clock.now()
  const counts = createCounts()
  const keys = createListingKeys(sourceId)
  const batch: (ReadPosting & KeyedPosting)[] = []
  const feedItemDates: Date[] = []
  let hasUnreadableRecords = false

  const skipRecord = (record: SkippedRecord) => {
    counts.skipped++
    hasUnreadableRecords ||= record.isUnreadable ?? false
    onSkip?.(record)
  }

  const storeBatch = async () => {
    const entries = batch.splice(0)
    if (entries.length === 0) return
    const outcomes = await storePostings(context, sourceId, entries)
    for (const entry of entries) {
      const outcome = outcomes.get(entry.key)
      if (outcome === "repeated") skipRecord({ ...entry, reason: REPEAT_REASON })
      else if (outcome) counts[outcome]++
    }
    onProgress?.(counts)
  }

  const addPosting = (result: ReadPosting) => {
    const key = keys.claimKey(result.posting)
    if (!key) return skipRecord({ ...result, reason: REPEAT_REASON })
    batch.push({ ...result, key })
    if (result.isFeedItem) feedItemDates.push(computeLifetime(result.posting, now).postedAt)
  }

  try {
    for await (const result of results) {
      if ("reason" in result) skipRecord(result)
      else addPosting(result)
      if (batch.length === BATCH_SIZE) await storeBatch()
    }
  } finally {
    // A document that breaks off keeps the postings before the break.
    await storeBatch()
  }

  return {
    counts,
    seenKeys: keys.seenKeys,
    /** Whether a posting's absence means that its site has removed it. */
    isComplete: keys.seenKeys.size > 0 && !hasUnreadableRecords,
    /** Postings older than this have scrolled off the feed, and were not removed. */
    windowStart: feedItemDates.length >= MIN_WINDOW_SIZE ? min(feedItemDates) : null,
  }
}

export const formatCounts = ({
  added,
  merged,
  expired,
  updated,
  unchanged,
  skipped,
}: ImportCounts) =>
  [
    `${formatNumber(added)} added`,
    merged > 0 && `${formatNumber(merged)} merged with the same vacancy`,
    expired > 0 && `${formatNumber(expired)} stored as closed (expired or too old)`,
    `${formatNumber(updated)} updated`,
    `${formatNumber(unchanged)} unchanged`,
    `${formatNumber(skipped)} skipped`,
  ]
    .filter(Boolean)
    .join(", ")
