import { useEffect, useEffectEvent } from "react"
import { useLanguage } from "#hooks/useLanguage.ts"
import { useChangeLanguage } from "./useChangeLanguage.ts"
import { useCurrentUser } from "./useCurrentUser.ts"

/** The server answers in the account's language, so the account follows the device in use. */
export const useAccountLanguageSync = () => {
  const accountLanguage = useCurrentUser().lang
  const { language } = useLanguage()
  const changeLanguage = useChangeLanguage()
  const syncAccountLanguage = useEffectEvent(() => {
    if (accountLanguage !== language) changeLanguage(language)
  })
  useEffect(() => syncAccountLanguage(), [accountLanguage])
}
