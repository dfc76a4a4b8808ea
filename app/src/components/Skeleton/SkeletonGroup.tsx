import { useEffect, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Animated, {
  cancelAnimation,
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from "react-native-reanimated"

const PULSE_DURATION_MS = 750
const MIN_OPACITY = 0.45

interface SkeletonGroupProps {
  className?: string
  children: ReactNode
}

/** Pulses its blocks with one animation, which Reanimated skips under reduce-motion. */
const SkeletonGroup = ({ className, children }: SkeletonGroupProps) => {
  const { t } = useTranslation()
  const opacity = useSharedValue(1)
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }))

  useEffect(() => {
    opacity.set(withRepeat(withTiming(MIN_OPACITY, { duration: PULSE_DURATION_MS }), -1, true))
    return () => cancelAnimation(opacity)
  }, [opacity])

  return (
    <Animated.View style={pulseStyle}>
      <View accessible role="progressbar" aria-label={t("loading")} className={className}>
        {children}
      </View>
    </Animated.View>
  )
}

export default SkeletonGroup
