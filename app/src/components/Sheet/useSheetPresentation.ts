import type { BottomSheetModal } from "@gorhom/bottom-sheet"
import { useEffect, useRef } from "react"
import { BackHandler, Keyboard, Platform } from "react-native"

/** Presents a modal sheet on mount, and reports a dismissal by gesture or Android's back button. */
export const useSheetPresentation = (onClose: () => void) => {
  const modalRef = useRef<BottomSheetModal>(null)

  useEffect(() => {
    Keyboard.dismiss()
    modalRef.current?.present()
  }, [])

  useEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      onClose()
      return true
    })
    return () => subscription.remove()
  }, [onClose])

  // An unmounted sheet reports its dismissal after sliding out, when another may already be open.
  const handleDismiss = () => {
    if (modalRef.current) onClose()
  }

  return { modalRef, handleDismiss }
}
