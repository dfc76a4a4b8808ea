import { NavigationContext } from "@react-navigation/native"
import clsx from "clsx"
import ChevronLeft from "lucide-react-native/icons/chevron-left"
import X from "lucide-react-native/icons/x"
import { use, type ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"

interface ScreenHeaderProps {
  title?: string
  leading?: "back" | "close" | "none"
  /** Replaces the default of going back in the navigator. */
  onBack?: () => void
  trailing?: ReactNode
  hasDivider?: boolean
  /** Start-aligned content in place of the centred title. */
  children?: ReactNode
}

const ScreenHeader = ({
  title,
  leading = "back",
  onBack,
  trailing,
  hasDivider = false,
  children,
}: ScreenHeaderProps) => {
  const { t } = useTranslation()
  const navigation = use(NavigationContext)
  const handleBack = onBack ?? (() => navigation?.goBack())

  return (
    <View
      className={clsx(
        "min-h-14 flex-row items-center gap-1 bg-white px-2",
        hasDivider && "border-b border-hairline",
      )}
    >
      <View className="min-w-11">
        {leading === "back" && (
          <IconButton
            icon={ChevronLeft}
            isMirrored
            size={26}
            color="brand"
            label={t("back")}
            onPress={handleBack}
          />
        )}
        {leading === "close" && <IconButton icon={X} label={t("close")} onPress={handleBack} />}
      </View>
      <View className="flex-1">
        {children ??
          (title ? (
            <Text role="heading" variant="header" align="center" numberOfLines={1}>
              {title}
            </Text>
          ) : null)}
      </View>
      <View className="min-w-11 flex-row items-center justify-end">{trailing}</View>
    </View>
  )
}

export default ScreenHeader
