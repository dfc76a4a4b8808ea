import type { ChatMessage } from "./message.ts"

/** Adds `incoming` to `known` in sequence order. A repeated message replaces its earlier copy. */
export const mergeMessages = (known: ChatMessage[], incoming: ChatMessage[]) => {
  const bySequence = new Map([...known, ...incoming].map((message) => [message.sequence, message]))
  return [...bySequence.values()].sort((first, second) => first.sequence - second.sequence)
}

/**
 * Returns the sequence number after which a client must fetch: the last one before a gap, or,
 * once `isRevealed`, before a message that it still holds masked.
 */
export const getSyncedSequence = (messages: ChatMessage[], isRevealed: boolean) => {
  let syncedSequence = (messages[0]?.sequence ?? 1) - 1
  for (const { sequence, hidden_contacts } of messages) {
    if (sequence !== syncedSequence + 1 || (isRevealed && hidden_contacts.length > 0)) break
    syncedSequence = sequence
  }
  return syncedSequence
}
