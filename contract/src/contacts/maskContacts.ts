import type { ContactRange } from "./findContacts.ts"

/** Of fixed length, so that it says nothing about what it replaces. */
export const CONTACT_MASK = "•••••"

/** Replaces each of the sorted `contacts` with CONTACT_MASK, and returns where the masks stand. */
export const maskContacts = (source: string, contacts: ContactRange[]) => {
  const masks: ContactRange[] = []
  let text = ""
  let sourceOffset = 0
  for (const { kind, start, end } of contacts) {
    text += source.slice(sourceOffset, start)
    masks.push({ kind, start: text.length, end: text.length + CONTACT_MASK.length })
    text += CONTACT_MASK
    sourceOffset = end
  }
  return { text: text + source.slice(sourceOffset), masks }
}
