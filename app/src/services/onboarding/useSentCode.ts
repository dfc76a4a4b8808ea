import { useDraft } from "#hooks/useDraft.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"

const RESUME_WINDOW_MS = 10 * 60_000

interface SentCode {
  identifier: string
  /** When another code may be requested, in milliseconds since the epoch. */
  resendAt: number
}

/** The latest sign-in code that this device asked for. */
export const useSentCode = () => useDraft<SentCode | null>("onboarding:sent-code", null)

export const isAwaitingCode = (sentCode: SentCode | null) =>
  sentCode !== null && Date.now() < sentCode.resendAt + RESUME_WINDOW_MS

/** Whether the server would refuse to send `identifier` another code yet. */
export const isResendPending = (sentCode: SentCode | null, identifier: string) =>
  sentCode?.identifier === identifier && Date.now() < sentCode.resendAt

export const useRequestCode = () => {
  const [, saveSentCode] = useSentCode()
  return useApiMutation("requestSignInCode", {
    isErrorHandled: true,
    onSuccess: ({ resend_after_seconds: seconds }, { body: { identifier } }) =>
      saveSentCode({ identifier, resendAt: Date.now() + seconds * 1000 }),
  })
}
