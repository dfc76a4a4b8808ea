import { useWindowDimensions, View } from "react-native"
import Svg, { Circle, G, Path } from "react-native-svg"
import { colors } from "#theme/tokens.ts"
import { DRAWINGS } from "./drawings.tsx"

const SIZE = { width: 280, height: 150 }
// Below this window height the picture shrinks, to keep the step's field on the first screen.
const COMPACT_WINDOW_HEIGHT = 700
const COMPACT_SCALE = 0.65

interface StepIllustrationProps {
  name: keyof typeof DRAWINGS
}

/** A drawing that stands on the line, between the station just left and the next one. */
const StepIllustration = ({ name }: StepIllustrationProps) => {
  const scale = useWindowDimensions().height < COMPACT_WINDOW_HEIGHT ? COMPACT_SCALE : 1
  return (
    <View aria-hidden className="items-center">
      <Svg
        width={SIZE.width * scale}
        height={SIZE.height * scale}
        viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}
      >
        <Path d="M68 136a86 86 0 1 1 144 0z" fill={colors.brandTint} />
        <G
          fill="none"
          stroke={colors.ink}
          strokeWidth={3}
          strokeLinecap="round"
          strokeLinejoin="round"
        >
          {DRAWINGS[name]}
        </G>
        <G fill={colors.white} stroke={colors.brand} strokeWidth={5}>
          <Path d="M20 136h240" strokeWidth={6} />
          <Circle cx={20} cy={136} r={9} />
          <Circle cx={260} cy={136} r={9} />
        </G>
      </Svg>
    </View>
  )
}

export default StepIllustration
