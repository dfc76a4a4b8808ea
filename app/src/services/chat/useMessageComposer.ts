import { nanoid } from "@reduxjs/toolkit"
import type { ChatMessage } from "@sekka/contract"
import { useCallback, useEffect } from "react"
import { useDraft } from "#hooks/useDraft.ts"
import { useServices } from "#services/ServicesContext.ts"
import {
  appendToAttempt,
  EMPTY_DRAFT,
  getDraftKey,
  getTextAfterAttempt,
  type MessageDraft,
} from "./messageDraft.ts"
import { usePendingAttempt, useSendMessage } from "./useSendMessage.ts"

/**
 * The composer's text and sending. While a message is on its way the composer shows only what was
 * typed after it; if it fails, or the app is closed, the composer shows the whole draft again.
 */
export const useMessageComposer = (conversationId: string, messages: ChatMessage[]) => {
  const { store } = useServices()
  const draftKey = getDraftKey(conversationId)
  const [draft, saveDraft, clearDraft] = useDraft(draftKey, EMPTY_DRAFT)
  const { attempt } = draft

  const confirmAttempt = useCallback(
    (clientId: string) => {
      const latestDraft = store.getState().drafts[draftKey] as MessageDraft | undefined
      if (latestDraft?.attempt?.clientId !== clientId) return
      const text = getTextAfterAttempt(latestDraft)
      if (text) saveDraft({ text, attempt: null })
      else clearDraft()
    },
    [clearDraft, draftKey, saveDraft, store],
  )

  // An acknowledgement can be lost. The message then proves its arrival by turning up in the history.
  useEffect(() => {
    if (attempt && messages.some((message) => message.client_id === attempt.clientId))
      confirmAttempt(attempt.clientId)
  }, [attempt, confirmAttempt, messages])

  const sending = useSendMessage(conversationId, confirmAttempt)
  const pendingAttempt = usePendingAttempt(conversationId)
  const isSending = attempt !== null && attempt.clientId === pendingAttempt?.clientId

  return {
    text: isSending ? getTextAfterAttempt(draft) : draft.text,
    changeText: (text: string) =>
      saveDraft(isSending ? appendToAttempt(attempt, text) : { text, attempt }),
    sendText: (body: string) => {
      const nextAttempt = attempt?.body === body ? attempt : { body, clientId: nanoid() }
      saveDraft(appendToAttempt(nextAttempt, ""))
      sending.mutate(nextAttempt)
    },
    isSending,
    error: attempt && sending.error,
    dismissError: sending.reset,
  }
}
