import type { BottomSheetModal } from "@gorhom/bottom-sheet"
import { NavigationContext } from "@react-navigation/native"
import { use, useEffect, useEffectEvent, useRef } from "react"
import { BackHandler, Keyboard, Platform } from "react-native"

/**
 * Presents a modal sheet on mount. Calls `onClose` for a dismissing gesture, for Android's back
 * button, and when another screen covers the sheet's own.
 */
export const useSheetPresentation = (onClose: () => void) => {
  const modalRef = useRef<BottomSheetModal>(null)
  const navigation = use(NavigationContext)
  const closeSheet = useEffectEvent(onClose)

  useEffect(() => {
    Keyboard.dismiss()
    modalRef.current?.present()
  }, [])

  // The latest subscriber is called first, so resubscribing would put this sheet before a nested one.
  useEffect(() => {
    if (Platform.OS !== "android") return
    const subscription = BackHandler.addEventListener("hardwareBackPress", () => {
      closeSheet()
      return true
    })
    return () => subscription.remove()
  }, [])

  useEffect(() => navigation?.addListener("blur", () => closeSheet()), [navigation])

  // An unmounted sheet reports its dismissal after sliding out, when another may already be open.
  const handleDismiss = () => {
    if (modalRef.current) onClose()
  }

  return { modalRef, handleDismiss }
}
