import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import { colors, tones, type Tone } from "#theme/tokens.ts"

interface IconTileProps {
  icon: LucideIcon
  tone?: Tone
  size?: number
}

const IconTile = ({ icon, tone = "brand", size = 40 }: IconTileProps) => (
  <View
    className="items-center justify-center rounded-tile"
    style={{ width: size, height: size, backgroundColor: colors[tones[tone].background] }}
  >
    <Icon icon={icon} size={size / 2} color={tones[tone].foreground} />
  </View>
)

export default IconTile
