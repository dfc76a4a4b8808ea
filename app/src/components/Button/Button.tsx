import clsx from "clsx"
import type { LucideIcon } from "lucide-react-native"
import { ActivityIndicator, Pressable } from "react-native"
import Icon from "#components/Icon/Icon.tsx"
import Text from "#components/Text/Text.tsx"
import { colors } from "#theme/tokens.ts"

const VARIANTS = {
  primary: { className: "bg-brand", color: "white" },
  tinted: { className: "bg-brand-tint", color: "brand" },
  outline: { className: "border border-border bg-white", color: "ink" },
  text: { className: "bg-transparent", color: "brand" },
  quiet: { className: "bg-transparent", color: "muted" },
  inverse: { className: "bg-white", color: "brand" },
} as const

export interface ButtonProps {
  label: string
  onPress: () => void
  variant?: keyof typeof VARIANTS
  /** "large" (50) is a screen's main action; "medium" (44) sits in cards and rows. */
  size?: "large" | "medium"
  icon?: LucideIcon
  isIconFilled?: boolean
  isIconMirrored?: boolean
  isLoading?: boolean
  isDisabled?: boolean
  accessibilityLabel?: string
  className?: string
  testID?: string
}

const Button = ({
  label,
  onPress,
  variant = "primary",
  size = "large",
  icon,
  isIconFilled,
  isIconMirrored,
  isLoading = false,
  isDisabled = false,
  accessibilityLabel,
  className,
  testID,
}: ButtonProps) => {
  const { className: variantClassName, color } = VARIANTS[variant]
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      testID={testID}
      className={clsx(
        "flex-row items-center justify-center gap-2 rounded-control py-1.5",
        size === "large" ? "min-h-[50px] px-4" : "min-h-11 px-3",
        "active:opacity-70",
        isDisabled && "opacity-40",
        variantClassName,
        className,
      )}
    >
      {isLoading && <ActivityIndicator aria-hidden size="small" color={colors[color]} />}
      {icon && !isLoading && (
        <Icon
          icon={icon}
          size={18}
          color={color}
          isFilled={isIconFilled}
          isMirrored={isIconMirrored}
        />
      )}
      <Text
        variant={size === "large" ? "cardTitle" : "label"}
        color={color}
        align="center"
        className="shrink"
      >
        {label}
      </Text>
    </Pressable>
  )
}

export default Button
