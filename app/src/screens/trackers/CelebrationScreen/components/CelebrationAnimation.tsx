import type { MilestoneStage } from "@sekka/contract"
import LottieView, { type AnimationObject } from "lottie-react-native"
import { useMemo } from "react"
import { View } from "react-native"
import { useReducedMotion } from "react-native-reanimated"
import applied from "#assets/animations/applied.json"
import hired from "#assets/animations/hired.json"
import interview from "#assets/animations/interview.json"
import offer from "#assets/animations/offer.json"

const ANIMATIONS: Record<MilestoneStage, AnimationObject> = { applied, interview, offer, hired }
const FULL_SIZE = { position: "absolute", width: "100%", height: "100%" } as const

const CelebrationAnimation = ({ stage }: { stage: MilestoneStage }) => {
  const isMotionReduced = useReducedMotion()
  const source = useMemo(() => {
    const animation = ANIMATIONS[stage]
    // Starting just before the out point shows the finished picture without the motion.
    return isMotionReduced ? { ...animation, ip: animation.op - 2 } : animation
  }, [stage, isMotionReduced])

  return (
    <View aria-hidden className="max-h-[400px] min-h-[200px] w-full grow-[4]">
      <LottieView source={source} autoPlay loop={false} style={FULL_SIZE} webStyle={FULL_SIZE} />
    </View>
  )
}

export default CelebrationAnimation
