import { LANGUAGES, type Language } from "@sekka/contract"
import { createInstance } from "i18next"
import { initReactI18next } from "react-i18next"
import ar from "./ar/index.ts"
import en from "./en/index.ts"

/** Each area has a namespace. A key missing from it is looked up in `common`. */
export const createI18n = (language: Language) => {
  const i18n = createInstance()
  void i18n.use(initReactI18next).init({
    lng: language,
    supportedLngs: LANGUAGES,
    fallbackLng: "en",
    resources: { ar, en },
    defaultNS: "common",
    fallbackNS: "common",
    initAsync: false,
    interpolation: { escapeValue: false },
  })
  return i18n
}
