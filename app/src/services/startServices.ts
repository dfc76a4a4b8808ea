import { languageSchema } from "@sekka/contract"
import type { i18n as I18n } from "i18next"
import type { AppPorts } from "#ports/AppPorts.ts"
import { loadStore } from "#store/loadStore.ts"
import { languageChanged } from "#store/preferencesSlice.ts"
import { createSessionManager } from "./session/createSessionManager.ts"

/** Loads what the device has saved and builds the app's long-lived objects from it. */
export const startServices = async (ports: AppPorts, i18n: I18n) => {
  const [store, savedToken] = await Promise.all([
    loadStore(ports.storage),
    ports.tokenStore.loadToken(),
  ])

  const initialLanguage = store.getState().preferences.language ?? ports.deviceLanguage
  await i18n.changeLanguage(initialLanguage)
  ports.applyLanguage(initialLanguage)

  const device = { ports, store, i18n }
  const sessionManager = createSessionManager(device, savedToken)

  i18n.on("languageChanged", (code) => {
    const language = languageSchema.parse(code)
    store.dispatch(languageChanged(language))
    ports.applyLanguage(language)
  })

  return { device, sessionManager }
}

export type StartedServices = Awaited<ReturnType<typeof startServices>>
