import { randomUUID } from "node:crypto"
import { getTableColumns, inArray } from "drizzle-orm"
import { isEqual, omit } from "es-toolkit"
import type { DataContext } from "#platform/context.ts"
import { computeHash } from "#platform/hashing.ts"
import type { Posting } from "../postings/posting.ts"
import { jobListings, type Listing } from "../tables.ts"
import { loadDuplicateIndex } from "./duplicateIndex.ts"
import { computeLifetime } from "./lifetime.ts"
import { saveListings, withListingsLock } from "./saveListings.ts"
import { toVacancyKey } from "./vacancyKey.ts"
import { toVacancyTraits } from "./vacancyTraits.ts"

/**
 * - merged: it joined the job of another listing of the same vacancy.
 * - expired: it is new but already over, so its job is stored closed.
 * - repeated: the same site already lists this vacancy in this place, so nothing is stored.
 */
export type StoreOutcome = "added" | "merged" | "expired" | "updated" | "unchanged" | "repeated"

export interface KeyedPosting {
  key: string
  posting: Posting
}

type StoredListing = Omit<Listing, "posting" | "traits">

const hashPosting = (posting: Posting) => computeHash(JSON.stringify(posting))

const loadStoredListings = async ({ db }: DataContext, entries: KeyedPosting[]) => {
  const keys = entries.map(({ key }) => key)
  const rows = await db
    .select(omit(getTableColumns(jobListings), ["posting", "traits"]))
    .from(jobListings)
    .where(inArray(jobListings.key, keys))
  return new Map(rows.map((row) => [row.key, row]))
}

const toListing = (
  { key, posting }: KeyedPosting,
  sourceId: string | null,
  now: Date,
  stored?: StoredListing,
): Listing => {
  const lifetime = computeLifetime(posting, now, stored)
  return {
    ...lifetime,
    key,
    sourceId,
    jobId: stored?.jobId ?? randomUUID(),
    isDuplicate: stored?.isDuplicate ?? false,
    vacancyKey: toVacancyKey(posting),
    traits: toVacancyTraits(posting, sourceId),
    posting,
    contentHash: hashPosting(posting),
    postedText: posting.postedText,
    isOpen: lifetime.expiresAt > now,
    isMissing: false,
  }
}

/** Points each new listing at the job of an earlier listing of the same vacancy, if there is one. */
const deduplicateListings = async (context: DataContext, listings: Listing[]) => {
  const index = await loadDuplicateIndex(
    context,
    listings.map(({ vacancyKey }) => vacancyKey),
  )

  return listings.map((listing): { listing: Listing; outcome: StoreOutcome } => {
    if (!listing.isOpen) return { listing, outcome: "expired" }
    const duplicates = index.findDuplicates(listing)
    const { site, workplace } = listing.traits
    if (
      duplicates.some(({ traits }) => traits.site === site && isEqual(traits.workplace, workplace))
    ) {
      return { listing, outcome: "repeated" }
    }
    const jobId = duplicates[0]?.jobId
    const linkedListing = jobId ? { ...listing, jobId, isDuplicate: true } : listing
    index.addCandidate(linkedListing)
    return { listing: linkedListing, outcome: jobId ? "merged" : "added" }
  })
}

/** Stores one batch atomically, and returns each posting's outcome by its key. */
export const storePostings = (
  outerContext: DataContext,
  sourceId: string | null,
  entries: KeyedPosting[],
) =>
  withListingsLock(outerContext, async (context) => {
    const now = context.clock.now()
    const storedListings = await loadStoredListings(context, entries)
    const outcomes = new Map<string, StoreOutcome>()
    const changedListings: Listing[] = []
    const newListings: Listing[] = []

    for (const entry of entries) {
      const stored = storedListings.get(entry.key)
      if (!stored) {
        newListings.push(toListing(entry, sourceId, now))
      } else if (stored.isMissing || stored.contentHash !== hashPosting(entry.posting)) {
        changedListings.push(toListing(entry, sourceId, now, stored))
        outcomes.set(entry.key, "updated")
      } else {
        outcomes.set(entry.key, "unchanged")
      }
    }

    for (const { listing, outcome } of await deduplicateListings(context, newListings)) {
      if (outcome !== "repeated") changedListings.push(listing)
      outcomes.set(listing.key, outcome)
    }
    await saveListings(context, changedListings)
    return outcomes
  })
