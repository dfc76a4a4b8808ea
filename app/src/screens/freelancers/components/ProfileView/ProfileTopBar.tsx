import { useNavigation } from "@react-navigation/native"
import { clsx } from "clsx"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"

export const TOP_BAR_HEIGHT = 60

interface ProfileTopBarProps {
  title: string | null
  /** Over the cover only the buttons show. Past it, the bar turns white and shows the title. */
  isSolid: boolean
  action?: ReactNode
}

const ProfileTopBar = ({ title, isSolid, action }: ProfileTopBarProps) => {
  const { t } = useTranslation()
  const navigation = useNavigation()
  return (
    <View
      className={clsx(
        "absolute inset-x-0 top-0 z-10 flex-row items-center gap-2 px-3",
        isSolid && "border-b border-hairline bg-white",
      )}
      style={{ height: TOP_BAR_HEIGHT }}
    >
      <IconButton
        variant="floating"
        icon={ChevronLeft}
        isMirrored
        size={24}
        color="brand"
        label={t("back")}
        onPress={() => navigation.goBack()}
      />
      <Text isUserText variant="header" align="center" numberOfLines={1} className="flex-1">
        {isSolid && title}
      </Text>
      <View className="min-w-11">{action}</View>
    </View>
  )
}

export default ProfileTopBar
