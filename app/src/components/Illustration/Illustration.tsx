import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"
import Svg, { Circle, Path } from "react-native-svg"
import Icon, { MIRRORED_STYLE } from "#components/Icon/Icon.tsx"
import { useLanguage } from "#hooks/useLanguage.ts"
import { colors } from "#theme/tokens.ts"
import { SCENES, type IllustrationName, type Scene } from "./scenes.ts"

const SIZE = { width: 260, height: 160 }
const DESTINATION_RADIUS = 32

interface IllustrationProps {
  name: IllustrationName
  /** Replaces the scene's own icon. */
  icon?: LucideIcon
}

const Illustration = ({ name, icon }: IllustrationProps) => {
  const { isRtl } = useLanguage()
  const { path, start, stop, destination, icon: sceneIcon }: Scene = SCENES[name]
  const destinationIcon = icon ?? sceneIcon

  return (
    <View aria-hidden style={SIZE}>
      <View style={isRtl ? MIRRORED_STYLE : undefined}>
        <Svg {...SIZE} viewBox={`0 0 ${SIZE.width} ${SIZE.height}`}>
          <Circle cx={130} cy={80} r={70} fill={colors.brandTint} />
          <Path
            d={path}
            fill="none"
            stroke={colors.brand}
            strokeWidth={5}
            strokeLinecap="round"
            strokeDasharray="1 12"
          />
          <Circle
            cx={start.x}
            cy={start.y}
            r={11}
            fill={colors.white}
            stroke={colors.brand}
            strokeWidth={6}
          />
          {stop && (
            <Circle
              cx={stop.x}
              cy={stop.y}
              r={8}
              fill={colors.white}
              stroke={colors.brandSoft}
              strokeWidth={4}
            />
          )}
          {!destinationIcon && (
            <Path
              d={`M${destination.x} ${destination.y}v-36l27 10-27 10z`}
              fill={colors.highlight}
              stroke={colors.ink}
              strokeWidth={3}
              strokeLinejoin="round"
            />
          )}
        </Svg>
      </View>
      {destinationIcon && (
        <View
          className="absolute h-16 w-16 items-center justify-center rounded-full border-[3px] border-ink bg-highlight"
          style={{
            start: destination.x - DESTINATION_RADIUS,
            top: destination.y - DESTINATION_RADIUS,
          }}
        >
          <Icon icon={destinationIcon} size={30} strokeWidth={2.25} />
        </View>
      )}
    </View>
  )
}

export default Illustration
