import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import { useEffect } from "react"
import { Pressable, StyleSheet, View } from "react-native"
import Animated, { FadeInUp } from "react-native-reanimated"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { shadows, spacing } from "#theme/tokens.ts"
import { hideToast, useToast } from "./toastStore.ts"

const DURATION_MS = 3_500
const LONG_DURATION_MS = 6_000

const TONE_ICONS = { success: CircleCheck, error: CircleAlert, neutral: Info }

const styles = StyleSheet.create({
  container: { position: "absolute", start: spacing.gutter, end: spacing.gutter },
})

/** Shows the current toast under the header, clear of the keyboard, sheets and pinned actions. */
const ToastHost = () => {
  const toast = useToast()
  const insets = useSafeAreaInsets()

  useEffect(() => {
    if (!toast) return
    const timer = setTimeout(
      hideToast,
      toast.action || toast.tone === "error" ? LONG_DURATION_MS : DURATION_MS,
    )
    return () => clearTimeout(timer)
  }, [toast])

  if (!toast) return null
  const { message, tone = "success", action } = toast

  const handleActionPress = () => {
    hideToast()
    action?.onPress()
  }

  return (
    <Animated.View
      entering={FadeInUp.duration(180)}
      style={[
        styles.container,
        { top: insets.top + spacing.headerHeight, pointerEvents: action ? "auto" : "none" },
      ]}
    >
      <View
        role={tone === "error" ? "alert" : "status"}
        className="flex-row items-center rounded-tile bg-ink"
        style={shadows.card}
      >
        <View className="flex-1 flex-row items-center gap-2.5 px-3.5 py-3">
          <Icon icon={TONE_ICONS[tone]} size={18} color="white" />
          <Text variant="small" weight="medium" color="white" className="flex-1">
            {message}
          </Text>
        </View>
        {action && (
          <Pressable
            role="button"
            onPress={handleActionPress}
            className="min-h-11 justify-center px-3.5 active:opacity-60"
          >
            <Text variant="label" color="highlight">
              {action.label}
            </Text>
          </Pressable>
        )}
      </View>
    </Animated.View>
  )
}

export default ToastHost
