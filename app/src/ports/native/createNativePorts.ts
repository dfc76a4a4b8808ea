import Clipboard from "@react-native-clipboard/clipboard"
import { LANGUAGES, type Language } from "@sekka/contract"
import { I18nManager } from "react-native"
import { findBestLanguageTag } from "react-native-localize"
import type { AppPorts } from "#ports/AppPorts.ts"
import { createSocket } from "#services/socket/createSocket.ts"
import { getDirection } from "#utils/textDirection.ts"
import { createSentryReporter } from "./createSentryReporter.ts"
import { encryptedStorage } from "./encryptedStorage.ts"
import { keychainTokenStore } from "./keychain.ts"
import { nativeFileSaver } from "./nativeFileSaver.ts"
import { nativeImagePicker } from "./nativeImagePicker.ts"
import WebViewPageViewer from "./WebViewPageViewer.tsx"

interface BuildSettings {
  apiUrl: string
  sentryDsn?: string
}

/** The app's own views mirror at once. This makes the system's follow from the next launch. */
const applyLanguage = (language: Language) => {
  const isRtl = getDirection(language) === "rtl"
  I18nManager.allowRTL(isRtl)
  I18nManager.forceRTL(isRtl)
}

/** The ports of the Android and iOS app. */
export const createNativePorts = ({ apiUrl, sentryDsn }: BuildSettings): AppPorts => ({
  apiUrl: apiUrl.replace(/\/$/, ""),
  tokenStore: keychainTokenStore,
  storage: encryptedStorage,
  deviceLanguage: findBestLanguageTag(LANGUAGES)?.languageTag ?? "ar",
  applyLanguage,
  imagePicker: nativeImagePicker,
  PageViewer: WebViewPageViewer,
  clipboard: {
    copyText: (text) => Promise.resolve(Clipboard.setString(text)),
    readText: () => Clipboard.getString(),
  },
  fileSaver: nativeFileSaver,
  crashReporter: createSentryReporter(sentryDsn),
  createSocket,
})
