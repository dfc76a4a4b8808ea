import type { MilestoneStage } from "@sekka/contract"
import LottieView, { type AnimationObject } from "lottie-react-native"
import { useMemo } from "react"
import { useWindowDimensions, View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import applied from "#assets/animations/applied.json"
import hired from "#assets/animations/hired.json"
import interview from "#assets/animations/interview.json"
import offer from "#assets/animations/offer.json"

const ANIMATIONS: Record<MilestoneStage, AnimationObject> = { applied, interview, offer, hired }
const MAX_HEIGHT_FRACTION = 0.47

const CelebrationAnimation = ({ stage }: { stage: MilestoneStage }) => {
  const { width, height } = useWindowDimensions()
  const side = Math.min(width, height * MAX_HEIGHT_FRACTION)
  const size = { width: side, height: side }
  const isMotionReduced = useReducedMotion()
  const source = useMemo(() => {
    const animation = ANIMATIONS[stage]
    // Starting just before the out point shows the finished picture without the motion.
    return isMotionReduced ? { ...animation, ip: animation.op - 2 } : animation
  }, [stage, isMotionReduced])

  return (
    <View aria-hidden className="items-center">
      <LottieView source={source} autoPlay loop={false} style={size} webStyle={size} />
    </View>
  )
}

export default CelebrationAnimation
