import { addDays, min } from "date-fns"
import { parseDate } from "#language/dates.ts"
import { SOURCE_LIMITS } from "../limits.ts"
import type { Posting } from "../postings/posting.ts"
import type { Listing } from "../tables.ts"

const parseExpiry = (text: string, now: Date) => {
  const date = parseDate(text, now, "future")
  // A date without a time is the last day to apply.
  return date && (text.includes(":") ? date : addDays(date, 1))
}

/** Returns when a posting opened and closes. One without a date counts from when it is first seen. */
export const computeLifetime = (
  { postedText, expiresText, isClosed }: Posting,
  now: Date,
  stored?: Pick<Listing, "postedText" | "postedAt">,
) => {
  const statedDate = stored?.postedText === postedText ? null : parseDate(postedText ?? "", now)
  const postedAt = min([statedDate ?? stored?.postedAt ?? now, now])
  if (isClosed) return { postedAt, expiresAt: postedAt }

  const statedExpiry = parseExpiry(expiresText ?? "", postedAt)
  const expiresAt = statedExpiry
    ? min([statedExpiry, addDays(postedAt, SOURCE_LIMITS.maxLifetimeDays)])
    : addDays(postedAt, SOURCE_LIMITS.defaultLifetimeDays)
  return { postedAt, expiresAt }
}
