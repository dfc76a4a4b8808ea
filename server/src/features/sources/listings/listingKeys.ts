import { computeHash } from "#platform/hashing.ts"
import type { Posting } from "../postings/posting.ts"

const listIdentityParts = (sourceId: string | null, { ref, url, title, company }: Posting) => {
  if (!ref) return url ? [sourceId, url, title] : [sourceId, company, title]
  // A ref is unique only within its site, and files come from any site.
  return [sourceId ?? url ?? company, ref]
}

/** Gives each posting of one run the key under which the next run finds it again. */
export const createListingKeys = (sourceId: string | null) => {
  const seenKeys = new Set<string>()
  return {
    seenKeys,
    /** Returns null for a posting that repeats an earlier one of the run. */
    claimKey(posting: Posting) {
      const parts = listIdentityParts(sourceId, posting)
      // Some feeds repeat one ref for every city, and rows without a ref may differ only in text.
      const variants = posting.ref
        ? [parts, [...parts, posting.location]]
        : [
            [...parts, posting.location],
            [...parts, posting.location, posting.description],
          ]
      for (const variant of variants) {
        const key = computeHash(JSON.stringify(variant))
        if (seenKeys.has(key)) continue
        seenKeys.add(key)
        return key
      }
      return null
    },
  }
}
