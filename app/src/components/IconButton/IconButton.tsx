import clsx from "clsx"
import type { LucideIcon } from "lucide-react-native"
import { ActivityIndicator, Pressable, View } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import { colors, type ColorName } from "#theme/tokens.ts"

const VARIANT_CLASS_NAMES = {
  plain: "h-11 w-11 rounded-full",
  outline: "h-11 w-11 rounded-full border border-border bg-white",
  floating: "h-11 w-11 rounded-full bg-white",
  primary: "h-12 w-12 rounded-control bg-brand",
} as const

interface IconButtonProps {
  icon: LucideIcon
  /** What a screen reader announces. */
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANT_CLASS_NAMES
  color?: ColorName
  size?: number
  isFilled?: boolean
  isMirrored?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  hasDot?: boolean
  className?: string
  testID?: string
}

const IconButton = ({
  icon,
  label,
  onPress,
  variant = "plain",
  color = variant === "primary" ? "white" : "ink",
  size = 22,
  isFilled,
  isMirrored,
  isLoading = false,
  isDisabled = false,
  hasDot = false,
  className,
  testID,
}: IconButtonProps) => (
  <Pressable
    role="button"
    aria-label={label}
    aria-busy={isLoading}
    disabled={isDisabled || isLoading}
    onPress={() => onPress()}
    testID={testID}
    className={clsx(
      "items-center justify-center active:opacity-60",
      VARIANT_CLASS_NAMES[variant],
      isDisabled && "opacity-40",
      className,
    )}
  >
    {isLoading ? (
      <ActivityIndicator aria-hidden size="small" color={colors[color]} />
    ) : (
      <Icon icon={icon} size={size} color={color} isFilled={isFilled} isMirrored={isMirrored} />
    )}
    {hasDot && (
      <View className="absolute end-2 top-2 h-3 w-3 rounded-full border-2 border-white bg-brand" />
    )}
  </Pressable>
)

export default IconButton
