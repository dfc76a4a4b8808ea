import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"
import { useLanguage } from "#hooks/useLanguage.ts"
import { colors, type ColorName } from "#theme/tokens.ts"

export const MIRRORED_STYLE = { transform: [{ scaleX: -1 }] }

interface IconProps {
  icon: LucideIcon
  size?: number
  color?: ColorName
  strokeWidth?: number
  isFilled?: boolean
  /** Flips the icon in Arabic: for arrows, chevrons and send. */
  isMirrored?: boolean
  className?: string
}

const Icon = ({
  icon: Glyph,
  size = 20,
  color = "ink",
  strokeWidth = 2,
  isFilled,
  isMirrored,
  className,
}: IconProps) => {
  const { isRtl } = useLanguage()
  return (
    <View
      aria-hidden
      className={className}
      style={isMirrored && isRtl ? MIRRORED_STYLE : undefined}
    >
      <Glyph
        size={size}
        color={colors[color]}
        strokeWidth={strokeWidth}
        fill={isFilled ? colors[color] : "none"}
      />
    </View>
  )
}

export default Icon
