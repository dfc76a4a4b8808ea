import clsx from "clsx"
import type { LucideIcon } from "lucide-react-native"
import CircleAlert from "lucide-react-native/icons/circle-alert"
import CircleCheck from "lucide-react-native/icons/circle-check"
import Info from "lucide-react-native/icons/info"
import TriangleAlert from "lucide-react-native/icons/triangle-alert"
import X from "lucide-react-native/icons/x"
import type { ReactNode } from "react"
import { useTranslation } from "react-i18next"
import { View } from "react-native"
import Button from "#components/Button/Button.tsx"
import Icon from "#components/Icon/Icon.tsx"
import IconButton from "#components/IconButton/IconButton.tsx"
import Text from "#components/Text/Text.tsx"
import { colors, tones } from "#theme/tokens.ts"

const BANNER_TONES = {
  neutral: { ...tones.neutral, defaultIcon: Info },
  success: { ...tones.success, defaultIcon: CircleCheck },
  warning: { ...tones.warning, defaultIcon: TriangleAlert },
  error: { ...tones.brand, defaultIcon: CircleAlert },
}

interface BannerProps {
  message: string
  title?: string
  tone?: keyof typeof BANNER_TONES
  icon?: LucideIcon
  action?: { label: string; onPress: () => void }
  onDismiss?: () => void
  className?: string
  children?: ReactNode
}

const Banner = ({
  message,
  title,
  tone = "neutral",
  icon,
  action,
  onDismiss,
  className,
  children,
}: BannerProps) => {
  const { t } = useTranslation()
  const { background, foreground, defaultIcon } = BANNER_TONES[tone]
  return (
    <View
      role={tone === "error" ? "alert" : "status"}
      aria-live="polite"
      className={clsx("flex-row items-center rounded-control", className)}
      style={{ backgroundColor: colors[background] }}
    >
      <View className="flex-1 flex-row gap-2 p-3">
        <Icon icon={icon ?? defaultIcon} size={17} color={foreground} className="mt-0.5" />
        <View className="flex-1 gap-0.5">
          {title !== undefined && (
            <Text variant="label" color={foreground}>
              {title}
            </Text>
          )}
          <Text variant="small">{message}</Text>
          {children}
        </View>
      </View>
      {action && <Button variant="text" size="medium" {...action} />}
      {onDismiss && (
        <IconButton icon={X} size={18} color="muted" label={t("dismiss")} onPress={onDismiss} />
      )}
    </View>
  )
}

export default Banner
