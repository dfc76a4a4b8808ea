import { useSyncExternalStore } from "react"
import { AccessibilityInfo } from "react-native"
import { createExternalStore } from "#utils/createExternalStore.ts"

export interface Toast {
  message: string
  tone?: "success" | "error" | "neutral"
  action?: { label: string; onPress: () => void }
}

const { getValue, setValue: setToast, subscribe } = createExternalStore<Toast | null>(null)

export const useToast = () => useSyncExternalStore(subscribe, getValue)

/** Shows a short notice in place of the current one. Callable outside React. */
export const showToast = (message: string, options: Omit<Toast, "message"> = {}) => {
  setToast({ message, ...options })
  AccessibilityInfo.announceForAccessibility(message)
}

export const hideToast = () => setToast(null)
