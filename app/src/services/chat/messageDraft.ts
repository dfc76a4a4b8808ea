export interface SendAttempt {
  body: string
  clientId: string
}

/** Sent text stays at the start of `text` until the server has stored it, so nothing can lose it. */
export interface MessageDraft {
  text: string
  /** The unconfirmed send. Sending the same body again reuses its id, so it is stored once. */
  attempt: SendAttempt | null
}

export const EMPTY_DRAFT: MessageDraft = { text: "", attempt: null }

export const getDraftKey = (conversationId: string) => `chat:${conversationId}`

/** Returns what the person typed after the text of the attempt. */
export const getTextAfterAttempt = ({ text, attempt }: MessageDraft) =>
  attempt && `${text}\n`.startsWith(`${attempt.body}\n`)
    ? text.slice(attempt.body.length + 1)
    : text

export const appendToAttempt = (attempt: SendAttempt, text: string): MessageDraft => ({
  text: text ? `${attempt.body}\n${text}` : attempt.body,
  attempt,
})
