import { useQueryClient } from "@tanstack/react-query"
import { useDraft } from "#hooks/useDraft.ts"
import { getQueryKey } from "#services/api/queryKeys.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"

export interface PendingEmail {
  identifier: string
  /** When another code may be requested, in milliseconds since the epoch. */
  resendAt: number
}

/** The address awaiting its code. It is stored, as the app may be killed while mail is being read. */
export const usePendingEmail = () => useDraft<PendingEmail | null>("add-email:pending", null)

export const useRequestEmailCode = () => {
  const [, savePendingEmail] = usePendingEmail()
  return useApiMutation("requestSignInCode", {
    isErrorHandled: true,
    onSuccess: ({ resend_after_seconds: delaySeconds }, { body }) =>
      savePendingEmail({ identifier: body.identifier, resendAt: Date.now() + delaySeconds * 1000 }),
  })
}

export const useVerifyEmail = () => {
  const queryClient = useQueryClient()
  return useApiMutation("addIdentity", {
    isErrorHandled: true,
    onSuccess: (user) => queryClient.setQueryData(getQueryKey("getMe", {}), user),
  })
}
