import { useDraft } from "#hooks/useDraft.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"

const RESUME_WINDOW_MS = 10 * 60_000

type CodePurpose = "onboarding" | "add-email"

export interface SentCode {
  identifier: string
  /** When another code may be requested, in milliseconds since the epoch. */
  resendAt: number
}

/** The latest code request. It is persisted, as the app may be killed while the code is fetched. */
export const useSentCode = (purpose: CodePurpose = "onboarding") =>
  useDraft<SentCode | null>(`${purpose}:sent-code`, null)

export const isAwaitingCode = (sentCode: SentCode | null) =>
  sentCode !== null && Date.now() < sentCode.resendAt + RESUME_WINDOW_MS

/** Whether the server would refuse to send `identifier` another code yet. */
export const isResendPending = (sentCode: SentCode | null, identifier: string) =>
  sentCode?.identifier === identifier && Date.now() < sentCode.resendAt

export const useRequestCode = (purpose?: CodePurpose) => {
  const [, saveSentCode] = useSentCode(purpose)
  return useApiMutation("requestSignInCode", {
    isErrorHandled: true,
    onSuccess: ({ resend_after_seconds: seconds }, { body: { identifier } }) =>
      saveSentCode({ identifier, resendAt: Date.now() + seconds * 1000 }),
  })
}
