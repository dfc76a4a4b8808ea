import type { Language } from "@sekka/contract"
import { useTranslation } from "react-i18next"
import { getDirection } from "#utils/textDirection.ts"

/** The interface language and its layout direction. Both change live. */
export const useLanguage = () => {
  const { i18n } = useTranslation()
  const language: Language = i18n.language === "ar" ? "ar" : "en"
  const direction = getDirection(language)
  return { language, direction, isRtl: direction === "rtl" }
}
