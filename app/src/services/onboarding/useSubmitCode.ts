import { useDraft } from "#hooks/useDraft.ts"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useApiMutation } from "#services/api/useApiMutation.ts"
import { useServices } from "#services/ServicesContext.ts"
import { useSentCode } from "#services/session/useSentCode.ts"

/** The birth date given for a new account, or null for someone who says they have an account. */
export const useBirthDate = () => useDraft<string | null>("onboarding:birth-date", null)

/** Signs in with the code that was last sent, creating the account if it is new. */
export const useSubmitCode = (onBirthDateRequired?: (code: string) => void) => {
  const { signIn } = useServices()
  const { language } = useLanguage()
  const [sentCode] = useSentCode()
  const mutation = useApiMutation("createSession", {
    isErrorHandled: true,
    onSuccess: ({ token, user }) => signIn(token, user),
    onError: (error, { body }) => {
      if (error.code === "birth_date_required") onBirthDateRequired?.(body.code)
    },
  })

  const submitCode = (code: string, birthDate: string | null) => {
    if (!sentCode || mutation.isPending) return
    const { identifier } = sentCode
    mutation.mutate({
      body: { identifier, code, birth_date: birthDate ?? undefined, lang: language },
    })
  }

  return { submitCode, isPending: mutation.isPending, error: mutation.error, reset: mutation.reset }
}
