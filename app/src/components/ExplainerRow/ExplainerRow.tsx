import type { LucideIcon } from "lucide-react-native"
import { View } from "react-native"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"

interface ExplainerRowProps {
  icon: LucideIcon
  title: string
  text: string
}

const ExplainerRow = ({ icon, title, text }: ExplainerRowProps) => (
  <View className="flex-row items-start gap-3">
    <IconTile icon={icon} size={36} />
    <View className="flex-1 gap-0.5">
      <Text role="heading" weight="semibold">
        {title}
      </Text>
      <Text variant="small" color="muted">
        {text}
      </Text>
    </View>
  </View>
)

export default ExplainerRow
