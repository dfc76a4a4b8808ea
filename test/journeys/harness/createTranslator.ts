import { readdirSync, readFileSync } from "node:fs"
import { basename, join } from "node:path"
import { createInstance } from "i18next"

const LOCALES_DIRECTORY = join(import.meta.dirname, "../../../app/src/locales")

const readNamespaces = (language) =>
  readdirSync(join(LOCALES_DIRECTORY, language))
    .filter((fileName) => fileName.endsWith(".json"))
    .map((fileName) => [
      basename(fileName, ".json"),
      JSON.parse(readFileSync(join(LOCALES_DIRECTORY, language, fileName), "utf8")),
    ])

/** Returns `t("namespace:key", values)` over the app's translations. An unknown key throws. */
export const createTranslator = (language) => {
  const i18n = createInstance()
  i18n.init({
    lng: language,
    resources: { [language]: Object.fromEntries(readNamespaces(language)) },
    defaultNS: "common",
    fallbackNS: "common",
    interpolation: { escapeValue: false },
    parseMissingKeyHandler: (key) => {
      throw new Error(`No ${language} translation for the key ${key}`)
    },
  })
  return i18n.t
}
