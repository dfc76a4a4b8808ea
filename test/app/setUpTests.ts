import { hideToast } from "@sekka/app/components/Toast/toastStore.ts"
import { notifyManager, onlineManager, timeoutManager } from "@tanstack/react-query"
import { act, configure } from "@testing-library/react-native"
import { Image } from "expo-image"

configure({ asyncUtilTimeout: 10_000 })

// React Query's garbage collection timers run for minutes, and must not keep Jest alive.
timeoutManager.setTimeoutProvider({
  setTimeout: (callback, delay) => setTimeout(callback, delay).unref(),
  setInterval: (callback, delay) => setInterval(callback, delay).unref(),
  clearTimeout: (timer) => clearTimeout(timer),
  clearInterval: (timer) => clearInterval(timer),
})
notifyManager.setNotifyFunction((notify) => act(notify))

beforeEach(() => {
  onlineManager.setOnline(true)
  hideToast()
  jest.spyOn(Image, "clearDiskCache").mockResolvedValue(true)
})
