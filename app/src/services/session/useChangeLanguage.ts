import type { Language } from "@sekka/contract"
import { useServices } from "#services/ServicesContext.ts"
import { useUpdateMe } from "./useUpdateMe.ts"

/** Returns a function that switches the app at once, and the account when there is a connection. */
export const useChangeLanguage = () => {
  const { i18n, token, queryClient } = useServices()
  const { mutate: updateMe } = useUpdateMe({
    isQueuedOffline: true,
    // The server localizes reasons, notifications and skill names in the account's language.
    onSettled: () => void queryClient.invalidateQueries(),
  })
  return (language: Language) => {
    void i18n.changeLanguage(language)
    if (token) updateMe({ body: { lang: language } })
  }
}
