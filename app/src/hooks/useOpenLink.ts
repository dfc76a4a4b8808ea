import { useTranslation } from "react-i18next"
import { Linking } from "react-native"
import { showToast } from "#components/Toast/toastStore.ts"

/** Returns a function that hands a URL to the app that handles it: dialler, mail or browser. */
export const useOpenLink = () => {
  const { t } = useTranslation("chat")
  return (url: string) =>
    void Linking.openURL(url).catch(() => showToast(t("link_failed"), { tone: "error" }))
}
