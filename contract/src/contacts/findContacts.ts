import { z } from "zod"
import { findEmailAddresses } from "./findEmailAddresses.ts"
import { findHandles } from "./findHandles.ts"
import { findPersonalSites } from "./findPersonalSites.ts"
import { findPhoneNumbers } from "./findPhoneNumbers.ts"
import { findSocialLinks } from "./findSocialLinks.ts"
import { normalizeText } from "./normalizeText.ts"

/** Where a contact stands in a text, in UTF-16 offsets. */
export const contactRangeSchema = z.object({
  kind: z.enum(["phone", "email", "link", "handle"]),
  start: z.int(),
  end: z.int(),
})
export type ContactRange = z.infer<typeof contactRangeSchema>
export type ContactKind = ContactRange["kind"]

const LOOKBACK_LENGTH = 200

const DETECTORS = [
  ["link", findSocialLinks],
  ["email", findEmailAddresses],
  ["link", findPersonalSites],
  ["phone", findPhoneNumbers],
  ["handle", findHandles],
] as const

/** Sorts `ranges` and joins those that overlap. A joined range keeps the kind of its first part. */
export const mergeContactRanges = (ranges: ContactRange[]) => {
  const merged: ContactRange[] = []
  for (const range of [...ranges].sort((first, second) => first.start - second.start)) {
    const previous = merged.at(-1)
    if (previous && range.start < previous.end) previous.end = Math.max(previous.end, range.end)
    else merged.push({ ...range })
  }
  return merged
}

/** Finds phone numbers, e-mail addresses, personal links and handles, in order and without overlap. */
export const findContacts = (source: string) => {
  const { text, toSourceRange } = normalizeText(source)
  return mergeContactRanges(
    DETECTORS.flatMap(([kind, detect]) =>
      detect(text).map((range) => ({ kind, ...toSourceRange(range) })),
    ),
  )
}

/** Finds the contacts in `text`, including its part of any that `previousTexts` began. */
export const findContactsAfter = (previousTexts: string[], text: string) => {
  if (previousTexts.length === 0) return findContacts(text)
  const prefix = `${previousTexts.join("\n").slice(-LOOKBACK_LENGTH)}\n`
  const continuations = findContacts(prefix + text)
    .filter(({ end }) => end > prefix.length)
    .map(({ kind, start, end }) => ({
      kind,
      start: Math.max(start - prefix.length, 0),
      end: end - prefix.length,
    }))
  return mergeContactRanges([...findContacts(text), ...continuations])
}
