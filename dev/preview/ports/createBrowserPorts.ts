import type { AppPorts, KeyValueStorage } from "@sekka/app/ports/AppPorts.ts"
import { createSocket } from "@sekka/app/services/socket/createSocket.ts"
import { getDirection } from "@sekka/app/utils/textDirection.ts"
import { noop } from "es-toolkit"
import { API_URL } from "../apiUrl.ts"
import { STORAGE_KEYS } from "../storageKeys.ts"
import { createBrowserPushGateway } from "./createBrowserPushGateway.ts"
import { downloadFileSaver } from "./downloadFileSaver.ts"
import { fileInputImagePicker } from "./fileInputImagePicker.ts"
import NewTabPageViewer from "./NewTabPageViewer.tsx"

const storage: KeyValueStorage = {
  getItem: (key) => Promise.resolve(localStorage.getItem(key)),
  setItem: (key, value) => Promise.resolve(localStorage.setItem(key, value)),
  removeItem: (key) => Promise.resolve(localStorage.removeItem(key)),
}

const getDeviceLanguage = () => {
  const locale = localStorage.getItem(STORAGE_KEYS.deviceLanguage) ?? navigator.language
  return locale.startsWith("ar") ? "ar" : "en"
}

export const createBrowserPorts = (): AppPorts => ({
  apiUrl: API_URL,
  storage,
  tokenStore: {
    loadToken: () => storage.getItem(STORAGE_KEYS.token),
    saveToken: (token) => storage.setItem(STORAGE_KEYS.token, token),
    deleteToken: () => storage.removeItem(STORAGE_KEYS.token),
  },
  deviceLanguage: getDeviceLanguage(),
  applyLanguage: (language) => {
    document.documentElement.lang = language
    document.documentElement.dir = getDirection(language)
  },
  imagePicker: fileInputImagePicker,
  PageViewer: NewTabPageViewer,
  clipboard: {
    copyText: (text) => navigator.clipboard.writeText(text),
    readText: () => navigator.clipboard.readText(),
  },
  fileSaver: downloadFileSaver,
  crashReporter: { setUserId: noop, reportError: console.error },
  createSocket,
  pushGateway: "Notification" in window ? createBrowserPushGateway() : undefined,
})
