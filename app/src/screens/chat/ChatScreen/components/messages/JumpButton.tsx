import ChevronDown from "lucide-react-native/icons/chevron-down"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import CountBadge from "#components/CountBadge/CountBadge.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import { shadows } from "#theme/tokens.ts"

interface JumpButtonProps {
  unreadCount: number
  onPress: () => void
}

const JumpButton = ({ unreadCount, onPress }: JumpButtonProps) => {
  const { t } = useTranslation("chat")
  return (
    <View className="absolute bottom-3 end-[18px] rounded-full" style={shadows.card}>
      <IconButton
        variant="floating"
        icon={ChevronDown}
        label={t("jump_to_latest")}
        onPress={onPress}
      />
      <CountBadge count={unreadCount} className="absolute -end-1 -top-1.5" />
    </View>
  )
}

export default JumpButton
