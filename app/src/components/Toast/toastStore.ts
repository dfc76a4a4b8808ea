import { AccessibilityInfo } from "react-native"

export interface Toast {
  message: string
  tone?: "success" | "error" | "neutral"
  action?: { label: string; onPress: () => void }
}

let currentToast: Toast | null = null
const listeners = new Set<() => void>()

const setToast = (toast: Toast | null) => {
  currentToast = toast
  listeners.forEach((listener) => listener())
}

export const getToast = () => currentToast

export const subscribeToToast = (listener: () => void) => {
  listeners.add(listener)
  return () => {
    listeners.delete(listener)
  }
}

/** Shows a short notice in place of the current one. Callable outside React. */
export const showToast = (message: string, options: Omit<Toast, "message"> = {}) => {
  setToast({ message, ...options })
  AccessibilityInfo.announceForAccessibility(message)
}

export const hideToast = () => setToast(null)
