import type { LucideIcon } from "lucide-react-native"
import ChevronRight from "lucide-react-native/icons/chevron-right"
import { View } from "react-native"
import Card from "#components/Card/Card.tsx"
import Icon from "#components/Icon/Icon.tsx"
import IconTile from "#components/IconTile/IconTile.tsx"
import Text from "#components/Text/Text.tsx"

interface QuickActionProps {
  icon: LucideIcon
  title: string
  description: string
  onPress: () => void
}

const QuickAction = ({ icon, title, description, onPress }: QuickActionProps) => (
  <Card padding="none" onPress={onPress} className="flex-row items-center gap-3 px-4 py-3">
    <IconTile icon={icon} />
    <View className="flex-1">
      <Text variant="cardTitle">{title}</Text>
      <Text variant="caption" color="muted">
        {description}
      </Text>
    </View>
    <Icon icon={ChevronRight} isMirrored size={18} color="muted" />
  </Card>
)

export default QuickAction
